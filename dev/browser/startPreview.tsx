import { registerRootComponent } from 'expo';

import { App } from '../../src/App';
import { createBrowserDependencies } from './createBrowserDependencies';
import { prepareCloud } from './prepareCloud';
import { prepareShop } from './prepareShop';
import { readScenario } from './scenario';
import { withFailures } from './scenarioFailures';
import { applyPageStyle } from './standIns/pageStyle';

export async function startPreview(): Promise<void> {
  const scenario = readScenario();
  await applyPageStyle(scenario);
  const dependencies = await createBrowserDependencies(scenario);
  const context = await prepareShop(dependencies, scenario);
  await prepareCloud(context, scenario);

  const appDependencies = withFailures(dependencies, scenario);
  registerRootComponent(() => <App dependencies={appDependencies} />);
}
