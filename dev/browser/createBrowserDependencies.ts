import { systemClock } from '../../src/platform/clock';
import type { Dependencies } from '../../src/platform/dependencies';
import { consoleErrorLog } from '../../src/platform/errorLog';
import { JAPAN_LOCALE, US_LOCALE } from '../../test/fakes/deviceLocales';
import { FakeBilling } from '../../test/fakes/fakeBilling';
import { FakeCloudStore } from '../../test/fakes/fakeCloudStore';
import { FakeNetworkMonitor } from '../../test/fakes/fakeNetworkMonitor';
import { FakeNotifications } from '../../test/fakes/fakeNotifications';
import { createCloudDeviceFiles } from '../cloudDeviceFiles';
import type { Scenario } from './scenario';
import { browserDialogs } from './standIns/browserDialogs';
import { browserFilePicker } from './standIns/browserFilePicker';
import { openBrowserFileStorage } from './standIns/browserFileStorage';
import { browserPhotoSource } from './standIns/browserPhotoSource';
import { browserPrinter } from './standIns/browserPrinter';
import { browserSharing } from './standIns/browserSharing';
import { openBrowserSqlConnection } from './standIns/browserSqlConnection';
import { browserViews } from './standIns/browserViews';

export interface BrowserDependencies extends Dependencies {
  billing: FakeBilling;
  cloudStore: FakeCloudStore;
}

export async function createBrowserDependencies(scenario: Scenario): Promise<BrowserDependencies> {
  const isPersistent = scenario.data !== 'large' && scenario.cloud === 'cloudOff';
  const shopName = isPersistent ? `${scenario.data}-${scenario.language}` : null;
  const connection = await openBrowserSqlConnection(shopName, {
    shouldReset: scenario.reset !== undefined,
  });
  const fileStorage = await openBrowserFileStorage(`files-${shopName ?? 'temporary'}`);

  const clockOffsetMs = scenario.now === undefined ? 0 : Date.parse(scenario.now) - Date.now();
  const clock = { ...systemClock, now: () => Date.now() + clockOffsetMs };
  const notifications = new FakeNotifications(clock);
  notifications.permission = scenario.notifications;
  const billing = new FakeBilling();
  if (scenario.language === 'ja') billing.displayPrice = '¥1,500';

  return {
    appLifecycle: {
      subscribeToForeground(listener) {
        addEventListener('focus', listener);
        return () => removeEventListener('focus', listener);
      },
    },
    billing,
    clipboard: { copyText: (text) => navigator.clipboard.writeText(text) },
    clock,
    cloudStore: new FakeCloudStore(createCloudDeviceFiles(fileStorage)),
    dialogs: browserDialogs,
    errorLog: consoleErrorLog,
    filePicker: browserFilePicker,
    fileStorage,
    generateId: () => crypto.randomUUID(),
    haptics: { playFeedback: () => undefined },
    links: {
      openUrl: async (url) => location.assign(url),
      // Stands in for switching notifications on in the system settings and returning.
      async openAppSettings() {
        notifications.permission = 'granted';
        dispatchEvent(new Event('focus'));
      },
    },
    locale: scenario.language === 'ja' ? JAPAN_LOCALE : US_LOCALE,
    nativeViews: browserViews,
    networkMonitor: new FakeNetworkMonitor(),
    notifications,
    openSqlConnection: async () => connection,
    photoSource: browserPhotoSource,
    printer: browserPrinter,
    sharing: browserSharing,
  };
}
