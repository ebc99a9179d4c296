/** The app on a device without a store product or an iCloud container: those two are fakes. */
import { registerRootComponent } from 'expo';

import { App } from '../../src/App';
import { createNativeDependencies } from '../../src/platform/native/createNativeDependencies';
import { FakeBilling } from '../../test/fakes/fakeBilling';
import { FakeCloudStore } from '../../test/fakes/fakeCloudStore';
import { createCloudDeviceFiles } from '../cloudDeviceFiles';

const nativeDependencies = createNativeDependencies();
const dependencies = {
  ...nativeDependencies,
  billing: new FakeBilling(),
  cloudStore: new FakeCloudStore(createCloudDeviceFiles(nativeDependencies.fileStorage)),
};

registerRootComponent(() => <App dependencies={dependencies} />);
