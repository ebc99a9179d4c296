import { useState, type ReactElement } from 'react';

import { getPeriod } from '../../domain/calendarPeriods';
import type { ScreenProps } from '../../navigation/routes';
import { SalesReportView } from './SalesReportView';

/** A month that was opened from its year. */
export function SalesMonthScreen({ route }: ScreenProps<'SalesMonth'>): ReactElement {
  const [period, setPeriod] = useState(() => getPeriod('month', route.params.date));
  return <SalesReportView period={period} onChangePeriod={setPeriod} />;
}
