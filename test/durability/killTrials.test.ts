import { runKillTrials } from './killTrials';

test.each(['save', 'restore', 'migrate'])(
  'a process killed during %s leaves every acknowledged write and no partial one',
  async (workloadName) => {
    const trials = await runKillTrials(workloadName, 2);

    expect(trials.map((trial) => trial.failure)).toEqual([null, null]);
  },
);
