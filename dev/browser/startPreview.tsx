import { registerRootComponent } from 'expo';

import { App } from '../../src/App';
import { createBrowserDependencies } from './createBrowserDependencies';
import { prepareCloud } from './prepareCloud';
import { prepareShop } from './prepareShop';
import { readScenario } from './scenario';
import { injectFailures } from './scenarioFailures';
import { applyAccessibilitySettings } from './standIns/accessibilitySettings';
import { applyPageStyle } from './standIns/pageStyle';

export async function startPreview(): Promise<void> {
  const scenario = readScenario();
  await applyPageStyle(scenario);
  applyAccessibilitySettings(scenario);
  const dependencies = await createBrowserDependencies(scenario);
  const context = await prepareShop(dependencies, scenario);
  await prepareCloud(context, scenario);

  const appDependencies = injectFailures(dependencies, scenario);
  registerRootComponent(() => <App dependencies={appDependencies} />);
}
