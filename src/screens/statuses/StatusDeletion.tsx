import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusSheet } from '../../components/pickers/StatusSheet';
import { countOrders } from '../../database/queries/orderLists';
import { listStatuses } from '../../database/queries/statuses';
import type { Status } from '../../domain/entities';
import { useDatabaseQuery } from '../../state/queries';
import { Card } from '../../ui/Card';
import { useSheets } from '../../ui/overlay/SheetHost';
import { ActionRow } from '../../ui/Row';
import { Section } from '../../ui/Section';

interface StatusDeletionProps {
  statusId: string;
  name: string;
  onDelete: (replacement: Status) => void;
}

/** Always asks for a replacement: another device or a deleted order may still use the status. */
export function StatusDeletion({
  statusId,
  name,
  onDelete,
}: StatusDeletionProps): ReactElement | null {
  const { t } = useTranslation();
  const { openSheet } = useSheets();
  const { data } = useDatabaseQuery(['statusUse', statusId], async ({ database }) => ({
    otherStatuses: (await listStatuses(database)).filter(({ id }) => id !== statusId),
    orderCount: await countOrders(database, { statusId }),
  }));
  if (!data) return null;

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
      onSelect={onDelete}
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
