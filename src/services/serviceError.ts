import type { ReminderLimit } from '../domain/reminders';

/** The refusals that a maker can meet in normal use. The user interface has a text for each. */
export type ServiceErrorCode =
  | 'recordErased'
  | 'statusDeleted'
  | 'lastStatus'
  | 'currencyChanged'
  | 'currencyDecimalsDiffer'
  | 'orderLimitReached'
  | 'photoLimitReached'
  | 'reminderInPast'
  | 'reminderOrderClosed'
  | ReminderLimit;

export class ServiceError extends Error {
  constructor(
    readonly code: ServiceErrorCode,
    message: string,
  ) {
    super(message);
    this.name = 'ServiceError';
  }
}
