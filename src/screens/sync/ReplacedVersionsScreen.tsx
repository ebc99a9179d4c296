import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PagedList } from '../../components/PagedList';
import { useAction } from '../../components/useAction';
import {
  listReplacedVersions,
  type ReplacedVersion,
} from '../../database/queries/replacedVersions';
import { RETENTION_DAYS } from '../../domain/retention';
import { restoreReplacedVersion } from '../../services/sync/replacedVersions';
import { useAppContext } from '../../state/appContext';
import { useNow } from '../../state/currentTime';
import { usePagedQuery } from '../../state/queries';
import { useFormatters } from '../../state/settings';
import { TextButton } from '../../ui/Button';
import { CardContent } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { useToast } from '../../ui/overlay/toasts';
import { SectionFooter } from '../../ui/Section';
import { SplitRow } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { describeVersion } from './describeVersion';

export function ReplacedVersionsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = usePagedQuery(['replacedVersions'], ({ database, clock }, range) =>
    listReplacedVersions(database, clock.now(), range),
  );
  const explanation = t('sync.replaced.explanation', { dayCount: RETENTION_DAYS });
  return (
    <PagedList
      query={query}
      renderItem={(version) => <VersionRow version={version} />}
      footer={<SectionFooter>{explanation}</SectionFooter>}
      emptyState={
        <EmptyState icon={History} title={t('sync.replaced.emptyTitle')} message={explanation} />
      }
    />
  );
}

function VersionRow({ version }: { version: ReplacedVersion }): ReactElement {
  const { t } = useTranslation();
  const context = useAppContext();
  const formatters = useFormatters();
  const showToast = useToast();
  const { runAction } = useAction();
  const now = useNow();
  const { updatedAt } = version.row;
  const kind = t(`common.recordKinds.${version.tableName}`);
  const name = version.name || version.orderTitle || kind;
  const content = describeVersion(t, formatters, version);
  const editTime = formatters.formatDateTime(updatedAt, now);

  async function restore(): Promise<void> {
    await restoreReplacedVersion(context, version.id);
    showToast({ message: t('trash.restored', { name }) });
  }

  return (
    <CardContent>
      <SplitRow
        leading={
          <>
            <Text weight="semibold" numberOfLines={2}>
              {name}
            </Text>
            {content !== '' && (
              <Text variant="callout" numberOfLines={4}>
                {content}
              </Text>
            )}
            <Text variant="footnote" color="secondaryText">
              {`${kind} · ${t('sync.replaced.editedAt', { time: editTime })}`}
            </Text>
          </>
        }
        trailing={
          <TextButton
            label={t('common.restore')}
            accessibilityLabel={t('sync.replaced.restoreNamed', { name })}
            onPress={() => runAction(restore)}
          />
        }
      />
    </CardContent>
  );
}
