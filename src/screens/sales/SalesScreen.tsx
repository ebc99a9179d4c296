import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getPeriod, type PeriodUnit } from '../../domain/calendarPeriods';
import { toCalendarDate } from '../../domain/dates';
import { useNow } from '../../state/currentTime';
import { RootScreen } from '../../ui/Screen';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { MAX_COLUMNS_WIDTH } from '../../ui/theme/tokens';
import { SalesReportView } from './SalesReportView';

export function SalesScreen(): ReactElement {
  const { t } = useTranslation();
  const today = toCalendarDate(useNow());
  // In January a year has one point and no line, so its days say more.
  const isJanuary = today.slice(5, 7) === '01';
  const [period, setPeriod] = useState(() => getPeriod(isJanuary ? 'month' : 'year', today));

  function selectUnit(unit: PeriodUnit): void {
    // Of a past year, the last month is shown; of this year, this month.
    setPeriod(getPeriod(unit, period.lastDate < today ? period.lastDate : today));
  }

  return (
    <RootScreen
      title={t('sales.title')}
      maxWidth={MAX_COLUMNS_WIDTH}
      actions={
        <SegmentedControl<PeriodUnit>
          segments={[
            { value: 'year', label: t('sales.year') },
            { value: 'month', label: t('sales.month') },
          ]}
          selectedValue={period.unit}
          onSelect={selectUnit}
          isCompact
        />
      }
    >
      <SalesReportView period={period} onChangePeriod={setPeriod} />
    </RootScreen>
  );
}
