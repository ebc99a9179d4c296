import { useTranslation } from 'react-i18next';

import { countCalendarDays } from '../../domain/dates';
import type { Timestamp } from '../../domain/entities';
import type { SyncProgress } from '../../services/sync/syncRun';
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
  const { formatNumber, formatDateTime, formatTime } = useFormatters();
  const now = useNow();
  const state = useSyncState();
  const { kind, lastSyncAt, pendingCount } = state;

  function formatSyncTime(time: Timestamp): string {
    return countCalendarDays(time, now) === 0 ? formatTime(time) : formatDateTime(time, now);
  }

  function formatProgress({ phase, completedCount, totalCount }: SyncProgress): string {
    if (phase === 'pull' && completedCount === 0) return t('sync.progress.checking');
    return t(`sync.progress.${phase}`, {
      completedCount: formatNumber(completedCount),
      totalCount: formatNumber(totalCount ?? 0),
    });
  }

  const title = t(`sync.states.${kind}.title`);
  const lastSyncText = lastSyncAt === null ? null : formatSyncTime(lastSyncAt);
  const progressText = state.kind === 'syncing' ? formatProgress(state) : null;
  const isWaiting = ['offline', 'retrying', 'storageFull'].includes(kind) && pendingCount > 0;
  const details = [
    title,
    kind === 'upToDate' && lastSyncText,
    progressText,
    isWaiting && t('sync.waitingCount', { count: pendingCount }),
  ];
  return { title, shortText: details.filter(Boolean).join(' · '), lastSyncText, progressText };
}
