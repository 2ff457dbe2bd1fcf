import {soleItem} from '../../../../utils/lists';
import {equation, group, joined, pair, sum} from '../../../syntax/build';
import {print} from '../../../syntax/print';
import type {Expr, Line, Term} from '../../../syntax/tree';
import {letters, replaceAt, substitute} from '../../../syntax/walk';
import {tidy} from '../../expressions';
import type {Goal, Move, Refusal, Rewrite, Rule} from '../../types';
import {scalingMoves, substitutingInto} from '../plan/system';
import {scaledBack, simplerFirst} from '../shape/kept';
import {sideAt, spotAt, spotsIn, type Spot} from '../shape/spot';
import {
  definitionIn,
  hasBothLetters,
  isLinear,
  isSystemToSolve,
  multipliersFor,
  type Definition,
} from '../shape/system';
import {addToSide} from '../side/arithmetic';
import {writeSide} from '../side/write';
import {balanceRule} from './balance';
import {nameOf, ordinalOf, refuse, rewriteAt, tagOf, wordsOf} from './shared';

/** The two equations, for as long as each has both letters. */
function equationsToCombine(line: Line, goal: Goal): Spot[] {
  const spots = isSystemToSolve(line, goal) ? spotsIn(line, goal) : [];
  return spots.every(spot => hasBothLetters(spot) && isLinear(spot))
    ? spots
    : [];
}

export const scaleEquation: Rule = {
  candidates(line, goal) {
    const equations = equationsToCombine(line, goal);
    const choices = letters(line).map(name => multipliersFor(equations, name));
    const withWrongSign = choices.map(each => each.map(by => by.neg()));
    return [...choices, ...withWrongSign].flatMap(scalingMoves);
  },
  apply: balanceRule('multiply-both').apply,
  describe(line, {target, operand}, goal) {
    const math = operand ? print(operand) : '';
    const spot = spotAt(line, target, goal);
    return {
      ...wordsOf('scaleEquation', {operand: math, part: nameOf(spot)}),
      part: tagOf(spot),
      operation: {sign: '×', math},
    };
  },
};

function asOneTerm(expr: Expr): Term {
  return {sign: '+', expr: expr.kind === 'sum' ? group(expr) : expr};
}

export const addEquations: Rule = {
  candidates: (line, goal) =>
    equationsToCombine(line, goal).length > 0
      ? [{id: 'add-equations', target: []}]
      : [],
  apply(line, _move, goal) {
    const [first, second] = equationsToCombine(line, goal);
    if (!first || !second) return refuse('nothingToAdd');
    const totalOn = (index: number) =>
      writeSide(sideAt(second, index).reduce(addToSide, sideAt(first, index)));
    const unworkedOn = (index: number) =>
      sum(
        [first, second].map(spot => asOneTerm(writeSide(sideAt(spot, index)))),
      );
    const [kept, replaced] = simplerFirst(first, second);
    const rest = replaceAt(line, kept.path, scaledBack(kept) ?? kept.relation);
    return rewriteAt(
      {...replaced, line: rest},
      equation(totalOn(0), totalOn(1)),
      equation(unworkedOn(0), unworkedOn(1)),
    );
  },
  describe(line, _move, goal) {
    const [first, second] = equationsToCombine(line, goal);
    const [kept] = first && second ? simplerFirst(first, second) : [];
    const words = wordsOf('addEquations');
    if (!kept || !scaledBack(kept)) return words;
    const values = {ordinal: ordinalOf(kept.path[0] ?? 0)};
    return {
      ...words,
      openLabel: words.label,
      label: {key: 'solvingMoves.scaleBack.label', values},
      why: {key: 'solvingMoves.scaleBack.why', values},
    };
  },
};

/** What the system's other part says about a letter of this equation. */
function definitionsFor({line, goal, path, names}: Spot): Definition[] {
  const others = spotsIn(line, goal).filter(spot => spot.path[0] !== path[0]);
  const found = others.flatMap(spot => definitionIn(spot) ?? []);
  const areUsable = found.every(({name}) => names.includes(name));
  return found.length === others.length && areUsable ? found : [];
}

/** Several values of one letter go into `y = …` together, and each makes a point. */
function substituteEach(
  spot: Spot,
  definitions: Definition[],
): Rewrite | Refusal {
  const rule = definitionIn(spot, definitions[0]?.name);
  if (!rule || definitions.length === 0) return refuse('nothingAlone');
  const pointsWith = (finish: (expr: Expr) => Expr) => {
    const points = definitions.map(({name, value}) => {
      const other = finish(substitute(rule.value, {[name]: value}));
      return name < rule.name ? pair(value, other) : pair(other, value);
    });
    return joined('list', points);
  };
  return {
    kind: 'rewrite',
    work: pointsWith(expr => expr),
    result: pointsWith(tidy),
  };
}

export const substituteInSystem: Rule = {
  owns: move => move.option === 'system',
  candidates(line, goal): Move[] {
    if (!isSystemToSolve(line, goal)) return [];
    return spotsIn(line, goal)
      .filter(spot => hasBothLetters(spot) && definitionsFor(spot).length > 0)
      .map(substitutingInto);
  },
  apply(line, {target}, goal) {
    const spot = spotAt(line, target, goal);
    const definitions = definitionsFor(spot);
    const only = soleItem(definitions);
    if (!only) return substituteEach(spot, definitions);
    const sides = spot.relation.sides.map(side =>
      substitute(side, {[only.name]: only.value}),
    );
    // Two expressions for one letter are set equal in the order that they stand in.
    const isSettingEqual =
      target[0] === 0 &&
      letters(only.value).length > 0 &&
      definitionIn(spot)?.name === only.name;
    return rewriteAt(spot, {
      ...spot.relation,
      sides: isSettingEqual ? sides.reverse() : sides,
    });
  },
  describe(line, {target}, goal) {
    const spot = spotAt(line, target, goal);
    const [first, second] = definitionsFor(spot);
    const part = nameOf(spot);
    if (!first || second)
      return wordsOf('substituteEach', {part, name: first?.name ?? ''});
    const values = {part, name: first.name, value: print(first.value)};
    const isNumber = letters(first.value).length === 0;
    return wordsOf(isNumber ? 'substituteBack' : 'substitute', values);
  },
};
