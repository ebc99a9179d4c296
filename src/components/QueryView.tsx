import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { QueryState } from '../state/queries';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { LoadingState } from '../ui/LoadingState';

interface QueryViewProps<Data> {
  query: QueryState<Data | null>;
  children: (data: Data) => ReactElement;
}

/** Draws the loading and error states of a query, and the state of a record that is gone (`null`). */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactElement {
  const { t } = useTranslation();
  if (query.isError) {
    return (
      <EmptyState
        icon={CircleAlert}
        title={t('errors.loadTitle')}
        message={t('errors.loadMessage')}
      >
        <Button label={t('common.retry')} onPress={() => void query.refetch()} />
      </EmptyState>
    );
  }
  if (query.data === undefined) return <LoadingState />;
  if (query.data === null) {
    return (
      <EmptyState icon={Trash} title={t('trash.goneTitle')} message={t('trash.goneMessage')} />
    );
  }
  return children(query.data);
}
