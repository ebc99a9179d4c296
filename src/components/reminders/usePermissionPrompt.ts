import { requestNotificationPermission } from '../../services/reminders/notificationAccess';
import { useAppContext } from '../../state/appContext';

/**
 * Returns the function that asks for the notification permission after a reminder is saved. It does
 * not wait for the answer, so that neither the prompt nor its failure keeps the form open.
 */
export function usePermissionPrompt(): () => void {
  const context = useAppContext();
  return () => {
    requestNotificationPermission(context).catch((error) => context.errorLog.logError(error));
  };
}
