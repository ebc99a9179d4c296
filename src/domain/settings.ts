import { z } from 'zod';

import { countryCodeSchema, shortTextSchema, textSchema } from './fieldSchemas';
import { CURRENCIES } from './money';

export const MAX_REMINDER_DAYS = 30;

/** The settings that sync. */
export const settingsSchema = z.object({
  currency: z.string().refine((currency) => CURRENCIES.includes(currency)),
  defaultReminderDays: z.int().min(0).max(MAX_REMINDER_DAYS),
  remindersOn: z.boolean(),
  senderName: shortTextSchema,
  senderPostalCode: shortTextSchema,
  senderAddress: textSchema,
  senderCountryCode: countryCodeSchema,
  documentFooter: textSchema,
});

export type Settings = z.infer<typeof settingsSchema>;

export function getDefaultSettings(device: { currencyCode: string; regionCode: string }): Settings {
  return {
    currency: CURRENCIES.includes(device.currencyCode) ? device.currencyCode : 'USD',
    defaultReminderDays: 1,
    remindersOn: true,
    senderName: '',
    senderPostalCode: '',
    senderAddress: '',
    senderCountryCode: device.regionCode,
    documentFooter: '',
  };
}
