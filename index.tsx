import { registerRootComponent } from 'expo';

import { App } from './src/App';
import { createNativeDependencies } from './src/platform/native/createNativeDependencies';

const dependencies = createNativeDependencies();

registerRootComponent(() => <App dependencies={dependencies} />);
