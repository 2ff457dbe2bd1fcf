import {without} from '../../utils/lists';
import {equation, letter} from '../syntax/build';
import {parse} from '../syntax/parse';
import {print} from '../syntax/print';
import type {ReadOptions} from '../syntax/spelling';
import {equalSides} from '../syntax/statements';
import type {Expr, Line, Notation, Relation} from '../syntax/tree';
import {
  hasLetters,
  isExpr,
  letters,
  mapChildren,
  someNode,
} from '../syntax/walk';
import {areEquivalent} from '../value';
import {asListed} from './listing';
import {withoutArithmetic} from './shownWork';
import type {AnswerKey} from './types';

const FUNCTION_NAMES = ['f', 'g', 'h'];
const NAMES_IN_EITHER_CASE = FUNCTION_NAMES.flatMap(name => [
  name,
  name.toUpperCase(),
]);

function functionNamesBeside(known: readonly string[]): string[] {
  if (!known.some(name => NAMES_IN_EITHER_CASE.includes(name)))
    return FUNCTION_NAMES;
  return without(FUNCTION_NAMES, ...known.map(name => name.toLowerCase()));
}

function valuesIn(answer: Line, written: Notation): ReadOptions['values'] {
  if (answer.kind === 'pair') return undefined;
  return answer.kind === 'joined' || written.includes('±') ? 'several' : 'one';
}

/** How to read what is typed for a key, given its answer as a line. */
export function readOptionsFor(key: AnswerKey, answer: Line): ReadOptions {
  const known = letters(answer);
  if (key.unknown) known.push(key.unknown);
  return {
    letters: known,
    functions: functionNamesBeside(known),
    values: valuesIn(answer, key.answer),
  };
}

/** What stands alone on the left of an equation: the `y` of `y = 2x`. */
export function subjectOf(line: Line): Expr | undefined {
  const left = equalSides(line)?.[0];
  return left?.kind === 'letter' || left?.kind === 'call' ? left : undefined;
}

/** The same writing, whatever its parentheses and times signs. */
export const wording = (line: Line) => print(line).replace(/[ *×()]/g, '');

/** `f⁻¹(x)`, as `wording` has it. */
const INVERSE_NAME = /^[fgh]\^-1[a-z]$/;

/** `y`, `a_n` or `A(x)`, as `wording` has it. */
const RULE_NAME = /^[a-z]_?[a-z]?$/i;

type Asking = Pick<AnswerKey, 'question' | 'isRule' | 'unknown'>;

const isCall = (node: Line) => node.kind === 'call';

/** Whether a left side only gives a name to the answer on the right. */
function isNameFor(answer: Line, left: Expr, asking: Asking): boolean {
  const isOutputs = !hasLetters(left) && someNode(left, isCall);
  if (isCall(left) || isOutputs) return true;
  if (left.kind !== 'letter' && INVERSE_NAME.test(wording(left))) return true;
  if (!isExpr(answer)) return false;
  const name = wording(left);
  if (asking.isRule)
    return RULE_NAME.test(name) && !letters(answer).includes(name.charAt(0));
  return (
    asking.question !== undefined && name === wording(parse(asking.question))
  );
}

/** `7 + (-5) = 2` shows sound work on the way to its last side. */
function showsWorkFor(answer: Line, typed: Relation): boolean {
  if (!isExpr(answer)) return false;
  const known = letters(answer);
  return (
    letters(typed).every(name => known.includes(name)) &&
    typed.sides.slice(0, -1).every(side => areEquivalent(side, answer))
  );
}

/** `x_1` and `x_2` are solutions for `x`, and the `f(x)` of a range is `y`. */
function withPlainName(typed: Line, name: string): Line {
  if (!isExpr(typed))
    return mapChildren(typed, part => withPlainName(part, name));
  const isNumbered =
    typed.kind === 'letter' && typed.name.startsWith(`${name}_`);
  const isOutput = name === 'y' && isCall(typed) && hasLetters(typed);
  return isNumbered || isOutput ? letter(name) : typed;
}

const isLongName = (node: Line) =>
  node.kind === 'letter' ? node.name.length > 1 : isCall(node);

function statementAsMeant(typed: Line, answer: Line, {unknown}: Asking): Line {
  const name = someNode(typed, isLongName) && (unknown ?? letters(answer)[0]);
  return asListed(name ? withPlainName(typed, name) : typed, answer);
}

/** The answer that was meant, without any name or work that stands before it. */
export function asMeant(line: Line, answer: Line, asking: Asking): Line {
  const typed = withoutArithmetic(line);
  if (typed.kind !== 'relation' && typed.kind !== 'joined') return typed;
  if (typed.kind === 'joined' || typed.signs.some(sign => sign !== '='))
    return statementAsMeant(typed, answer, asking);
  const [left] = typed.sides;
  const value = typed.sides.at(-1);
  if (!left || !value) return typed;
  const isNamed = typed.sides.length === 2 && isNameFor(answer, left, asking);
  if (!isNamed && !showsWorkFor(answer, typed)) return typed;
  const subject = subjectOf(answer);
  return subject ? equation(subject, value) : value;
}
