import { useMutation } from '@tanstack/react-query';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MAX_REMINDERS_PER_ORDER } from '../../domain/reminders';
import { hasProEntitlement } from '../../services/entitlement/entitlement';
import { FREE_ORDER_LIMIT } from '../../services/entitlement/orderLimit';
import {
  loadProPrice,
  purchasePro,
  restorePro,
  type PurchaseOutcome,
  type RestoreOutcome,
} from '../../services/entitlement/proUnlock';
import { useAppContext } from '../../state/appContext';
import { useDatabaseQuery, useSnapshotQuery } from '../../state/queries';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { IconTile } from '../../ui/IconTile';
import { Sheet } from '../../ui/overlay/Sheet';
import { useSheets } from '../../ui/overlay/SheetHost';
import { useToast } from '../../ui/overlay/toasts';
import { HStack, VStack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme/tokens';
import { getErrorMessage } from '../errorMessages';
import type { ProLimit } from './proLimits';

const FEATURES = [
  { name: 'orders', icon: InfinityIcon },
  { name: 'reminders', icon: BellRing },
  { name: 'customReminders', icon: CalendarPlus },
] as const;

interface UpgradeSheetProps {
  /** The limit that the maker met. Without it, they opened the sheet from Settings. */
  limit?: ProLimit;
  /** Continues what the maker was doing. */
  onUnlock?: () => void;
}

export function UpgradeSheet({ limit, onUnlock }: UpgradeSheetProps): ReactElement {
  const { t } = useTranslation();
  const { closeSheet } = useSheets();
  const showToast = useToast();
  const isPro = useDatabaseQuery(['isPro'], ({ database }) => hasProEntitlement(database)).data;

  // The entitlement, not the Buy button, ends the sheet: an approval can arrive at any time.
  const [wasFree, setWasFree] = useState(limit !== undefined);
  if (isPro === false && !wasFree) setWasFree(true);
  const handleUnlock = useEffectEvent(() => {
    closeSheet();
    showToast({ message: t('upgrade.unlocked') });
    onUnlock?.();
  });
  useEffect(() => {
    if (isPro && wasFree) handleUnlock();
  }, [isPro, wasFree]);

  const wording = isPro ? 'alreadyPro' : (limit ?? 'general');
  const limits = { orderLimit: FREE_ORDER_LIMIT, reminderLimit: MAX_REMINDERS_PER_ORDER };
  return (
    <Sheet title={t(`upgrade.${wording}.title`)}>
      <VStack gap="lg" style={styles.description}>
        <Text color="secondaryText">{t(`upgrade.${wording}.message`, limits)}</Text>
        {FEATURES.map(({ name, icon }) => (
          <HStack key={name} gap="md">
            <IconTile icon={isPro ? BadgeCheck : icon} />
            <VStack isFlexible>
              <Text weight="semibold">{t(`upgrade.features.${name}.title`, limits)}</Text>
              <Text variant="callout" color="secondaryText">
                {t(`upgrade.features.${name}.message`)}
              </Text>
            </VStack>
          </HStack>
        ))}
      </VStack>
      {isPro === false && <StoreActions />}
    </Sheet>
  );
}

type StoreOutcome = PurchaseOutcome | RestoreOutcome;

function StoreActions(): ReactElement {
  const { t } = useTranslation();
  const context = useAppContext();
  const price = useSnapshotQuery(loadProPrice);
  const request = useMutation<StoreOutcome, Error, 'purchase' | 'restore'>({
    mutationFn: (kind) => (kind === 'purchase' ? purchasePro(context) : restorePro(context)),
    onError: (error) => context.errorLog.logError(error),
  });
  const pendingRequest = request.isPending ? request.variables : null;
  const hasNoPrice = !price.isFetching && price.data?.type !== 'loaded';

  return (
    <VStack gap="sm">
      {request.error && <Banner tone="danger" message={getErrorMessage(t, request.error)} />}
      <OutcomeBanner outcome={request.data ?? (hasNoPrice ? price.data : undefined)} />
      {hasNoPrice ? (
        <Button label={t('common.retry')} onPress={() => void price.refetch()} />
      ) : (
        <Button
          label={
            price.data?.type === 'loaded'
              ? t('upgrade.buy', { price: price.data.displayPrice })
              : t('upgrade.loadingPrice')
          }
          isBusy={price.isFetching || pendingRequest === 'purchase'}
          isDisabled={request.isPending}
          onPress={() => request.mutate('purchase')}
        />
      )}
      <Button
        variant="plain"
        label={t('upgrade.restore')}
        isBusy={pendingRequest === 'restore'}
        isDisabled={request.isPending}
        onPress={() => request.mutate('restore')}
      />
    </VStack>
  );
}

function OutcomeBanner({
  outcome,
}: {
  outcome?: StoreOutcome | { type: 'loaded' };
}): ReactElement | null {
  const { t } = useTranslation();
  switch (outcome?.type) {
    case 'refused':
      return <Banner tone="danger" message={t('upgrade.refused', { message: outcome.message })} />;
    case 'storeUnreachable':
      return <Banner tone="danger" message={t('upgrade.storeUnreachable')} />;
    case 'cancelled':
    case 'awaitingApproval':
    case 'nothingToRestore':
      return <Banner message={t(`upgrade.${outcome.type}`)} />;
    default:
      return null;
  }
}

const styles = StyleSheet.create({
  description: { paddingHorizontal: spacing.xs, paddingBottom: spacing.md },
});
