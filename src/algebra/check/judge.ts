import isEqual from 'fast-deep-equal';
import memoizeOne from 'memoize-one';
import type {Message} from '../../i18n';
import {parse, read} from '../syntax/parse';
import type {Line, RelationSign} from '../syntax/tree';
import {unlessUnreadable, Unreadable} from '../syntax/unreadable';
import {letters, mapChildren} from '../syntax/walk';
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
  if (key.unknown || answer.kind !== 'relation') return key.unknown;
  const subject = FORMS_WITH_SUBJECT.includes(key.form)
    ? subjectOf(answer)
    : undefined;
  return subject?.kind === 'letter' ? subject.name : undefined;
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

/** Compares two lines without whatever this key does not ask about. */
function agreeAsAsked(
  key: AnswerKey,
  answer: Line,
  typed: Line,
  unknown?: string,
): boolean {
  const places = placesOf(key.form);
  const asAsked = (line: Line) => {
    const rounded = places === undefined ? line : roundLine(line, places);
    return key.anyEndpoints ? withOpenEnds(rounded) : rounded;
  };
  return compareLines(asAsked(answer), asAsked(typed), unknown);
}

/** What is left to fix in a line of the right value. */
function fixForForm(
  key: AnswerKey,
  answer: Line,
  typed: Line,
  unknown?: string,
) {
  if (isEcho(key, answer, typed)) return describeFault('echo');
  const lacksWords =
    answer.kind === 'phrase' && typed.kind !== 'phrase' && key.form !== 'any';
  const fix = lacksWords
    ? describeFault('conclude')
    : formFix(typed, key.form, unknown);
  return fix && !isExactAnswer(key, typed) ? fix : undefined;
}

/** `excuse` may find a right idea in a line of the wrong value. */
function verdictOn(
  key: AnswerKey,
  answer: Line,
  line: Line,
  excuse?: typeof nearMissFix,
): Verdict {
  const typed = asMeant(line, answer, key);
  const unknown = unknownOf(key, answer);
  if (agreeAsAsked(key, answer, typed, unknown)) {
    const fix = fixForForm(key, answer, typed, unknown);
    return fix ? {kind: 'wrong-form', fix} : {kind: 'correct'};
  }
  const fix = excuse?.(typed, answer, {
    question: key.question,
    unknown: key.isRule ? letters(answer)[0] : unknown,
  });
  if (fix) return {kind: 'wrong-form', fix};
  const other = key.alsoRight?.[0];
  if (!other) return {kind: 'wrong'};
  const alsoRight = key.alsoRight?.slice(1);
  return verdictOn({...key, alsoRight}, parse(other), line, excuse);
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

function verdictOnText(key: AnswerKey, text: string): Verdict {
  const answer = parseAnswer(key.answer);
  const reading = read(text, readOptionsFor(key, answer));
  if (!reading.ok) return unreadable(reading.fix);
  if (text.includes('▢')) throw new Unreadable('blank');
  const verdict = verdictOn(key, answer, reading.line, nearMissFix);
  if (verdict.kind === 'wrong' && isInWords(text, reading.line, answer))
    throw new Unreadable('words');
  return verdict;
}

/** Holds what was typed against a key: first its value, exactly, and then its form. */
export function judge(key: AnswerKey, typed: string): Verdict {
  return unlessUnreadable(() => verdictOnText(key, typed), unreadable);
}
