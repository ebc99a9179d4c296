import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateTimeInput } from '../../../components/forms/DateTimeInput';
import { StatusSheet } from '../../../components/pickers/StatusSheet';
import { listAllStatuses } from '../../../database/queries/statuses';
import type { Status } from '../../../domain/entities';
import { calculateShippedAt, isShippedStatus, resolveStatus } from '../../../domain/statuses';
import { useAppContext } from '../../../state/appContext';
import { useDatabaseQuery } from '../../../state/queries';
import { Separator } from '../../../ui/Card';
import { ColorChip } from '../../../ui/Chip';
import { useSheets } from '../../../ui/overlay/SheetHost';
import { LinkRow, Row } from '../../../ui/Row';
import type { OrderControl } from './orderFormValues';

/** The status, and the shipped date of a shipped order. */
export function StatusFields({ control }: { control: OrderControl }): ReactElement {
  const { t } = useTranslation();
  const { clock } = useAppContext();
  const { openSheet } = useSheets();
  const statusField = useController({ control, name: 'statusId' }).field;
  const { field: shippedAtField, formState } = useController({ control, name: 'shippedAt' });
  const allStatuses =
    useDatabaseQuery(['allStatuses'], ({ database }) => listAllStatuses(database)).data ?? [];
  const status = resolveStatus(statusField.value, allStatuses);

  function selectStatus(nextStatus: Status): void {
    if (nextStatus.id === status?.id) return;
    // Choosing another status and then the first one again keeps the stored date.
    const shippedAt = shippedAtField.value ?? formState.defaultValues?.shippedAt ?? null;
    const previousStatus = resolveStatus(formState.defaultValues?.statusId ?? '', allStatuses);
    statusField.onChange(nextStatus.id);
    shippedAtField.onChange(
      calculateShippedAt(shippedAt, { previousStatus, nextStatus }, clock.now()),
    );
  }

  const sheet = (
    <StatusSheet
      title={t('orders.fields.status')}
      statuses={allStatuses.filter(({ deletedAt }) => deletedAt === null)}
      selectedStatusId={status?.id}
      onSelect={selectStatus}
    />
  );
  const shippedLabel = t('orders.fields.shippedAt');

  return (
    <>
      <LinkRow
        label={t('orders.fields.status')}
        value={status && <ColorChip label={status.name} color={status.color} />}
        onPress={() => openSheet(sheet)}
      />
      {shippedAtField.value === null && status && isShippedStatus(status) && (
        <>
          <Separator />
          <LinkRow
            label={shippedLabel}
            value={t('common.choose')}
            onPress={() => shippedAtField.onChange(clock.now())}
          />
        </>
      )}
      {shippedAtField.value !== null && (
        <>
          <Separator />
          <Row
            label={shippedLabel}
            hasControl
            value={
              <DateTimeInput
                label={shippedLabel}
                value={shippedAtField.value}
                onChange={shippedAtField.onChange}
              />
            }
          />
        </>
      )}
    </>
  );
}
