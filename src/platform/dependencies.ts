import type { AppLifecycle } from './appLifecycle';
import type { Billing } from './billing';
import type { Clipboard } from './clipboard';
import type { Clock } from './clock';
import type { CloudStore } from './cloudStore';
import type { DeviceLocale } from './deviceLocale';
import type { Dialogs } from './dialogs';
import type { ErrorLog } from './errorLog';
import type { FilePicker } from './filePicker';
import type { FileStorage } from './fileStorage';
import type { Haptics } from './haptics';
import type { Links } from './links';
import type { NativeViews } from './nativeViews';
import type { NetworkMonitor } from './networkMonitor';
import type { Notifications } from './notifications';
import type { PhotoSource } from './photoSource';
import type { Printer } from './printer';
import type { Sharing } from './sharing';
import type { SqlConnection } from './sqlConnection';

/** Everything that the app takes from the device. Only an entry point creates these. */
export interface Dependencies {
  appLifecycle: AppLifecycle;
  billing: Billing;
  clipboard: Clipboard;
  clock: Clock;
  cloudStore: CloudStore;
  dialogs: Dialogs;
  errorLog: ErrorLog;
  filePicker: FilePicker;
  fileStorage: FileStorage;
  generateId: () => string;
  haptics: Haptics;
  links: Links;
  locale: DeviceLocale;
  nativeViews: NativeViews;
  networkMonitor: NetworkMonitor;
  notifications: Notifications;
  openSqlConnection: () => Promise<SqlConnection>;
  photoSource: PhotoSource;
  printer: Printer;
  sharing: Sharing;
}
