import type { TFunction } from 'i18next';

import { MAX_PHOTOS_PER_RECORD } from '../domain/photos';
import { MAX_REMINDERS_PER_ORDER } from '../domain/reminders';
import { FREE_ORDER_LIMIT } from '../services/entitlement/orderLimit';
import { ServiceError } from '../services/serviceError';

/** SQLite's and the file systems' wordings for a full disk. */
const DISK_FULL_MESSAGE = /disk is full|no space left|enough space/i;

export function isDiskFullError(error: unknown): boolean {
  return DISK_FULL_MESSAGE.test(String(error));
}

/** Returns what to tell the maker about a failed action. */
export function getErrorMessage(t: TFunction, error: unknown): string {
  if (error instanceof ServiceError) {
    return t(`errors.refusals.${error.code}`, {
      orderLimit: FREE_ORDER_LIMIT,
      photoLimit: MAX_PHOTOS_PER_RECORD,
      reminderLimit: MAX_REMINDERS_PER_ORDER,
    });
  }
  return t(isDiskFullError(error) ? 'errors.storageFull' : 'errors.unexpected');
}
