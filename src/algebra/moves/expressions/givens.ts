import {equation, joined, letter, num} from '../../syntax/build';
import {print} from '../../syntax/print';
import type {Expr, Line, NodeOf, Relation} from '../../syntax/tree';
import {
  groupChildren,
  isExpr,
  letters,
  mapChildren,
  places,
  substitute,
} from '../../syntax/walk';
import type {Goal, Move, MoveWords, Rule} from '../types';
import {afterMinus, isWholeNumber} from './terms/numbers';
import {editWords, slipWords} from './words';

const USE_GIVENS: Move = {id: 'substitute', target: [], option: 'given'};
const MISUSE_GIVENS: Move = {...USE_GIVENS, option: 'given-misread'};

/** What `f{4}` stands for: a value given for it, or the rule of `f` with 4 put in. */
function outputOf(call: NodeOf<'call'>, {givens}: Goal): Expr | undefined {
  let byRule: Expr | undefined;
  for (const {sides} of givens) {
    const [head, output] = sides;
    if (head?.kind !== 'call' || head.name !== call.name || !output) continue;
    if (print(head) === print(call)) return output;
    if (head.inner.kind === 'letter') {
      byRule ??= substitute(output, {[head.inner.name]: call.inner});
    }
  }
  return byRule;
}

function knownCall(line: Line, goal: Goal): NodeOf<'call'> | undefined {
  return places(line)
    .flatMap(({node}) => (node.kind === 'call' ? [node] : []))
    .find(call => outputOf(call, goal));
}

function withOutputs(line: Line, goal: Goal): Line {
  const output = line.kind === 'call' && outputOf(line, goal);
  if (output) return output;
  const changed = mapChildren(line, child => withOutputs(child, goal));
  return isExpr(changed) ? groupChildren(changed) : changed;
}

interface KnownLetter {
  name: string;
  value: Expr;
  given: Relation;
}

function knownLetters(line: Line, {givens}: Goal): KnownLetter[] {
  const names = letters(line);
  return givens.flatMap(given => {
    const [head, value] = given.sides;
    const isUsed = head?.kind === 'letter' && names.includes(head.name);
    return isUsed && value ? [{name: head.name, value, given}] : [];
  });
}

export function planGivens(line: Line, goal: Goal): Move[] {
  if (goal.givens.length === 0) return [];
  const isDue = knownCall(line, goal) || knownLetters(line, goal).length > 0;
  return isDue ? [USE_GIVENS] : [];
}

/** `3x` with x = 4, misread as 34. */
function joinedDigits(line: Line, goal: Goal) {
  const known = knownLetters(line, goal);
  for (const {node} of places(line)) {
    if (node.kind !== 'product' || node.factors.length !== 2) continue;
    const [number, factor] = node.factors;
    if (number?.kind !== 'number' || factor?.kind !== 'letter') continue;
    const value = known.find(({name}) => name === factor.name)?.value;
    if (!value || ![number, value].every(isWholeNumber)) continue;
    return {term: node, misread: num(number.digits + print(value))};
  }
  return undefined;
}

/** `x = -3` put in without its sign. */
function droppedSign(line: Line, goal: Goal) {
  for (const {name, value} of knownLetters(line, goal)) {
    const size = afterMinus(value);
    if (size) return {chip: equation(letter(name), size)};
  }
  return undefined;
}

function misreading(line: Line, goal: Goal): MoveWords | undefined {
  const call = knownCall(line, goal);
  if (call) {
    return slipWords('callAsProduct', {
      name: letter(call.name),
      input: call.inner,
    });
  }
  const digits = joinedDigits(line, goal);
  if (digits) return slipWords('joinDigits', digits);
  const unsigned = droppedSign(line, goal);
  return unsigned && slipWords('substituteSize', unsigned);
}

function substituted(line: Line, goal: Goal): Line {
  if (knownCall(line, goal)) return withOutputs(line, goal);
  const values = knownLetters(line, goal).map(({name, value}) => [name, value]);
  return substitute(line, Object.fromEntries(values));
}

const isMisuse = ({option}: Move) => option === MISUSE_GIVENS.option;

export const SUBSTITUTE_GIVENS: Rule = {
  owns: move => move.option === USE_GIVENS.option || isMisuse(move),
  candidates(line, goal) {
    const planned = planGivens(line, goal);
    return misreading(line, goal) ? [...planned, MISUSE_GIVENS] : planned;
  },
  apply(line, move, goal) {
    const slip = isMisuse(move) && misreading(line, goal);
    if (slip) return {kind: 'refusal', reason: slip.why};
    const result = substituted(line, goal);
    return {kind: 'rewrite', work: result, result};
  },
  describe(line, move, goal) {
    const slip = isMisuse(move) && misreading(line, goal);
    if (slip) return slip;
    const call = knownCall(line, goal);
    if (call) {
      const name = call.inner.kind === 'letter' ? 'writeRule' : 'applyRule';
      return editWords(name, {
        call,
        name: letter(call.name),
        input: call.inner,
      });
    }
    const used = knownLetters(line, goal).map(({given}) => given);
    return editWords('substitute', {chip: joined('list', used)});
  },
};

/** A line with all that is given put into it. */
export function withGivens(line: Line, goal: Goal): Line {
  const [move] = planGivens(line, goal);
  const step = move && SUBSTITUTE_GIVENS.apply(line, move, goal);
  return step?.kind === 'rewrite' ? withGivens(step.result, goal) : line;
}
