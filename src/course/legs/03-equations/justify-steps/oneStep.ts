import {choice, fill, pickUnknown} from '../../../kit';
import type {Draw, Random} from '../../../kit';
import words from './words.json';

type Operation = keyof typeof words.operations;

const UNDOING: Record<Operation, Operation> = {
  add: 'subtract',
  subtract: 'add',
  multiply: 'divide',
  divide: 'multiply',
};

/** An operation that could be taken for it, but is not its inverse. */
const LOOKALIKE: Record<Operation, Operation> = {
  add: 'multiply',
  subtract: 'divide',
  multiply: 'add',
  divide: 'subtract',
};

/** Two lines for each reason, where that reason leads from the first to the second. */
function drawSteps(random: Random) {
  const x = pickUnknown(random);
  const k = random.integer(2, 9);
  const b = random.integer(1, 6);
  const n = k + random.integer(1, 4);
  const steps = {
    add: {before: `${x} - ${k} = ${n}`, after: `${x} = ${n + k}`},
    subtract: {before: `${x} + ${k} = ${n + k}`, after: `${x} = ${n}`},
    multiply: {before: `${x}/${k} = ${n}`, after: `${x} = ${n * k}`},
    divide: {before: `${k}${x} = ${n * k}`, after: `${x} = ${n}`},
    distribute: {
      before: `${k}(${x} + ${b}) = ${n * k}`,
      after: `${k}${x} + ${k * b} = ${n * k}`,
    },
    commute: {
      before: `${k}(${b} + ${x}) = ${n * k}`,
      after: `${k}(${x} + ${b}) = ${n * k}`,
    },
  };
  return {x, k, steps};
}

/** x − 5 = 9 becomes x = 14: what was done? */
export const nameOperation: Draw = random => {
  const {x, k, steps} = drawSteps(random);
  const done = random.pick(Object.values(UNDOING));
  const operations = fill(words.operations, {k});
  return {
    ...fill(words.nameOperation, {x, k}),
    text: fill(words.becomes, steps[done]),
    expected: choice(random, {text: operations[done]}, [
      {text: operations[UNDOING[done]], mistake: 'wrong-inverse'},
      {text: operations[LOOKALIKE[random.pick([done, UNDOING[done]])]]},
      {text: fill(words.oneSide, {k}), mistake: 'one-side-only'},
    ]),
    ending: [{label: operations[done], line: steps[done].after}],
  };
};

/** 3(x + 2) = 18 becomes 3x + 6 = 18: which property? */
export const nameProperty: Draw = random => {
  const {k, steps} = drawSteps(random);
  // Subtracting is also adding, so an operation never stands beside its inverse.
  const reasons = [
    random.pick(['add', 'subtract'] as const),
    random.pick(['multiply', 'divide'] as const),
    'distribute',
    'commute',
  ] as const;
  const used = random.pick(reasons);
  const optionOf = (reason: typeof used) => ({
    text: words.properties[reason].name,
  });
  return {
    ...fill(words.nameProperty, {k}),
    text: fill(words.becomes, steps[used]),
    expected: choice(
      random,
      optionOf(used),
      reasons.filter(reason => reason !== used).map(optionOf),
    ),
    ending: [
      {label: fill(words.properties[used].shown, {k}), line: steps[used].after},
    ],
  };
};
