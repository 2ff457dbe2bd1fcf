import type Fraction from 'fraction.js';
import {
  asTrinomial,
  findPair,
  type Trinomial,
} from '../../moves/factoring/trinomial';
import type {Line} from '../../syntax/tree';
import {isExpr} from '../../syntax/walk';
import {
  divideExactly,
  factorize,
  polynomialOf,
  splitCommonFactor,
  termsExpr,
  type Monomial,
  type Polynomial,
} from '../../value';
import {idOf} from '../../value/polynomial';
import {isInteger, isOne, ONE} from '../../value/rational';
import type {FaultyRule} from '../types';
import {replaced, whenTyped} from '../where';
import {timesOf} from './terms';

function sumIn(line: Line): Polynomial | undefined {
  const terms = isExpr(line) ? polynomialOf(line) : undefined;
  return terms && terms.length > 1 ? terms : undefined;
}

/** Holds the polynomial that was set against what the climber's factors multiply out to. */
function whenFactors(
  fits: (asked: Polynomial, typed: Polynomial) => boolean,
): FaultyRule {
  return whenTyped(({goal, start, typed}) => {
    const asked = goal.task === 'factor' && sumIn(start);
    const given = asked && sumIn(typed);
    return !!given && fits(asked, given);
  });
}

/** The slip gives what is left in the bracket, once the common factor is out. */
function inBracket(
  slip: (rest: Polynomial, asked: Polynomial) => Polynomial[],
): FaultyRule {
  return ({goal, start}) => {
    const asked = goal.task === 'factor' && sumIn(start);
    if (!asked) return [];
    const {common, rest} = splitCommonFactor(asked);
    return slip(rest, asked).map(terms =>
      timesOf(termsExpr([common]), termsExpr(terms)),
    );
  };
}

type Coefficients = [a: Fraction, b: Fraction, c: Fraction];

function inTrinomial(
  slip: (right: Coefficients, trinomial: Trinomial) => Coefficients[],
): FaultyRule {
  return inBracket(rest => {
    const trinomial = rest.length === 3 && asTrinomial([...rest]);
    if (!trinomial) return [];
    const {first, middle, last} = trinomial;
    return slip(
      [first.coefficient, middle.coefficient, last.coefficient],
      trinomial,
    ).map(([a, b, c]) =>
      [
        {...first, coefficient: a},
        {...middle, coefficient: b},
        {...last, coefficient: c},
      ].filter(term => term.coefficient.n !== 0n),
    );
  });
}

const unsigned = (terms: Polynomial) =>
  idOf(terms.map(term => ({...term, coefficient: term.coefficient.abs()})));

/** A slip in signs keeps the sizes at both ends, and that is quicker to see than factors. */
function haveSameEnds(a: Polynomial, b: Polynomial): boolean {
  const endsOf = (terms: Polynomial) =>
    unsigned([...terms.slice(0, 1), ...terms.slice(-1)]);
  return endsOf(a) === endsOf(b);
}

/** The factors with their signs left out, and how many of them are sums. */
function outlineOf(polynomial: Polynomial) {
  const {coefficient, factors} = factorize(polynomial);
  const all = factors.flatMap(({factor, count}) =>
    Array.from({length: count}, () => factor),
  );
  return {
    id: [coefficient.abs().toFraction(), ...all.map(unsigned).sort()].join(';'),
    sums: all.filter(factor => factor.length > 1).length,
  };
}

/** `x² - x - 6` as `(x + 3)(x - 2)`. */
export const misplaceSigns = whenFactors((asked, typed) => {
  if (!haveSameEnds(asked, typed)) return false;
  const right = outlineOf(asked);
  return right.sums > 1 && right.id === outlineOf(typed).id;
});

/** `-6x² - 30x` as `-6x(x - 5)`. */
export const loseSignInBracket = whenFactors(
  (asked, typed) => unsigned(asked) === unsigned(typed),
);

