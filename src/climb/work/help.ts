import type {Notation} from '../../algebra/syntax/tree';
import {placeOf} from './place';
import type {Work, WorkStep} from './types';

export const HINT_LEVELS = 3;

export interface Help {
  radio: boolean;
  why: boolean;
  ownLines: boolean;
  undo: boolean;
  showMeHow: boolean;
  skip: boolean;
}

/** Whether a wrong typed answer can be corrected, and own lines written. */
export function isForgiving({mode}: Work): boolean {
  return mode === 'practice' || mode === 'homework';
}

/** Which kinds of help the climber can call on right now. */
export function helpFor(work: Work): Help {
  const {mode, steps, grade, hintsUsed} = work;
  const isOpen = work.status === 'open';
  const isTest = mode === 'test';
  const hasTried = grade !== undefined || hintsUsed >= HINT_LEVELS;
  return {
    radio: isOpen && !isTest,
    why: !isTest,
    ownLines: isOpen && isForgiving(work) && placeOf(work).kind === 'line',
    undo: isOpen && steps.length > 0,
    showMeHow: isOpen && hasTried && !isTest && mode !== 'homework',
    skip: isOpen && isTest,
  };
}

/** A step's line as it may be seen: the veil lifts once the problem is over. */
export function shownLine(work: Work, step: WorkStep): Notation {
  return work.status === 'open' ? (step.veiled ?? step.line) : step.line;
}
