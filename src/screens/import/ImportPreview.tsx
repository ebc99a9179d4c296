import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useConfirmation } from '../../components/useConfirmation';
import type { MinorUnits } from '../../domain/entities';
import { createFormatters } from '../../i18n/formatters';
import type { CsvProblem } from '../../services/csv/csvProblem';
import { FREE_ORDER_LIMIT } from '../../services/entitlement/orderLimit';
import type { PlannedOrder } from '../../services/import/plannedRecords';
import type { ImportPlan } from '../../services/import/prepareImport';
import { useAppContext } from '../../state/appContext';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { CardContent } from '../../ui/Card';
import { GroupedList } from '../../ui/GroupedList';
import { Row } from '../../ui/Row';
import { ModalFooter } from '../../ui/Screen';
import { SectionHeader } from '../../ui/Section';
import { TileRow, VStack } from '../../ui/Stack';
import { StatTile } from '../../ui/StatTile';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme/tokens';

type PreviewEntry = { id: string } & (
  | { section: 'rejectedRows' | 'notices'; problem: CsvProblem }
  | { section: 'orders'; order: PlannedOrder }
  | { section: 'customers' | 'products'; name: string; unitPrice?: MinorUnits }
);

function listPreviewEntries(plan: ImportPlan): PreviewEntry[] {
  const problemEntries = (['rejectedRows', 'notices'] as const).flatMap((section) =>
    plan[section].map((problem, index) => ({ id: `${section}:${index}`, section, problem })),
  );
  const section = plan.recordType;
  const recordEntries: PreviewEntry[] =
    section === 'orders'
      ? plan.orders.map((order) => ({ id: order.id, section, order }))
      : plan[section].map((record) => ({ ...record, section }));
  return [...problemEntries, ...recordEntries];
}

export function ImportPreview({
  plan,
  onImport,
}: {
  plan: ImportPlan;
  onImport: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { locale } = useAppContext();
  const confirm = useConfirmation();
  const entries = useMemo(() => listPreviewEntries(plan), [plan]);
  // The plan's currency is not the app's until the import has switched to it.
  const { formatCalendarDate, formatMoney, formatNumber } = useMemo(
    () => createFormatters(locale, plan.currency),
    [locale, plan.currency],
  );
  const { recordType, currencySwitch, remainingOrderCount } = plan;
  const recordCount = plan[recordType].length;
  const orderCount = plan.orders.length;

  async function confirmImport(): Promise<void> {
    const isConfirmed =
      !currencySwitch ||
      (await confirm({
        title: t('settings.currency.confirmTitle', { nextCurrency: currencySwitch.to }),
        message: t('backup.currencySwitch', { ...currencySwitch }),
        confirmLabel: t('dataImport.switchAndImport'),
        isDestructive: false,
      }));
    if (isConfirmed) onImport();
  }

  function renderEntry(entry: PreviewEntry): ReactElement {
    if ('name' in entry) {
      const { name, unitPrice } = entry;
      return (
        <Row label={name} value={unitPrice === undefined ? undefined : formatMoney(unitPrice)} />
      );
    }
    if ('order' in entry) {
      const { order, customerName, total } = entry.order;
      const description = [customerName, formatCalendarDate(order.orderDate)]
        .filter(Boolean)
        .join(' · ');
      return <Row label={order.title} description={description} value={formatMoney(total)} />;
    }
    return (
      <CardContent>
        <Text variant="callout">{t(`csvProblems.${entry.problem.code}`, entry.problem)}</Text>
      </CardContent>
    );
  }

  const summary = (
    <VStack gap="sm" style={styles.summary}>
      <TileRow>
        <StatTile label={t(`${recordType}.title`)} value={formatNumber(recordCount)} />
        {recordType === 'orders' && (
          <StatTile
            label={t('dataImport.newCustomers')}
            value={formatNumber(plan.customers.length)}
          />
        )}
        {recordType === 'orders' && (
          <StatTile label={t('orders.total')} value={formatMoney(plan.total)} />
        )}
      </TileRow>
      {currencySwitch && <Banner message={t('backup.currencySwitch', { ...currencySwitch })} />}
      {orderCount > 0 && Number.isFinite(remainingOrderCount) && (
        <Banner
          tone={orderCount > remainingOrderCount ? 'danger' : 'info'}
          message={t(
            orderCount > remainingOrderCount ? 'dataImport.overLimit' : 'dataImport.withinLimit',
            { count: orderCount, remainingOrderCount, orderLimit: FREE_ORDER_LIMIT },
          )}
        />
      )}
      {plan.skippedCount > 0 && (
        <Banner message={t('dataImport.skipped', { count: plan.skippedCount })} />
      )}
      {plan.omittedTax > 0 && (
        <Banner message={t('dataImport.omittedTax', { amount: formatMoney(plan.omittedTax) })} />
      )}
    </VStack>
  );

  return (
    <>
      <GroupedList
        items={entries}
        header={summary}
        getSectionKey={(entry) => entry.section}
        renderSectionHeader={({ section }) => (
          <SectionHeader
            title={t(`dataImport.sections.${section}`)}
            detail={formatNumber(plan[section].length)}
            titleColor={section === 'rejectedRows' ? 'danger' : undefined}
          />
        )}
        renderItem={renderEntry}
      />
      <ModalFooter>
        <Button
          label={
            recordCount === 0
              ? t('dataImport.nothingNew')
              : t(`dataImport.import.${recordType}`, { count: recordCount })
          }
          isDisabled={recordCount === 0}
          onPress={() => void confirmImport()}
        />
      </ModalFooter>
    </>
  );
}

const styles = StyleSheet.create({ summary: { paddingVertical: spacing.xs } });
