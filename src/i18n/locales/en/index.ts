import answers from './answers.json';
import certificate from './certificate.json';
import climbers from './climbers.json';
import common from './common.json';
import drawing from './drawing.json';
import expressionMoves from './expressionMoves.json';
import factoringMoves from './factoringMoves.json';
import figures from './figures.json';
import home from './home.json';
import homework from './homework.json';
import keypad from './keypad.json';
import lesson from './lesson.json';
import logbook from './logbook.json';
import mistakeNames from './mistakeNames.json';
import mistakes from './mistakes.json';
import patches from './patches.json';
import practice from './practice.json';
import radio from './radio.json';
import results from './results.json';
import route from './route.json';
import scratchpad from './scratchpad.json';
import settings from './settings.json';
import solvingMoves from './solvingMoves.json';
import speech from './speech.json';
import storage from './storage.json';
import tutor from './tutor.json';
import unlock from './unlock.json';

export const en = {
  answers,
  certificate,
  climbers,
  common,
  drawing,
  expressionMoves,
  factoringMoves,
  figures,
  home,
  homework,
  keypad,
  lesson,
  logbook,
  mistakeNames,
  mistakes,
  patches,
  practice,
  radio,
  results,
  route,
  scratchpad,
  settings,
  solvingMoves,
  speech,
  storage,
  tutor,
  unlock,
};
