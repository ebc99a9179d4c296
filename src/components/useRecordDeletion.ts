import { useTranslation } from 'react-i18next';

import type { RecordReference } from '../database/queries/deletedRecords';
import { RETENTION_DAYS } from '../domain/retention';
import { useAppNavigation } from '../navigation/routes';
import { deleteRecord, undeleteRecord } from '../services/trash/deleteRecord';
import { useAppContext } from '../state/appContext';
import { useAction } from './useAction';
import { useConfirmation } from './useConfirmation';
import { useUndoToast } from './useUndoToast';

interface DeletionRequest extends RecordReference {
  name: string;
  /** Replaces the default wording when the deletion affects other records. */
  question?: { message: string; confirmLabel: string };
}

/** Returns a function that confirms, deletes the record of a detail screen, leaves, and offers Undo. */
export function useRecordDeletion(): (request: DeletionRequest) => void {
  const { t } = useTranslation();
  const context = useAppContext();
  const navigation = useAppNavigation();
  const confirm = useConfirmation();
  const showUndoToast = useUndoToast();
  const { runAction } = useAction();

  return ({ name, question, ...record }) =>
    runAction(async () => {
      const isConfirmed = await confirm({
        title: t('trash.confirmTitle', { name }),
        message: t('trash.confirmMessage', { dayCount: RETENTION_DAYS }),
        confirmLabel: t('common.delete'),
        ...question,
      });
      if (!isConfirmed) return;
      await deleteRecord(context, record);
      navigation.goBack();
      showUndoToast(t('trash.deleted', { name }), () => undeleteRecord(context, record));
    });
}
