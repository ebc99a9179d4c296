import { useAppNavigation } from '../../navigation/routes';
import { findNewReminderLimit } from '../../services/reminders/saveReminder';
import { ServiceError } from '../../services/serviceError';
import { useAppContext } from '../../state/appContext';
import { useAction } from '../useAction';

/**
 * Returns a function that opens the form of a reminder for `orderId`, or of a custom reminder
 * without it. At a limit of the free tier, the Upgrade sheet comes first.
 */
export function useNewReminder(): (orderId?: string) => void {
  const { database, clock } = useAppContext();
  const navigation = useAppNavigation();
  const { runAction } = useAction();
  return (orderId) =>
    runAction(async () => {
      const kind = orderId === undefined ? 'custom' : 'deadline';
      const limit = await findNewReminderLimit(
        database,
        { kind, orderId: orderId ?? null },
        clock.now(),
      );
      if (limit) throw new ServiceError(limit, `no further ${kind} reminder is allowed`);
      navigation.navigate('ReminderForm', { orderId });
    });
}