/** `3x² - 12` as `(x - 2)(x + 2)`. */
export const loseFactor = whenFactors((asked, typed) => {
  const [lost, more] = divideExactly(asked, typed) ?? [];
  if (!lost || !isInteger(lost.coefficient)) return false;
  return !!more || lost.powers.length > 0 || lost.coefficient.n > 1n;
});

/** `x² - 49` as `(x - 7)²`, and `x² + 9` as `(x + 3)²`. */
export const rootEachSquare = whenFactors(
  (asked, typed) =>
    haveSameEnds(asked, typed) &&
    factorize(typed).factors.some(({factor, count}) => {
      if (count < 2 || factor.length !== 2) return false;
      const squares = factor.flatMap(
        term =>
          polynomialOf(timesOf(termsExpr([term]), termsExpr([term]))) ?? [],
      );
      const difference = squares.map((term, at) =>
        at > 0 ? {...term, coefficient: term.coefficient.neg()} : term,
      );
      return [squares, difference].some(divisor =>
        divideExactly(asked, divisor),
      );
    }),
);

/** `x² - 36` as `(x - 18)(x + 18)`. */
export const halveSquares: FaultyRule = ({goal, start}) => {
  const asked = goal.task === 'factor' && sumIn(start);
  if (!asked || asked.length !== 2 || !asTrinomial([...asked])) return [];
  const halved = (term: Monomial) => {
    const size = term.coefficient.abs();
    return isOne(size)
      ? term
      : {...term, coefficient: term.coefficient.mul(size).div(4)};
  };
  const singly = asked.map((term, at) => replaced(asked, at, halved(term)));
  return [asked.map(halved), ...singly].map(terms => termsExpr(terms));
};

/** `x² + 5x + 6` as `(x + 5)(x + 1)`. */
export const swapSumAndProduct = inTrinomial(([a, b, c]) => [
  [a, c, b],
  [a, c.abs().mul(b.s), b.abs().mul(c.s)],
  [a, a.mul(c), b.div(a)],
]);

/** `2x² + 7x + 6` as `(x + 3)(x + 4)`, `(2x + 3)(x + 4)` or `(2x + 3)(2x + 4)`. */
export const ignoreLead = inTrinomial(([a, b, c], trinomial) => {
  if (isOne(a)) return [];
  const inOneFactor = (findPair(trinomial) ?? []).map((p): Coefficients => [
    a,
    p.mul(a).add(b.sub(p)),
    a.mul(c),
  ]);
  return [
    [ONE, b, a.mul(c)],
    [ONE, b, c],
    [a.mul(a), a.mul(b), a.mul(c)],
    ...inOneFactor,
  ];
});

/** `(2x + 5)(x + 1)` written as `(x + 5)(x + 1)`. */
export const dropLeads = inBracket(rest => {
  const {factors} = factorize(rest);
  const monic = factors.flatMap(({factor, count}) => {
    const terms = factor.map((term, at) =>
      at === 0 ? {...term, coefficient: ONE} : term,
    );
    return Array.from({length: count}, () => termsExpr(terms));
  });
  const outcome = monic.length > 1 && polynomialOf(timesOf(...monic));
  return outcome ? [outcome] : [];
});

/** `5x² + 5x` as `5x(x)`. */
export const leaveNoOne = inBracket(rest => [
  rest.filter(
    ({coefficient, powers}) => powers.length > 0 || !isOne(coefficient.abs()),
  ),
]);

/** `6x + 15` as `3(2x + 15)`. */
export const takeFromSomeTerms = inBracket((rest, asked) => [
  [...rest.slice(0, 1), ...asked.slice(1)],
  ...asked.flatMap((term, at) => {
    const divided = rest[at] ?? term;
    const kept = [
      term,
      {...divided, coefficient: term.coefficient},
      {...divided, powers: term.powers},
    ];
    return kept.map(each => replaced(rest, at, each));
  }),
]);
