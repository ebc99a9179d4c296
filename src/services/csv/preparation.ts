/**
 * The protocol that restore and import share. A `prepare` function writes nothing, and returns a
 * plan, a refusal or a question. The caller adds the answer and calls it again.
 */
import type { CalendarDate } from '../../domain/entities';
import { CsvError, type CsvProblem } from './csvProblem';
import type { DateOrder } from './parseDate';

export const TEXT_ENCODINGS = ['utf-8', 'shift_jis', 'windows-1252', 'utf-16'] as const;

export type TextEncoding = (typeof TEXT_ENCODINGS)[number];

export interface CsvAnswers {
  /** By file name, because a spreadsheet may have re-saved only one file. The default is UTF-8. */
  encodings?: Record<string, TextEncoding>;
  dateOrder?: DateOrder;
}

/** `problem` states why the question is asked. */
export type CsvQuestion =
  | { kind: 'encoding'; problem: CsvProblem }
  | {
      kind: 'dateOrder';
      problem: CsvProblem;
      /** What `problem.value` means under each order that the file allows. */
      choices: { dateOrder: DateOrder; date: CalendarDate }[];
    };

export type Preparation<Plan> =
  { kind: 'ready'; plan: Plan } | { kind: 'refused'; problem: CsvProblem } | CsvQuestion;

export class UnansweredQuestionError extends Error {
  constructor(readonly question: CsvQuestion) {
    super(`reading ${question.problem.fileName} requires an answer of kind ${question.kind}`);
    this.name = 'UnansweredQuestionError';
  }
}

/** Converts a refusal or a question to a result. Rethrows any other error. */
export function toPreparationResult(error: unknown): Preparation<never> {
  if (error instanceof CsvError) return { kind: 'refused', problem: error.problem };
  if (error instanceof UnansweredQuestionError) return error.question;
  throw error;
}
