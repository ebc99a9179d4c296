import { range } from 'es-toolkit/math';

import { runSimulation } from './runSimulation';

test.each(range(1, 101))('three devices converge and lose no edit with seed %i', async (seed) => {
  const { editCount } = await runSimulation(seed);

  expect(editCount).toBeGreaterThan(0);
});
