import FileText from 'lucide-react-native/icons/file-text';
import Printer from 'lucide-react-native/icons/printer';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAddressLines } from '../../../components/useAddressLines';
import type { OrderDetail } from '../../../database/queries/orders';
import { hasStreetAddress } from '../../../domain/addresses';
import type { Customer } from '../../../domain/entities';
import { useAppNavigation } from '../../../navigation/routes';
import { Avatar } from '../../../ui/Avatar';
import { Button, TextButton } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { IconTile } from '../../../ui/IconTile';
import { Chevron, LinkRow, RowButton } from '../../../ui/Row';
import { TileRow, VStack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme/tokens';

export function OrderCustomerCard({
  detail: { order, customer },
}: {
  detail: OrderDetail;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canPrint = customer !== null && hasStreetAddress(customer);
  const orderIds = [order.id];

  return (
    <Card>
      <View>
        {customer ? (
          <CustomerLink customer={customer} />
        ) : (
          <LinkRow
            leading={<IconTile icon={UserRoundPlus} tone="neutral" />}
            label={t('orders.noCustomer')}
            description={t('labels.needsCustomer')}
            onPress={() => navigation.navigate('OrderForm', { id: order.id })}
          />
        )}
        <TileRow style={styles.actions}>
          <Button
            variant="tinted"
            icon={Printer}
            label={t('labels.printAddress')}
            isDisabled={!canPrint}
            onPress={() => navigation.navigate('Labels', { orderIds })}
          />
          <Button
            variant="tinted"
            icon={FileText}
            label={t('documents.title')}
            onPress={() => navigation.navigate('Documents', { orderIds })}
          />
        </TileRow>
        {customer && !canPrint && (
          <View style={styles.hint}>
            <TextButton
              label={t('labels.needsAddress')}
              onPress={() => navigation.navigate('CustomerForm', { id: customer.id })}
            />
          </View>
        )}
      </View>
    </Card>
  );
}

function CustomerLink({ customer }: { customer: Customer }): ReactElement {
  const navigation = useAppNavigation();
  const summary = useAddressLines(customer).join(customer.countryCode === 'JP' ? ' ' : ', ');
  const description = summary || customer.email || customer.phone;
  return (
    <RowButton onPress={() => navigation.navigate('CustomerDetail', { id: customer.id })}>
      <Avatar name={customer.name} />
      <VStack isFlexible>
        <Text weight="semibold" numberOfLines={2}>
          {customer.name}
        </Text>
        {description !== '' && (
          <Text variant="callout" color="secondaryText" numberOfLines={2}>
            {description}
          </Text>
        )}
      </VStack>
      <Chevron />
    </RowButton>
  );
}

const styles = StyleSheet.create({
  actions: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  hint: { marginTop: -spacing.sm, paddingHorizontal: spacing.lg },
});
