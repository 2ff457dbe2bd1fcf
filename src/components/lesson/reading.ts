import type {Tier} from '../../course/problem';
import type {Spotlight} from './types';

/** How far the climber has read a lesson. */
export interface Reading {
  tier: Tier;
  stepsShown: number;
  /** The steps whose Why? note is open, by index. */
  openNotes: number[];
  spotlight?: Spotlight;
}

export type ReadingAction =
  | {type: 'next'}
  | {type: 'previous'}
  | {type: 'why'; step: number}
  | {type: 'tier'; tier: Tier};

export const FIRST_READING: Reading = {
  tier: 'easy',
  stepsShown: 0,
  openNotes: [],
};

export const BLOCK_IDS = {
  example: 'example',
  step: (index: number) => `step-${index}`,
  note: (index: number) => `note-${index}`,
  end: (stepsShown: number) => `end-${stepsShown}`,
};

function toggleNote(reading: Reading, step: number): Reading {
  const {openNotes} = reading;
  if (openNotes.includes(step)) {
    return {
      ...reading,
      openNotes: openNotes.filter(open => open !== step),
      spotlight: undefined,
    };
  }
  const spotlight = {first: BLOCK_IDS.step(step), last: BLOCK_IDS.note(step)};
  return {...reading, openNotes: [...openNotes, step], spotlight};
}

export function readOn(reading: Reading, action: ReadingAction): Reading {
  const {stepsShown} = reading;
  switch (action.type) {
    case 'next': {
      const spotlight = {
        first: BLOCK_IDS.step(stepsShown),
        last: BLOCK_IDS.end(stepsShown + 1),
      };
      return {...reading, stepsShown: stepsShown + 1, spotlight};
    }
    case 'previous':
      return {
        ...reading,
        stepsShown: Math.max(0, stepsShown - 1),
        spotlight: undefined,
      };
    case 'why':
      return toggleNote(reading, action.step);
    case 'tier': {
      const spotlight = {first: BLOCK_IDS.example, last: BLOCK_IDS.end(0)};
      return {...FIRST_READING, tier: action.tier, spotlight};
    }
  }
}
