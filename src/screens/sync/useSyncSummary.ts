import { useTranslation } from 'react-i18next';

import { countCalendarDays } from '../../domain/dates';
import { useNow } from '../../state/currentTime';
import { useFormatters } from '../../state/settings';
import { useSyncState } from '../../state/sync';

interface SyncSummaryText {
  title: string;
  /** `title` with the one figure that matters in this state. */
  shortText: string;
  /** `null` before the first sync. */
  lastSyncText: string | null;
  progressText: string | null;
}

export function useSyncSummary(): SyncSummaryText {
  const { t } = useTranslation();
  const { formatNumber, formatShortDate, formatTime } = useFormatters();
  const now = useNow();
  const state = useSyncState();
  const { kind, lastSyncAt, pendingCount } = state;

  const title = t(`sync.states.${kind}.title`);
  const lastSyncText =
    lastSyncAt === null
      ? null
      : [
          countCalendarDays(lastSyncAt, now) !== 0 && formatShortDate(lastSyncAt, now),
          formatTime(lastSyncAt),
        ]
          .filter(Boolean)
          .join(' ');
  const progressText =
    state.kind === 'syncing'
      ? t(`sync.progress.${state.phase}`, {
          completedCount: formatNumber(state.completedCount),
          totalCount: formatNumber(state.totalCount ?? 0),
        })
      : null;
  const isWaiting = ['offline', 'retrying', 'storageFull'].includes(kind) && pendingCount > 0;
  const details = [
    title,
    kind === 'upToDate' && lastSyncText,
    progressText,
    isWaiting && t('sync.waitingCount', { count: pendingCount }),
  ];
  return { title, shortText: details.filter(Boolean).join(' · '), lastSyncText, progressText };
}
