import { useTranslation } from 'react-i18next';

import type { Confirmation } from '../platform/dialogs';
import { useAppContext } from '../state/appContext';

type ConfirmationRequest = Pick<Confirmation, 'title' | 'confirmLabel'> & Partial<Confirmation>;

/** Returns a function that asks the maker a question. It is destructive unless stated otherwise. */
export function useConfirmation(): (request: ConfirmationRequest) => Promise<boolean> {
  const { t } = useTranslation();
  const { dialogs } = useAppContext();
  return (request) =>
    dialogs.confirm({ cancelLabel: t('common.cancel'), isDestructive: true, ...request });
}

/** Returns a function that asks whether unsaved input may be discarded. */
export function useDiscardConfirmation(): () => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirmation();
  return () =>
    confirm({
      title: t('common.discardTitle'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
    });
}
