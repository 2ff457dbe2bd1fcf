import type {Notation} from '../../../../algebra/syntax/tree';
import {
  axisOf,
  choice,
  differencesOf,
  exponentialRun,
  fill,
  graphOf,
  integersFrom,
  linearRun,
  longRunRace,
  math,
  numberedTable,
  oneOf,
  quadraticRun,
  tableOfValues,
} from '../../../kit';
import type {Draw, Random, SkillGenerator} from '../../../kit';
import type {ChoiceOption} from '../../../problem';
import words from './words.json';

const RUNS = {
  linear: linearRun,
  quadratic: quadraticRun,
  exponential: exponentialRun,
};
const FAMILIES = ['linear', 'quadratic', 'exponential'] as const;
const OUTCOMES = ['a', 'b', 'tie'] as const;

type Outcome = (typeof OUTCOMES)[number];

/** 1, 4, 9, 16, 25 */
const nameTheFamily: Draw = random => {
  const {stories, problem, options, verdicts} = words.family;
  const {text, input, output} = random.pick(stories);
  const family = random.pick(FAMILIES);
  const outputs = RUNS[family](random, 5);
  const [first = 1, second = 1] = outputs;
  const differences = differencesOf(outputs);
  const [bend = 0] = differencesOf(differences);
  const verdict = fill(verdicts[family], {bend, ratio: second / first});
  const wrong = FAMILIES.filter(other => other !== family).map(
    (other): ChoiceOption => ({
      text: options[other],
      mistake: other === 'linear' ? 'linear-thinking' : undefined,
    }),
  );
  return {
    ...fill(problem, {
      first,
      second,
      step: second - first,
      differences: differences.join(', '),
      verdict,
    }),
    text,
    figure: numberedTable(outputs, input, output),
    expected: choice(random, {text: options[family]}, wrong),
  };
};

function larger(a: number, b: number): Outcome {
  if (a === b) return 'tie';
  return a > b ? 'a' : 'b';
}

/** `lure` is where mixing up how high with how fast would lead. */
function aOrB(random: Random, name: string, right: Outcome, lure?: Outcome) {
  const options = fill(words.outcomes, {name});
  const wrong = OUTCOMES.filter(other => other !== right).map(
    (other): ChoiceOption => ({
      text: options[other],
      mistake: other === lure ? 'height-for-slope' : undefined,
    }),
  );
  return choice(random, {text: options[right]}, wrong);
}

/** y = −x² + 6x against a parabola on a grid */
const higherPeak: Draw = random => {
  const {text, name} = random.pick(words.peak.stories);
  const [a, middle] = random.pick([
    [1, 2],
    [1, 3],
    [2, 2],
    [3, 1],
    [4, 1],
    [2, 1],
  ] as const);
  const c = random.integer(0, Math.min(4, 9 - a * middle * middle));
  const peakA = a * middle * middle + c;
  const peakB = peakA + random.pick([-2, -1, 0, 1, 2]);
  if (peakB < 3 || peakB > 9) return undefined;
  const across = random.integer(2, 5);
  const b = 2 * a * middle;
  const values = {
    rule: math`y = ${-a}x^2 + ${b}x + ${c}`,
    a: -a,
    b,
    middle,
    peakA,
    peakB,
    verdict: words.verdicts[larger(peakA, peakB)],
  };
  const axis = axisOf({step: 1}, 10);
  return {
    ...fill({text, ...words.peak.problem}, values),
    figure: graphOf(
      [
        {
          kind: 'parabola',
          vertex: [across, peakB],
          leading: -peakB / (across * across),
        },
      ],
      {x: axis, y: axis},
    ),
    expected: aOrB(random, name, larger(peakA, peakB)),
  };
};

function drawCurve(random: Random): {
  rule: Notation;
  outputAt: (x: number) => number;
} {
  const [a, c] = [random.integer(1, 4), random.integer(1, 9)];
  return random.pick([
    {rule: math`${a}x^2 + ${c}`, outputAt: (x: number) => a * x * x + c},
    {rule: `${a + 2} * 2^x`, outputAt: (x: number) => (a + 2) * 2 ** x},
  ]);
}

/** A curve's rule against a line's table, over two steps */
const fasterGrowth: Draw = random => {
  const {text, name} = random.pick(words.rate.stories);
  const {rule, outputAt} = drawCurve(random);
  const from = random.integer(0, 2);
  const to = from + 2;
  const [startA, endA] = [outputAt(from), outputAt(to)];
  const slope = (endA - startA) / 2 + random.integer(-2, 2);
  if (slope < 1) return undefined;
  const outcome = larger(endA - startA, 2 * slope);
  // A slower line starts high, so that its height tempts.
  const intercept =
    outcome === 'a' ? random.integer(12, 30) : random.integer(1, 15);
  const lineAt = (x: number) => intercept + slope * x;
  const [startB, endB] = [lineAt(from), lineAt(to)];
  const values = {
    rule,
    from,
    to,
    startA,
    endA,
    startB,
    endB,
    rateA: (endA - startA) / 2,
    rateB: slope,
    verdict: words.verdicts[outcome],
  };
  return {
    ...fill({text, ...words.rate.problem}, values),
    figure: tableOfValues(
      integersFrom(0, 4).map(x => [x, lineAt(x)]),
      '`x`',
      words.rate.heading,
    ),
    expected: aOrB(random, name, outcome, larger(endA, endB)),
  };
};

const race = longRunRace(words.race);

const drawLine = (random: Random) => math`${50 * random.integer(1, 10)}x`;

/** 2ˣ beats 100x and 5x². */
const exponentialWins: Draw = random => {
  const winner = random.pick(['2^x', '3^x', '(1.5)^x', '4(1.2)^x', '3(1.1)^x']);
  return race(
    random,
    winner,
    [drawLine(random), math`${random.integer(5, 20)}x^2`],
    words.race.exponentialWins,
  );
};

/** The power is a decoy: its base is less than 1. */
const quadraticWins: Draw = random => {
  const decay = `${100 * random.integer(2, 9)}(0.${random.integer(5, 9)})^x`;
  return race(
    random,
    math`${random.integer(1, 6)}x^2`,
    [drawLine(random), decay],
    words.race.quadraticWins,
  );
};

export const compareFunctions: SkillGenerator = {
  easy: nameTheFamily,
  medium: oneOf(higherPeak, fasterGrowth),
  hard: oneOf(exponentialWins, exponentialWins, quadraticWins),
};
