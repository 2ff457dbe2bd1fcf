import {partsOf} from '../../moves/expressions/terms/parts';
import {
  negative,
  num,
  plus,
  power,
  quotient,
  signedTerms,
  sum,
} from '../../syntax/build';
import type {Expr, Term} from '../../syntax/tree';
import {hasLetters, hasSeveralTerms, termsOf, ungroup} from '../../syntax/walk';
import {fractionExpr} from '../../value';
import {atParts, atTerms, replaced} from '../where';
import {
  areaBoxOf,
  bracketIn,
  isMinus,
  scaled,
  timesOf,
  type AreaBox,
} from './terms';

const dividesByNegative = ({expr}: Term) =>
  expr.kind === 'quotient' && isMinus(expr.bottom);

/** `-(x - 4)` as `-x - 4`. */
export const minusMissesTerms = atTerms(term => {
  const bracket = bracketIn(term);
  if (!bracket || !isMinus(bracket.outside) || dividesByNegative(term))
    return [];
  const {outside, inside} = bracket;
  const firstOnly = inside.map((each, at) =>
    at === 0 ? each : negative(each),
  );
  const oneMissed =
    inside.length > 2
      ? inside.map((each, at) => replaced(inside, at, negative(each)))
      : [];
  return [firstOnly, ...oneMissed].map(terms =>
    timesOf(outside, plus(...terms)),
  );
});

/** `3(x + 4)` as `3x + 4`. */
export const factorMissesTerms = atTerms(term => {
  const {expr} = term;
  const bracket = bracketIn(term);
  if (!bracket || expr.kind !== 'product') return [];
  // Nobody distributes in `(8 + 1) × 4`: that slip is one of order.
  if (expr.style !== 'implicit' && !hasLetters(expr)) return [];
  const {outside, inside} = bracket;
  const reaching = (isReached: (at: number) => boolean, rest = num(1)) =>
    plus(
      ...inside.map((each, at) =>
        timesOf(isReached(at) ? outside : rest, each),
      ),
    );
  const last = inside.length - 1;
  const ways = [reaching(at => at === 0)];
  if (isMinus(outside)) ways.push(reaching(at => at === 0, num(-1)));
  if (last > 1)
    ways.push(
      reaching(at => at !== last),
      reaching(at => at !== 1),
    );
  if (hasLetters(outside))
    ways.push(
      reaching(at => at === 0, fractionExpr(partsOf(outside).coefficient)),
    );
  return [...ways, reaching(at => at === last)];
});

interface Cell {
  row: Expr;
  column: Expr;
}

const cellsOf = ({rows, columns}: AreaBox): Cell[] =>
  rows.flatMap(row => columns.map(column => ({row, column})));

const areaOf = ({outside}: AreaBox, cells: Cell[]) =>
  timesOf(outside, plus(...cells.map(({row, column}) => timesOf(row, column))));

/** `(x + 2)(x + 5)` as `x² + 10`, or with one middle cell left out. */
export const cellsMissed = atParts(node => {
  const box = areaBoxOf(node);
  if (!box) return [];
  const cells = cellsOf(box);
  const middle = cells.slice(1, -1);
  return [middle, ...middle.map(cell => [cell])].map(missed =>
    areaOf(
      box,
      cells.filter(cell => !missed.includes(cell)),
    ),
  );
});

function withCellSignsWrong(box: AreaBox): Expr[] {
  const cells = cellsOf(box);
  const twoMinuses = cells.filter(
    ({row, column}) => isMinus(row) && isMinus(column),
  );
  const anyMinus = cells.filter(
    ({row, column}) => isMinus(row) || isMinus(column),
  );
  const flip = (cell: Cell) => ({...cell, row: negative(cell.row)});
  return [twoMinuses, ...anyMinus.map(cell => [cell])]
    .filter(wrong => wrong.length > 0)
    .map(wrong =>
      areaOf(
        box,
        cells.map(cell => (wrong.includes(cell) ? flip(cell) : cell)),
      ),
    );
}

/** `(x - 2)(x - 4)` as `x² - 6x - 8`. */
export const cellSign = atParts(node => {
  const box = areaBoxOf(node);
  return box ? withCellSignsWrong(box) : [];
});

/** `-3x(x - 4)` as `-3x² - 12x`. */
export const distributedSign = atTerms(term => {
  const bracket = bracketIn(term);
  if (!bracket || !isMinus(bracket.outside)) return [];
  return withCellSignsWrong({
    rows: [bracket.outside],
    columns: bracket.inside,
    outside: num(1),
  });
});

/** `(x - 7)²` as `x² - 49` or `x² + 49`. */
export const raiseEachTerm = atParts(node => {
  if (node.kind !== 'power' || !hasSeveralTerms(node.base)) return [];
  const raise = (base: Expr) => power(base, node.exponent);
  return [
    sum(
      termsOf(ungroup(node.base)).map(({sign, expr}) => ({
        sign,
        expr: raise(expr),
      })),
    ),
    plus(...signedTerms(node.base).map(raise)),
  ];
});

/** `(8x + 12)/4` as `2x + 12`, or `(6 ± √8)/4` as `(3 ± √8)/2`. */
export const divideSomeTerms = atParts(node => {
  if (node.kind !== 'quotient' || !hasSeveralTerms(node.top)) return [];
  const terms = signedTerms(node.top);
  const divided = terms.map(term => quotient(term, node.bottom));
  const sizes = termsOf(ungroup(node.top)).map(
    ({expr}) => partsOf(expr).coefficient,
  );
  const divisor = partsOf(node.bottom).coefficient.abs();
  const inAll = sizes.reduce((shared, size) => shared.gcd(size), divisor);
  return terms.flatMap((term, at) => {
    const ways = [plus(...replaced(terms, at, quotient(term, node.bottom)))];
    if (terms.length > 2) ways.push(plus(...replaced(divided, at, term)));
    const shared = inAll.equals(1) ? divisor.gcd(sizes[at] ?? 1) : inAll;
    if (shared.equals(1) || shared.equals(divisor)) return ways;
    const uncanceled = terms.map(other =>
      other === term ? other : scaled(shared, other),
    );
    return [...ways, quotient(plus(...uncanceled), node.bottom)];
  });
});
