import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusSheet } from '../../components/pickers/StatusSheet';
import { useAction } from '../../components/useAction';
import { useUndoToast } from '../../components/useUndoToast';
import { countOrders } from '../../database/queries/orderLists';
import { listStatuses } from '../../database/queries/statuses';
import type { Status } from '../../domain/entities';
import { deleteStatus, undoStatusDeletion } from '../../services/statuses/deleteStatus';
import { useAppContext } from '../../state/appContext';
import { useDatabaseQuery } from '../../state/queries';
import { Card } from '../../ui/Card';
import { useSheets } from '../../ui/overlay/SheetHost';
import { ActionRow } from '../../ui/Row';
import { Section } from '../../ui/Section';

interface StatusDeletionProps {
  statusId: string;
  name: string;
  onDeleted: () => void;
}

/** Always asks for a replacement: another device or a deleted order may still use the status. */
export function StatusDeletion({
  statusId,
  name,
  onDeleted,
}: StatusDeletionProps): ReactElement | null {
  const { t } = useTranslation();
  const context = useAppContext();
  const { openSheet } = useSheets();
  const showUndoToast = useUndoToast();
  const { runAction } = useAction();
  const { data } = useDatabaseQuery(['statusUse', statusId], async ({ database }) => ({
    otherStatuses: (await listStatuses(database)).filter(({ id }) => id !== statusId),
    orderCount: await countOrders(database, { statusId }),
  }));
  if (!data) return null;

  async function deleteWithReplacement(replacement: Status): Promise<void> {
    const statusChange = await deleteStatus(context, statusId, replacement.id);
    onDeleted();
    showUndoToast(t('trash.deleted', { name }), () =>
      undoStatusDeletion(context, statusId, statusChange),
    );
  }

  const isLast = data.otherStatuses.length === 0;
  const sheet = (
    <StatusSheet
      title={t('statuses.replaceTitle')}
      message={
        data.orderCount > 0
          ? t('statuses.replaceMessage', { name, count: data.orderCount })
          : t('statuses.replaceUnusedMessage', { name })
      }
      statuses={data.otherStatuses}
      onSelect={(replacement) => runAction(() => deleteWithReplacement(replacement))}
    />
  );
  return (
    <Section footer={isLast ? t('errors.refusals.lastStatus') : undefined}>
      <Card>
        <ActionRow
          icon={Trash}
          label={t('statuses.delete')}
          labelColor="danger"
          isDisabled={isLast}
          onPress={() => openSheet(sheet)}
        />
      </Card>
    </Section>
  );
}
