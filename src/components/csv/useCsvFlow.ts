import { useState } from 'react';

import type { CsvAnswers, Preparation } from '../../services/csv/preparation';
import type { ProgressOptions } from '../../services/csv/progress';
import { useLongTask, type LongTask } from './useLongTask';

/** A refusal, or a question that must be answered before a file can be read. */
export interface CsvInterruption {
  preparation: Exclude<Preparation<never>, { kind: 'ready' }>;
  answers: CsvAnswers;
  retry: (answers: CsvAnswers) => void;
}

type Prepare<Plan> = (answers: CsvAnswers, options: ProgressOptions) => Promise<Preparation<Plan>>;

export interface CsvFlow<Step> extends LongTask {
  step: Step;
  interruption: CsvInterruption | null;
  /** `null` on the first step. */
  goBack: (() => void) | null;
  pushStep: (step: Step) => void;
  replaceStep: (step: Step) => void;
  /** Shows `step` with no way back, after something has been written. */
  finishWith: (step: Step) => void;
  /** Runs `prepare`, asks its questions until it has a plan, and then shows the step for the plan. */
  prepareStep: <Plan>(
    prepare: Prepare<Plan>,
    toStep: (plan: Plan, answers: CsvAnswers) => Step,
    answers?: CsvAnswers,
  ) => void;
}

/** The sequence of steps that restore and import share. */
export function useCsvFlow<Step>(firstStep: Step): CsvFlow<Step> {
  const task = useLongTask();
  const [steps, setSteps] = useState([firstStep]);
  const [interruption, setInterruption] = useState<CsvInterruption | null>(null);
  const pushStep = (step: Step): void => setSteps((current) => [...current, step]);

  const prepareStep: CsvFlow<Step>['prepareStep'] = (prepare, toStep, answers = {}) =>
    task.runTask(async (options) => {
      const preparation = await prepare(answers, options);
      if (preparation.kind === 'ready') {
        setInterruption(null);
        pushStep(toStep(preparation.plan, answers));
      } else {
        setInterruption({
          preparation,
          answers,
          retry: (next) => prepareStep(prepare, toStep, next),
        });
      }
    });

  function goBack(): void {
    if (interruption) setInterruption(null);
    else setSteps(steps.slice(0, -1));
  }

  return {
    ...task,
    step: steps.at(-1) ?? firstStep,
    interruption,
    goBack: interruption || steps.length > 1 ? goBack : null,
    pushStep,
    replaceStep: (step) => setSteps([...steps.slice(0, -1), step]),
    finishWith: (step) => setSteps([step]),
    prepareStep,
  };
}
