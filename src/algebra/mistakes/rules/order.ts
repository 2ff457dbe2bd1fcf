import {afterMinus, isWholeNumber} from '../../moves/expressions/terms/numbers';
import {
  group,
  num,
  plus,
  power,
  product,
  quotient,
  sum,
} from '../../syntax/build';
import {print} from '../../syntax/print';
import type {Expr, Path, Term} from '../../syntax/tree';
import {
  children,
  hasLetters,
  hasSeveralTerms,
  replaceAt,
  substitute,
  termsOf,
  ungroup,
} from '../../syntax/walk';
import {atParts, atTerms} from '../where';
import {timesOf} from './terms';

interface Operand {
  expr: Expr;
  path: Path;
}

const isInline = (expr: Expr) =>
  expr.kind === 'product' ||
  (expr.kind === 'quotient' &&
    (expr.style === 'obelus' || dividesEvenly(expr.top, expr.bottom)));

/** `12/4` is a division still to do, where `3/4` is one number. */
function dividesEvenly(top: Expr, bottom: Expr): boolean {
  if (!isWholeNumber(top)) return isInline(top);
  return (
    isWholeNumber(bottom) && Number(print(top)) % Number(print(bottom)) === 0
  );
}

/** What is read first or last in a run such as `4 × 5 ÷ 2`. */
function endOf(expr: Expr, end: 'first' | 'last'): Operand {
  const at = end === 'first' ? 0 : children(expr).length - 1;
  const child = isInline(expr) && children(expr)[at];
  if (!child) return {expr, path: []};
  const inner = endOf(child, end);
  return {expr: inner.expr, path: [at, ...inner.path]};
}

/** `3 + 4 × 5` as `(3 + 4) × 5`. */
function joinForward(before: Expr, {sign, expr}: Term): Expr {
  const first = endOf(expr, 'first');
  return replaceAt(
    expr,
    first.path,
    group(
      sum([
        {sign: '+', expr: before},
        {sign, expr: first.expr},
      ]),
    ),
  );
}

/** `4 × 5 + 3` as `4 × (5 + 3)`. */
function joinBackward({sign, expr}: Term, after: Term): Term {
  const last = endOf(expr, 'last');
  return {
    sign,
    expr: replaceAt(
      expr,
      last.path,
      group(sum([{sign: '+', expr: last.expr}, after])),
    ),
  };
}

/** With letters, only `7 - 3(x + 1)` tempts: `7 - 3x` as `4x` is joining unlike terms. */
const tempts = ({expr}: Term) =>
  isInline(expr) && (!hasLetters(expr) || children(expr).some(hasSeveralTerms));

export const addBeforeMultiplying = atParts(node => {
  const [first, ...others] = termsOf(node);
  if (node.kind !== 'sum' || !first || !node.terms.some(tempts)) return [];
  const {terms} = node;
  const once = others.flatMap((right, at) => {
    const left = terms[at] ?? first;
    const around = (joined: Term) =>
      sum([...terms.slice(0, at), joined, ...terms.slice(at + 2)]);
    if (hasLetters(left.expr) || right.sign === '±') return [];
    return [
      ...(tempts(right)
        ? [around({sign: '+', expr: joinForward(sum([left]), right)})]
        : []),
      ...(tempts(left) && !hasLetters(right.expr)
        ? [around(joinBackward(left, right))]
        : []),
    ];
  });
  const isLong = others.length > 1 && !hasLetters(node);
  return isLong ? [others.reduce(joinForward, sum([first])), ...once] : once;
});

/** `24 ÷ 4 × 2` as `24 ÷ 8`, and `24 ÷ 4 ÷ 2` as `24 ÷ 2`. */
export const workFromTheRight = atParts(node => {
  const [first, ...others] = children(node);
  if (first?.kind !== 'quotient' || hasLetters(node)) return [];
  if (node.kind === 'product')
    return [quotient(first.top, timesOf(first.bottom, ...others))];
  const isChain = node.kind === 'quotient' && first.style === 'obelus';
  return isChain
    ? [quotient(first.top, quotient(first.bottom, node.bottom))]
    : [];
});

/** `(8 + 1) × 4` as `8 + 1 × 4`. */
export const ignoreParentheses = atTerms(({sign, expr}) => {
  if (hasLetters(expr) || !(isInline(expr) || expr.kind === 'power')) return [];
  const parts = children(expr);
  return parts.flatMap((part, at) => {
    if (part.kind !== 'group' || !hasSeveralTerms(part)) return [];
    const terms = termsOf(ungroup(part));
    const touching = at === 0 ? terms.length - 1 : 0;
    const [head, ...tail] = terms.map((term, index) =>
      index === touching
        ? {...term, expr: replaceAt(expr, [at], term.expr)}
        : term,
    );
    return head ? [sum([{sign, expr: sum([head])}, ...tail])] : [];
  });
});

/** `5 · 3ⁿ` as `15ⁿ`. */
export const multiplyBeforeRaising = atParts(node => {
  const last = node.kind === 'product' && node.factors.at(-1);
  if (!last || last.kind !== 'power' || hasLetters(last.base)) return [];
  const front = product(node.factors.slice(0, -1), node.style);
  return hasLetters(front)
    ? []
    : [power(timesOf(front, last.base), last.exponent)];
});

/** `3x` at 4 as `34`, and at -4 as `3 - 4`. */
export const joinDigits = atTerms(({sign, expr}, _, {goal}) => {
  if (
    goal.task === 'solve' ||
    expr.kind !== 'product' ||
    expr.style !== 'implicit'
  )
    return [];
  const [front, next, extra] = expr.factors;
  if (front?.kind !== 'number' || !next || extra) return [];
  const path = next.kind === 'power' ? [0] : [];
  const value = ungroup(next.kind === 'power' ? next.base : next);
  if (isWholeNumber(value)) {
    return [
      sum([
        {sign, expr: replaceAt(next, path, num(front.digits + print(value)))},
      ]),
    ];
  }
  const isSubtracted =
    goal.givens.length > 0 && afterMinus(value) && path.length === 0;
  return isSubtracted ? [plus(sum([{sign, expr: front}]), value)] : [];
});

/** `f(4)` as 4 times the rule. */
export const callAsProduct = atParts((node, _, {goal}) => {
  if (node.kind !== 'call') return [];
  return goal.givens.flatMap(({sides: [head, rule]}) => {
    if (
      head?.kind !== 'call' ||
      head.name !== node.name ||
      head.inner.kind !== 'letter' ||
      !rule
    )
      return [];
    const output = substitute(rule, {[head.inner.name]: node.inner});
    return [timesOf(node.inner, rule), timesOf(node.inner, output)];
  });
});
