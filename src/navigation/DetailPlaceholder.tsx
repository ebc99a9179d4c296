import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import type { PageRange } from '../database/queries/paging';
import type { Database } from '../database/schema';
import { useDatabaseQuery } from '../state/queries';
import { EmptyState } from '../ui/EmptyState';

interface DetailPlaceholderProps {
  icon: LucideIcon;
  title: string;
  listRecords: (database: Database, range: PageRange) => Promise<unknown[]>;
}

/** Asks the maker to select a record from the list beside it, unless that list has none. */
export function DetailPlaceholder({
  icon,
  title,
  listRecords,
}: DetailPlaceholderProps): ReactElement | null {
  const hasRecords = useDatabaseQuery(['hasRecords', title], async ({ database }) => {
    const records = await listRecords(database, { offset: 0, limit: 1 });
    return records.length > 0;
  }).data;
  return hasRecords ? <EmptyState icon={icon} title={title} /> : null;
}
