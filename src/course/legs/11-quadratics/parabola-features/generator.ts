import {
  fill,
  graphOf,
  listZeros,
  math,
  pairOf,
  withZeros,
  writeQuadratic,
} from '../../../kit';
import type {Draw, SkillGenerator} from '../../../kit';
import {
  axisStage,
  findingStage,
  heightStage,
  multipliedOut,
  parabolaAt,
  writeVertexForm,
} from '../vertex';
import words from './words.json';

const TYPED = {kind: 'typed', form: 'lowest-terms'} as const;

/** y = (x − 2)² − 5, beside its graph. */
const vertexFromVertexForm: Draw = random => {
  const h = random.signed(1, 4);
  const k = random.signed(1, 5);
  const a = random.pick([1, 1, -1, 2, -2]);
  const isCramped = k * Math.sign(a) > 2;
  if (isCramped || Math.abs(h) === Math.abs(k)) return undefined;
  const parabola = parabolaAt(h, k, a);
  const equation = writeVertexForm(parabola);
  return {
    ...words.vertex,
    ...fill(words.readVertex, {h, k, equation, inside: math`x - ${h}`}),
    figure: graphOf([parabola]),
    expected: {...TYPED, answer: pairOf([h, k])},
    mistakes: [
      {id: 'shift-direction', answer: pairOf([-h, k])},
      {id: 'sign-dropped', answer: pairOf([h, -k])},
      {id: 'xy-swap', answer: pairOf([k, h])},
    ],
  };
};

/** y = x² + 2x − 15 */
const zerosByFactoring: Draw = random => {
  const first = random.integer(-9, 9);
  const second = random.signed(1, 7);
  if (first === second) return undefined;
  const rule = writeQuadratic(withZeros(first, second));
  const {opening, ...prompt} = words.zeros;
  return {
    ...prompt,
    math: `y = ${rule}`,
    lead: 'x',
    stages: [findingStage('x', opening, `${rule} = 0`)],
    expected: {
      ...TYPED,
      unknown: 'x',
      answer: listZeros([1, -first], [1, -second]),
      alsoRight: [`${pairOf([first, 0])}, ${pairOf([second, 0])}`],
    },
  };
};

/** y = −2x² + 12x − 7 */
const vertexFromStandardForm: Draw = random => {
  const h = random.signed(1, 5);
  const k = random.signed(1, 15);
  const quadratic = multipliedOut(parabolaAt(h, k, random.signed(1, 3)));
  const {a, b, c} = quadratic;
  if (c === 0 || Math.abs(c) > 20) return undefined;
  const equation = `y = ${writeQuadratic(quadratic)}`;
  return {
    ...words.vertex,
    ...fill(words.joinVertex, {h, k}),
    math: equation,
    stages: [axisStage(quadratic), heightStage(equation, h)],
    expected: {...TYPED, answer: pairOf([h, k])},
    mistakes: [
      {id: 'formula-sign', answer: pairOf([-h, a * h * h - b * h + c])},
      {id: 'negative-base', answer: pairOf([h, -a * h * h + b * h + c])},
      {id: 'xy-swap', answer: pairOf([k, h])},
    ],
  };
};

export const parabolaFeatures: SkillGenerator = {
  easy: vertexFromVertexForm,
  medium: zerosByFactoring,
  hard: vertexFromStandardForm,
};
