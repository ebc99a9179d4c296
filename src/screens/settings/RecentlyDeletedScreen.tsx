import Package from 'lucide-react-native/icons/package';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PagedList } from '../../components/PagedList';
import { useAction } from '../../components/useAction';
import { useConfirmation } from '../../components/useConfirmation';
import { listDeletedRecords, type DeletedRecord } from '../../database/queries/deletedRecords';
import {
  countRemainingRetentionDays,
  getRetentionCutoff,
  RETENTION_DAYS,
} from '../../domain/retention';
import { undeleteRecord } from '../../services/trash/deleteRecord';
import { eraseRecord } from '../../services/trash/purgeRecords';
import { useAppContext } from '../../state/appContext';
import { useNow } from '../../state/currentTime';
import { usePagedQuery } from '../../state/queries';
import { EmptyState } from '../../ui/EmptyState';
import { IconTile } from '../../ui/IconTile';
import { MenuSheet } from '../../ui/overlay/MenuSheet';
import { useSheets } from '../../ui/overlay/SheetHost';
import { useToast } from '../../ui/overlay/toasts';
import { LinkRow } from '../../ui/Row';
import { SectionFooter } from '../../ui/Section';

const RECORD_ICONS = { orders: Package, customers: UserRound, products: Tag };

export function RecentlyDeletedScreen(): ReactElement {
  const { t } = useTranslation();
  const context = useAppContext();
  const { openSheet } = useSheets();
  const showToast = useToast();
  const confirm = useConfirmation();
  const { runAction } = useAction();
  const now = useNow();
  const query = usePagedQuery(['deletedRecords'], ({ database, clock }, range) =>
    listDeletedRecords(database, getRetentionCutoff(clock.now()), range),
  );
  const explanation = t('trash.explanation', { dayCount: RETENTION_DAYS });

  async function restore(record: DeletedRecord): Promise<void> {
    await undeleteRecord(context, record);
    showToast({ message: t('trash.restored', { name: record.name }) });
  }

  async function erase(record: DeletedRecord): Promise<void> {
    const isConfirmed = await confirm({
      title: t('trash.eraseTitle', { name: record.name }),
      message: t('trash.eraseMessage'),
      confirmLabel: t('trash.erase'),
    });
    if (isConfirmed) await eraseRecord(context, record);
  }

  function openMenu(record: DeletedRecord): void {
    openSheet(
      <MenuSheet
        title={record.name}
        actions={[
          {
            label: t('common.restore'),
            icon: Undo2,
            onPress: () => runAction(() => restore(record)),
          },
          {
            label: t('trash.erase'),
            icon: Trash,
            isDestructive: true,
            onPress: () => runAction(() => erase(record)),
          },
        ]}
      />,
    );
  }

  return (
    <PagedList
      query={query}
      emptyState={<EmptyState icon={Trash} title={t('trash.emptyTitle')} message={explanation} />}
      footer={<SectionFooter>{explanation}</SectionFooter>}
      renderItem={(record) => (
        <LinkRow
          leading={<IconTile icon={RECORD_ICONS[record.tableName]} tone="neutral" />}
          label={record.name}
          description={[
            t(`common.recordKinds.${record.tableName}`),
            t('trash.daysLeft', { count: countRemainingRetentionDays(record.deletedAt, now) }),
          ].join(' · ')}
          onPress={() => openMenu(record)}
        />
      )}
    />
  );
}
