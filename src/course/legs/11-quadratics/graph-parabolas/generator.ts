import type {Parabola} from '../../../../drawing/figure';
import {
  fill,
  graphOf,
  math,
  operand,
  pairOf,
  writeFactors,
  writeQuadratic,
} from '../../../kit';
import type {Draw, Random, Sketch, SkillGenerator} from '../../../kit';
import type {LikelyMistake} from '../../../problem';
import {
  axisStage,
  findingStage,
  heightStage,
  multipliedOut,
  parabolaAt,
  writeVertexForm,
} from '../vertex';
import words from './words.json';

/** Its vertex leaves the arms at least four squares of height. */
function roomyParabola(random: Random, h: number, leading: number): Parabola {
  const k = leading > 0 ? random.integer(-5, 2) : random.integer(-2, 5);
  return parabolaAt(h, k, leading);
}

/** `signSlip` is the misreading that puts the vertex across the y-axis. */
function drawingOf(parabola: Parabola, signSlip: LikelyMistake['id']): Sketch {
  const {
    vertex: [h, k],
    leading,
  } = parabola;
  const neighbors = [h - 1, h + 1]
    .map(x => pairOf([x, k + leading]))
    .join(', ');
  const direction = leading > 0 ? words.upward : words.downward;
  const values = {
    ...direction,
    h,
    k,
    leading,
    neighbors,
    size: Math.abs(leading),
  };
  const mistakes: LikelyMistake[] = [
    {id: 'opens-wrong-way', targets: [parabolaAt(h, k, -leading)]},
    {id: 'opens-wrong-way', targets: [parabolaAt(h, 0 - k, -leading)]},
  ];
  if (h !== 0)
    mistakes.push({id: signSlip, targets: [parabolaAt(-h, k, leading)]});
  return {
    ...fill(words.drawing, values),
    expected: {kind: 'drawn', board: graphOf([]), targets: [parabola]},
    mistakes,
  };
}

/** y = (x − 1)² − 4 */
const fromVertexForm: Draw = random => {
  const parabola = roomyParabola(
    random,
    random.integer(-3, 3),
    random.pick([1, 1, -1]),
  );
  const inside = math`x - ${parabola.vertex[0]}`;
  const direction = parabola.leading > 0 ? words.upward : words.downward;
  return {
    ...drawingOf(parabola, 'shift-direction'),
    math: writeVertexForm(parabola),
    hints: fill(words.vertexFormHints, {...direction, inside}),
  };
};

/** y = −(x + 1)(x − 3) */
const fromFactoredForm: Draw = random => {
  const h = random.signed(1, 3);
  const reach = random.pick([1, 2, 2]);
  const a = random.signed(1, reach === 1 ? 2 : 1);
  const [left, right] = [h - reach, h + reach];
  const [near, far] = h > 0 ? [left, right] : [right, left];
  const equation = math`y = ${a}${writeFactors([1, -near], [1, -far])}`;
  return {
    ...drawingOf(parabolaAt(h, -a * reach * reach, a), 'root-sign'),
    math: equation,
    stages: [
      findingStage('x', words.midway, `x = (${left} + ${operand(right)})/2`),
      heightStage(equation, h),
    ],
  };
};

/** y = 2x² + 8x + 3 */
const fromStandardForm: Draw = random => {
  const h = random.signed(1, 3);
  const parabola = roomyParabola(random, h, random.signed(1, 2));
  const quadratic = multipliedOut(parabola);
  const equation = `y = ${writeQuadratic(quadratic)}`;
  return {
    ...drawingOf(parabola, 'formula-sign'),
    math: equation,
    stages: [axisStage(quadratic), heightStage(equation, h)],
  };
};

export const graphParabolas: SkillGenerator = {
  easy: fromVertexForm,
  medium: fromFactoredForm,
  hard: fromStandardForm,
};
