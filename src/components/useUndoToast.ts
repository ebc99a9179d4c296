import { useTranslation } from 'react-i18next';

import { useToast } from '../ui/overlay/toasts';
import { useAction } from './useAction';

/** Returns a function that reports a finished action and offers to reverse it with `undo`. */
export function useUndoToast(): (message: string, undo: () => Promise<unknown>) => void {
  const { t } = useTranslation();
  const showToast = useToast();
  const { runAction } = useAction();
  return (message, undo) =>
    showToast({ message, action: { label: t('common.undo'), onPress: () => runAction(undo) } });
}
