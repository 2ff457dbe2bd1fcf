import {afterMinus} from '../../moves/expressions/terms/numbers';
import {
  abs,
  negative,
  oppositeTerm,
  plus,
  signedTerms,
} from '../../syntax/build';
import type {Expr, Line, Term} from '../../syntax/tree';
import {
  children,
  hasLetters,
  hasSeveralTerms,
  isExpr,
  letters,
  someNode,
  termsOf,
  ungroup,
} from '../../syntax/walk';
import type {FaultyRule} from '../types';
import {atParts, atTerms} from '../where';
import {isMinus, signed} from './terms';

const flipped = (term: Term) => [signed(oppositeTerm(term))];

const isNegated = (expr: Expr) => afterMinus(ungroup(expr)) !== undefined;

const isMultiplied = ({kind}: Expr) =>
  kind === 'product' || kind === 'quotient';

function operandsOf(expr: Expr): Expr[] {
  const inner = ungroup(expr);
  return isMultiplied(inner) ? children(inner).flatMap(operandsOf) : [inner];
}

/** `6 - (-7)` as `6 - 7`. */
export const subtractNegative = atTerms(term =>
  term.sign === '-' && isNegated(term.expr) ? flipped(term) : [],
);

/** `(-3)(-4)` as `-12`. */
export const productSign = atTerms((term, {terms, line}, {start, goal}) => {
  const {sign, expr} = term;
  if (!isMultiplied(expr)) return [];
  const operands = operandsOf(expr);
  if (operands.some(hasSeveralTerms)) return [];
  // In `-4 × 6` the minus is a factor's. In `-4x`, or a result of `-2/3`, nothing is multiplied.
  const numbers = operands.filter(operand => !hasLetters(operand));
  const isSetWork = line === start && goal.task !== 'solve';
  const leadsWithMinus =
    isSetWork && sign === '-' && terms.length === 1 && numbers.length > 1;
  return leadsWithMinus || operands.some(isNegated) ? flipped(term) : [];
});

/** `-4²` as `16`. */
export const minusIntoBase = atTerms((term, {line}, {start}) => {
  // The `x² - 3²` of a pattern is the solver's own writing.
  if (line !== start && hasLetters(line)) return [];
  const {sign, expr} = term;
  const isRaised = expr.kind === 'power' && !hasLetters(expr.base);
  return sign === '-' && isRaised ? flipped(term) : [];
});

/** `(-3)²` as `-9`. */
export const minusOutOfBase = atParts(node =>
  node.kind === 'power' && isMinus(node.base) ? [negative(node)] : [],
);

/** `|5|` as `-5`, `|-5|` as `-5`, or `|2 - 7|` as `2 + 7`. */
export const barsMisread = atParts(node => {
  if (node.kind !== 'abs' || hasLetters(node)) return [];
  return [
    negative(node.inner),
    node.inner,
    plus(...signedTerms(node.inner).map(abs)),
  ];
});

export const minusDropped = atTerms(term =>
  term.sign === '-' ? flipped(term) : [],
);

/** `-7 + 2` as `-9`. */
export const minusSpread = atTerms((term, {terms, index}) => {
  const kind = letters(term.expr).join();
  const followsMinus = terms
    .slice(0, index)
    .some(
      before => isMinus(signed(before)) && letters(before.expr).join() === kind,
    );
  return term.sign === '+' && followsMinus ? flipped(term) : [];
});

const hasMinus = (line: Line) =>
  someNode(
    line,
    node => isExpr(node) && termsOf(node).some(({sign}) => sign === '-'),
  );

/** `-3 + 8` as `-5`. */
export const resultNegated: FaultyRule = ({start, answer}) =>
  isExpr(answer) && hasMinus(start) ? [negative(answer)] : [];
