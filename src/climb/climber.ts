import {MAX_NAME_LENGTH} from '../config/climb';
import type {Climb} from './types';

export type NameFault = 'empty' | 'too-long';

export function nameFault(text: string): NameFault | undefined {
  const codePoints = Array.from(text.trim()).length;
  if (codePoints === 0) {
    return 'empty';
  }
  return codePoints > MAX_NAME_LENGTH ? 'too-long' : undefined;
}

export function newClimb(id: string, name: string): Climb {
  return {
    climber: {id, name: name.trim(), hasSeenTip: false},
    standing: {altitudeM: 0, camps: []},
    skills: {},
    guide: {turn: 0, reviewsBeforeOffer: 0},
    streak: {recent: []},
    scores: {},
    problems: {},
    parkedTests: [],
    windowDates: [],
    habits: {
      hintFreeRun: 0,
      corrections: 0,
      drawings: 0,
      windows: 0,
      bestWindow: 0,
    },
    patches: {},
    misses: [],
  };
}
