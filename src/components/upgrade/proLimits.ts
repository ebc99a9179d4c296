import type { ServiceErrorCode } from '../../services/serviceError';

/** The refusals that the Pro unlock lifts. */
const PRO_LIMITS = [
  'orderLimitReached',
  'freeReminderLimitReached',
  'customReminderNeedsPro',
] as const satisfies readonly ServiceErrorCode[];

export type ProLimit = (typeof PRO_LIMITS)[number];

export function isProLimit(code: ServiceErrorCode): code is ProLimit {
  return PRO_LIMITS.some((limit) => limit === code);
}
