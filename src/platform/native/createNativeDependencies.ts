import { randomUUID } from 'expo-crypto';

import { iCloudSyncModule } from '../../../modules/icloud-sync';
import { createTranslator } from '../../i18n/createTranslator';
import { systemClock } from '../clock';
import type { Dependencies } from '../dependencies';
import { consoleErrorLog } from '../errorLog';
import { createCloudKitStore } from './cloudKitStore';
import { expoNetworkMonitor } from './expoNetworkMonitor';
import { expoPrinter } from './expoPrinter';
import { expoSharing } from './expoSharing';
import { nativeBilling } from './nativeBilling';
import { NativeDatePicker } from './NativeDatePicker';
import { nativeFilePicker } from './nativeFilePicker';
import { nativeFileStorage } from './nativeFileStorage';
import { NativeHtmlView } from './NativeHtmlView';
import { createNativeNotifications } from './nativeNotifications';
import { nativePhotoSource } from './nativePhotoSource';
import { openOpSqliteConnection } from './opSqliteConnection';
import { readDeviceLocale } from './readDeviceLocale';
import {
  systemAppLifecycle,
  systemClipboard,
  systemDialogs,
  systemHaptics,
  systemLinks,
} from './systemServices';

const DATABASE_FILE_NAME = 'creator-orders.sqlite';

export function createNativeDependencies(): Dependencies {
  const locale = readDeviceLocale();
  return {
    appLifecycle: systemAppLifecycle,
    billing: nativeBilling,
    clipboard: systemClipboard,
    clock: systemClock,
    cloudStore: createCloudKitStore(iCloudSyncModule),
    dialogs: systemDialogs,
    errorLog: consoleErrorLog,
    filePicker: nativeFilePicker,
    fileStorage: nativeFileStorage,
    generateId: randomUUID,
    haptics: systemHaptics,
    links: systemLinks,
    locale,
    nativeViews: { DatePicker: NativeDatePicker, HtmlView: NativeHtmlView },
    networkMonitor: expoNetworkMonitor,
    notifications: createNativeNotifications(createTranslator(locale).t('reminders.title')),
    openSqlConnection: () => openOpSqliteConnection(DATABASE_FILE_NAME),
    photoSource: nativePhotoSource,
    printer: expoPrinter,
    sharing: expoSharing,
  };
}
