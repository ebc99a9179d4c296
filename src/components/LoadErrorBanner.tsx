import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { QueryState } from '../state/queries';
import { Banner } from '../ui/Banner';

/** The error state of a query that fills only one part of a screen. */
export function LoadErrorBanner({ query }: { query: QueryState<unknown> }): ReactElement | null {
  const { t } = useTranslation();
  if (!query.isError) return null;
  return (
    <Banner
      tone="danger"
      message={t('errors.loadTitle')}
      action={{ label: t('common.retry'), onPress: () => void query.refetch() }}
    />
  );
}
