import type { WriteContext } from '../database/write/runWrite';
import type { DeviceLocale } from '../platform/deviceLocale';
import type { ErrorLog } from '../platform/errorLog';

/**
 * The first parameter of every use case. One that needs a device service adds it to the type:
 * `context: ServiceContext & { links: Links }`.
 */
export interface ServiceContext extends WriteContext {
  /** Returns a random UUID. */
  generateId: () => string;
  locale: DeviceLocale;
  errorLog: ErrorLog;
}
