import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import Plus from 'lucide-react-native/icons/plus';
import Printer from 'lucide-react-native/icons/printer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useNewOrder } from '../../components/useNewOrder';
import { hasStreetAddress } from '../../domain/addresses';
import { buildEmailUrl, buildPhoneUrl } from '../../domain/contactUrls';
import type { Customer } from '../../domain/entities';
import { extractDigits } from '../../domain/searchText';
import { useAppNavigation } from '../../navigation/routes';
import { useAppContext } from '../../state/appContext';
import type { ButtonAction } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { useToast } from '../../ui/overlay/toasts';
import { TileRow } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme/colors';
import { radii, spacing } from '../../ui/theme/tokens';
import { Touchable } from '../../ui/Touchable';

export function CustomerActions({ customer }: { customer: Customer }): ReactElement {
  const { t } = useTranslation();
  const { links } = useAppContext();
  const navigation = useAppNavigation();
  const openNewOrder = useNewOrder();
  const showToast = useToast();
  const { id, phone, email } = customer;

  function openUrl(url: string, failureMessage: string): void {
    links.openUrl(url).catch(() => showToast({ message: failureMessage, tone: 'danger' }));
  }

  return (
    <TileRow>
      <ActionTile
        icon={Phone}
        label={t('customers.call')}
        isDisabled={extractDigits(phone) === ''}
        onPress={() => openUrl(buildPhoneUrl(phone), t('customers.cannotCall'))}
      />
      <ActionTile
        icon={Mail}
        label={t('customers.sendEmail')}
        isDisabled={email === ''}
        onPress={() => openUrl(buildEmailUrl(email), t('customers.cannotEmail'))}
      />
      <ActionTile
        icon={Printer}
        label={t('common.print')}
        accessibilityLabel={t('labels.printAddress')}
        isDisabled={!hasStreetAddress(customer)}
        onPress={() => navigation.navigate('Labels', { customerIds: [id] })}
      />
      <ActionTile
        icon={Plus}
        label={t('customers.order')}
        accessibilityLabel={t('customers.newOrder')}
        onPress={() => openNewOrder({ customerId: id })}
      />
    </TileRow>
  );
}

interface ActionTileProps extends Required<ButtonAction> {
  accessibilityLabel?: string;
  isDisabled?: boolean;
}

function ActionTile({
  icon,
  label,
  accessibilityLabel,
  isDisabled,
  onPress,
}: ActionTileProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: colors.surface }]}
    >
      <Icon icon={icon} color="accent" />
      <Text variant="footnote" weight="medium" color="accent">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    padding: spacing.sm,
    paddingTop: 10,
    borderRadius: radii.card,
  },
});
