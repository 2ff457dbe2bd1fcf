import type {Message} from '../../i18n';
import {soleItem} from '../../utils/lists';
import {joined, letter, pair} from '../syntax/build';
import {read} from '../syntax/parse';
import {print} from '../syntax/print';
import {isEquation, isInequality, soleSign} from '../syntax/statements';
import type {Joined, Line, Relation} from '../syntax/tree';
import {
  hasLetters,
  isExpr,
  letters,
  someNode,
  substitute,
} from '../syntax/walk';
import {areEquivalent} from '../value';
import {describeFault, type Fault} from './forms/fault';
import {wording} from './intent';
import type {AnswerKey} from './types';

type Asking = Pick<AnswerKey, 'question' | 'unknown'>;

/** What may have been meant, and the slip that it would be. */
type Guess = [meant: Line, slip: Fault];

function guessesForTwoValues({by, parts}: Joined, answer: Line): Guess[] {
  const [first, second, third] = by === 'list' ? parts : [];
  if (!first || !second || third || !isExpr(first) || !isExpr(second))
    return [];
  const asPoint: Guess = [pair(first, second), 'pointParentheses'];
  if (answer.kind === 'joined') return hasLetters(answer) ? [asPoint] : [];
  const asDecimal = read(`${print(first)}.${print(second)}`);
  return asDecimal.ok && second.kind === 'number'
    ? [asPoint, [asDecimal.line, 'decimalComma']]
    : [asPoint];
}

function guessesForLetter(typed: Line, unknown?: string): Guess[] {
  if (!unknown) return [];
  const used = soleItem(letters(typed));
  if (!used || used === unknown) return [];
  return [[substitute(typed, {[used]: letter(unknown)}), 'otherLetter']];
}

/** `x ≤ 7`, where a story asks for the greatest number that works. */
function guessesForBound(typed: Relation, answer: Line): Guess[] {
  if (isInequality(answer)) return [];
  const sign = soleSign(typed);
  const isBound = sign === '<=' || sign === '>=';
  const hasLetterAlone = typed.sides.some(side => side.kind === 'letter');
  return isBound && hasLetterAlone && letters(typed).length === 1
    ? [[{...typed, signs: ['=']}, 'oneNumber']]
    : [];
}

/** `8` for `x ≥ 8`, and `(2, 5)` or `x > 2, x < 5` for `2 < x < 5`. */
function guessesForBoundaries(typed: Line, answer: Line): Guess[] {
  if (answer.kind !== 'relation' || isEquation(answer)) return [];
  if (typed.kind === 'joined' && typed.by === 'list' && hasLetters(typed))
    return [[{...typed, by: 'and'}, 'commaForAnd']];
  const numbers = typed.kind === 'pair' ? [typed.x, typed.y] : [typed];
  const boundaries = answer.sides.filter(side => !hasLetters(side));
  const areFound =
    !hasLetters(typed) &&
    boundaries.length > 0 &&
    areEquivalent(joined('list', numbers), joined('list', boundaries));
  return areFound ? [[answer, 'boundariesOnly']] : [];
}

/** `18 km/h` or `x = 18 hours`, as `wording` has it. */
const WITH_UNIT =
  /^((?:[a-z]=)?-?[\d./]+)([kcm]?m|[km]g|ml|in|ft|yd|mi|lb|oz|hr|mph|min|sec|day|gal|lbs|hrs|[a-z]{4,})(\^[23]|\/[a-z]+)?$/i;

/** A calculator’s `3.7e-6`. */
const WITH_E = /^(-?[\d.]+)e([-+]\d+)$/i;

const isProduct = ({kind}: Line) => kind === 'product';

/** Both spellings are of a number, which no answer such as `2x + 3` can be. */
function guessesForSpelling(
  typed: Line,
  answer: Line,
  {question, unknown}: Asking,
): Guess[] {
  if (isExpr(answer) ? hasLetters(answer) : !isEquation(answer)) return [];
  if (letters(answer).length > 1 || !someNode(typed, isProduct)) return [];
  const text = wording(typed);
  // Where the problem has an m of its own, `3m` is algebra and not meters.
  const isAlgebra =
    /\dm\b/i.test(text) && (unknown === 'm' || question?.includes('m'));
  const respellings: [string, Fault][] = [
    [isAlgebra ? text : text.replace(WITH_UNIT, '$1'), 'unit'],
    [text.replace(WITH_E, '$1 × 10^($2)'), 'scientificShape'],
  ];
  return respellings.flatMap(([meant, slip]): Guess[] => {
    const reading = meant === text ? undefined : read(meant);
    return reading?.ok ? [[reading.line, slip]] : [];
  });
}

function guessesFor(typed: Line, answer: Line, asking: Asking): Guess[] {
  const {unknown} = asking;
  switch (typed.kind) {
    case 'percent':
      return [[typed.inner, 'percentSign']];
    case 'phrase':
      return typed.phrase === 'infinitely-many'
        ? [[{...typed, phrase: 'all-real-numbers'}, 'whichNumbers']]
        : [];
    case 'pair':
      return answer.kind === 'pair'
        ? []
        : [[joined('list', [typed.x, typed.y]), 'listParentheses']];
    case 'relation':
      return [
        ...guessesForLetter(typed, unknown),
        ...guessesForSpelling(typed, answer, asking),
        ...guessesForBound(typed, answer),
      ];
    case 'joined':
      return [
        ...guessesForLetter(typed, unknown),
        ...guessesForTwoValues(typed, answer),
      ];
    default:
      if (!hasLetters(typed)) return [];
      return guessesForSpelling(typed, answer, asking).concat(
        guessesForLetter(typed, unknown),
      );
  }
}

/** A right idea in the wrong words, which should cost nothing. */
export function nearMissFix(
  typed: Line,
  answer: Line,
  asking: Asking,
): Message | undefined {
  const {unknown} = asking;
  const isRight = ([meant]: Guess) => areEquivalent(meant, answer, unknown);
  const guess =
    guessesFor(typed, answer, asking).find(isRight) ??
    guessesForBoundaries(typed, answer).find(isRight);
  return (
    guess && describeFault(guess[1], unknown ? {letter: unknown} : undefined)
  );
}
