import isEqual from 'fast-deep-equal';
import memoizeOne from 'memoize-one';
import type {Message} from '../../i18n';
import {parse, read} from '../syntax/parse';
import type {Line, RelationSign} from '../syntax/tree';
import {unlessUnreadable, Unreadable} from '../syntax/unreadable';
import {hasBlank, letters, mapChildren} from '../syntax/walk';
import {compareLines} from '../value/solutions/equivalence';
import {formFault, formFix, placesOf} from './forms';
import {describeFault, type Fault} from './forms/fault';
import {readOptionsFor, subjectOf, asMeant, wording} from './intent';
import {nearMissFix} from './nearMiss';
import {roundLine} from './rounding';
import type {AnswerKey, Form, Verdict} from './types';
import {isInWords} from './words';

const FORMS_WITH_SUBJECT: Form[] = ['solved-for', 'slope-intercept', 'vertex'];

/** Rounded answers come before radicals are taught, so these pass there. */
const UNTIDY_RADICALS: Fault[] = [
  'squareUnderRoot',
  'fractionUnderRoot',
  'rootInBottom',
];

const STRICT: Partial<Record<RelationSign, RelationSign>> = {
  '<=': '<',
  '>=': '>',
};

// One key is often held against many lines in a row.
const parseAnswer = memoizeOne(parse);

const unreadable = (fix: Message): Verdict => ({kind: 'unreadable', fix});

function withOpenEnds(line: Line): Line {
  if (line.kind === 'joined') return mapChildren(line, withOpenEnds);
  if (line.kind !== 'relation') return line;
  return {...line, signs: line.signs.map(sign => STRICT[sign] ?? sign)};
}

function unknownOf(key: AnswerKey, answer: Line): string | undefined {
  const subject = FORMS_WITH_SUBJECT.includes(key.form)
    ? subjectOf(answer)
    : undefined;
  return key.unknown ?? (subject?.kind === 'letter' ? subject.name : undefined);
}

/** A prime polynomial is its own answer, so there the question does score. */
function isEcho({question}: AnswerKey, answer: Line, typed: Line): boolean {
  if (!question || isEqual(typed, answer)) return false;
  const asked = wording(parse(question));
  return wording(typed) === asked && wording(answer) !== asked;
}

function looksExact(typed: Line, unknown?: string): boolean {
  const fault = formFault(typed, 'simplified', unknown);
  return !fault || UNTIDY_RADICALS.includes(fault);
}

function isExactAnswer({exact, unknown}: AnswerKey, typed: Line): boolean {
  if (!exact || !looksExact(typed, unknown)) return false;
  return compareLines(parse(exact), typed, unknown);
}

/** A line with whatever this key does not ask about taken away. */
function asCompared(line: Line, {form, anyEndpoints}: AnswerKey): Line {
  const places = placesOf(form);
  const rounded = places === undefined ? line : roundLine(line, places);
  return anyEndpoints ? withOpenEnds(rounded) : rounded;
}

function verdictOn(key: AnswerKey, answer: Line, line: Line): Verdict {
  const typed = asMeant(line, answer, key);
  const unknown = unknownOf(key, answer);
  if (compareLines(asCompared(answer, key), asCompared(typed, key), unknown)) {
    if (isEcho(key, answer, typed))
      return {kind: 'wrong-form', fix: describeFault('echo')};
    const lacksWords =
      answer.kind === 'phrase' && typed.kind !== 'phrase' && key.form !== 'any';
    const fix = lacksWords
      ? describeFault('conclude')
      : formFix(typed, key.form, unknown);
    return !fix || isExactAnswer(key, typed)
      ? {kind: 'correct'}
      : {kind: 'wrong-form', fix};
  }
  if (hasBlank(typed)) throw new Unreadable('blank');
  if (isInWords(typed, answer)) throw new Unreadable('words');
  const letterAsked = key.isRule ? letters(answer)[0] : unknown;
  const fix = nearMissFix(typed, answer, letterAsked);
  if (fix) return {kind: 'wrong-form', fix};
  const other = key.alsoRight?.[0];
  if (!other) return {kind: 'wrong'};
  const alsoRight = key.alsoRight?.slice(1);
  return verdictOn({...key, alsoRight}, parse(other), line);
}

/** Whether `judge` would call a line correct. Its form rules most lines out quickly. */
export function isCorrectLine(key: AnswerKey, line: Line): boolean {
  const answer = parseAnswer(key.answer);
  const typed = asMeant(line, answer, key);
  const hasFormToPass = () =>
    !formFault(typed, key.form, unknownOf(key, answer)) ||
    (key.exact !== undefined && looksExact(typed, key.unknown));
  return unlessUnreadable(
    () => hasFormToPass() && verdictOn(key, answer, line).kind === 'correct',
    () => false,
  );
}

/** Holds what was typed against a key: first its value, exactly, and then its form. */
export function judge(key: AnswerKey, typed: string): Verdict {
  const answer = parseAnswer(key.answer);
  const reading = read(typed, readOptionsFor(answer, key.unknown));
  if (!reading.ok) return unreadable(reading.fix);
  return unlessUnreadable(
    () => verdictOn(key, answer, reading.line),
    unreadable,
  );
}
