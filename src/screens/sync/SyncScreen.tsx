import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAction } from '../../components/useAction';
import { useConfirmation } from '../../components/useConfirmation';
import { countReplacedVersions } from '../../database/queries/replacedVersions';
import { RETENTION_DAYS } from '../../domain/retention';
import { useAppNavigation } from '../../navigation/routes';
import type { SyncState } from '../../services/sync/syncState';
import { useDatabaseQuery } from '../../state/queries';
import { useFormatters } from '../../state/settings';
import { useSyncEngine, useSyncState } from '../../state/sync';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card, CardContent } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { ProgressBar } from '../../ui/ProgressBar';
import { LinkRow, Row } from '../../ui/Row';
import { ScrollContent } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { VStack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme/tokens';
import { useSyncSummary } from './useSyncSummary';

/** Every other state needs an action by the maker, and shows an alert in the danger tone. */
const STATE_ICONS: Partial<Record<SyncState['kind'], LucideIcon>> = {
  starting: RefreshCw,
  syncing: RefreshCw,
  upToDate: CloudCheck,
  offline: WifiOff,
  retrying: CloudAlert,
  cloudOff: CloudOff,
};

export function SyncScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatNumber } = useFormatters();
  const state = useSyncState();
  const { title, lastSyncText, progressText } = useSyncSummary();
  const replacedCount = useDatabaseQuery(['replacedCount'], ({ database, clock }) =>
    countReplacedVersions(database, clock.now()),
  ).data;
  const icon = STATE_ICONS[state.kind];

  return (
    <ScrollContent>
      <Card>
        <CardContent style={styles.status}>
          <IconTile icon={icon ?? CloudAlert} tone={icon ? 'accent' : 'danger'} size={64} />
          <Text role="heading" variant="heading" isCentered>
            {title}
          </Text>
          <Text variant="callout" color="secondaryText" isCentered>
            {progressText ?? t(`sync.states.${state.kind}.message`, { ...state })}
          </Text>
          <VStack gap="sm" style={styles.actions}>
            {state.kind === 'syncing' && state.totalCount !== null && (
              <ProgressBar fraction={state.completedCount / state.totalCount} />
            )}
            <SyncActions state={state} />
          </VStack>
        </CardContent>
      </Card>
      {state.quarantinedCount > 0 && (
        <Banner tone="danger" message={t('sync.quarantined', { count: state.quarantinedCount })} />
      )}
      <Section footer={t('sync.replaced.explanation', { dayCount: RETENTION_DAYS })}>
        <Card>
          <Row label={t('sync.lastSync')} value={lastSyncText ?? t('sync.never')} />
          {state.kind !== 'cloudOff' && (
            <Row label={t('sync.waiting')} value={formatNumber(state.pendingCount)} />
          )}
          <LinkRow
            label={t('sync.replaced.title')}
            value={replacedCount ? formatNumber(replacedCount) : undefined}
            onPress={() => navigation.navigate('ReplacedVersions')}
          />
        </Card>
      </Section>
    </ScrollContent>
  );
}

function SyncActions({ state }: { state: SyncState }): ReactElement {
  const { t } = useTranslation();
  const engine = useSyncEngine();
  const confirm = useConfirmation();
  const { runAction } = useAction();

  async function confirmUpload(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('sync.uploadTitle'),
      message: t('sync.uploadMessage'),
      confirmLabel: t('sync.upload'),
      isDestructive: false,
    });
    if (isConfirmed) await engine.confirmUpload();
  }

  async function chooseCurrency(currency: string): Promise<void> {
    const isConfirmed = await confirm({
      title: t('sync.useCurrencyTitle', { currency }),
      message: t('sync.useCurrencyMessage', { currency }),
      confirmLabel: t('sync.useCurrency', { currency }),
    });
    if (isConfirmed) await engine.chooseCurrency(currency);
  }

  if (state.kind === 'accountChanged' || state.kind === 'dataRemoved') {
    return <Button label={t('sync.uploadData')} onPress={() => runAction(confirmUpload)} />;
  }
  if (state.kind === 'currencyMismatch') {
    return (
      <>
        {[state.cloudCurrency, state.deviceCurrency].map((currency) => (
          <Button
            key={currency}
            variant="tinted"
            label={t('sync.useCurrency', { currency })}
            onPress={() => runAction(() => chooseCurrency(currency))}
          />
        ))}
      </>
    );
  }
  const isBusy = state.kind === 'syncing' || state.kind === 'starting';
  return (
    <Button
      variant="tinted"
      label={t('sync.syncNow')}
      isBusy={isBusy}
      onPress={() => void engine.syncNow()}
    />
  );
}

const styles = StyleSheet.create({
  status: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.xxl,
    paddingBottom: spacing.lg,
  },
  actions: { alignSelf: 'stretch', marginTop: spacing.sm },
});
