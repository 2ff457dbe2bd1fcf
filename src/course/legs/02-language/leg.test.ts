import {holdsAt} from '../../../../test/course/holdsAt';
import {expectOnlyRightOption} from '../../../../test/course/options';
import {numbersIn} from '../../../../test/course/shown';
import {testLeg} from '../../../../test/course/testLeg';
import {mathIn} from '../../prompt';

const letterOf = notation => notation.match(/[a-z]/)[0];
const firstMatch = (table, text) =>
  table.find(([pattern]) => pattern.test(text))[1];

/** What the words say, with their numbers in the order that they are read. */
const READINGS = [
  [/coupon|divide the result|You bake/, (x, off, ways) => (x - off) / ways],
  [/times the sum|hikers/, (x, count, extra) => count * (x + extra)],
  [/stretch/, (x, extra, count) => count * (x + extra)],
  [/Shirts|Parking|multiply the result/, (x, off, count) => count * (x - off)],
  [/less than \d+ times|from the product/, (x, off, times) => times * x - off],
  [/gift card|walk/, (x, start, rate) => start - rate * x],
  [/tank/, (x, rate, start) => start - rate * x],
  [/taxi/, (x, rate, start) => start + rate * x],
  [/tent|save|snow/, (x, start, rate) => start + rate * x],
  [/quotient|equal/, (x, ways) => x / ways],
  [/decreased by|You cut|Lunch/, (x, start) => start - x],
  [/less than|subtracted from|younger|out of/, (x, off) => x - off],
  [/product|each|every/, (x, times) => times * x],
  [/more than|sum|grew/, (x, extra) => x + extra],
];

/** The shape of the part that each kind of meaning goes with. */
const MEANINGS = [
  [
    /number of (days|weeks|boxes)|hours spent|years since|permit|crate|one run|before/,
    /^[a-z]$/,
  ],
  [/each climber|one yak|one workout|after/, /^[a-z] . \d+$/],
  [/whole|week’s|each friend|each piece/, /\(/],
  [/all|growth since/, /^\d+[a-z]$/],
];

function meansPart(meaning, part, shown) {
  const [added] = numbersIn(shown.split(/ [+-] /)[1]);
  const shape = MEANINGS.find(([pattern]) => pattern.test(meaning))?.[1];
  if (shape) return shape.test(part);
  const isStart = /fee|start|empty|planted/.test(meaning);
  return /^\d+$/.test(part) && isStart === (Number(part) === added);
}

function playsRole(role, part, shown) {
  const x = letterOf(shown);
  if (role.includes('variable') || part === x)
    return role.includes('variable') && part === x;
  const atZero = shown.replace(x, '(0)');
  const value = role.includes('constant') ? atZero : `${shown} - (${atZero})`;
  return holdsAt(`${value} = ${part}`, {[x]: 1});
}

const UNIT_SIZES = {
  kilometer: 1000,
  meter: 1,
  milliliter: 1,
  liter: 1000,
  inch: 1,
  feet: 12,
  yard: 36,
  quart: 1,
  gallon: 4,
  ounce: 1,
  pound: 16,
  second: 1,
  minute: 60,
  hour: 3600,
  day: 86400,
  week: 604800,
};

function unitSizesIn(sentence) {
  const names = sentence.match(
    new RegExp(Object.keys(UNIT_SIZES).join('|'), 'g'),
  );
  return names.map(name => UNIT_SIZES[name]);
}

function amountAskedFor({title, text}) {
  const [given, asked] = text.replace(/\(.*\)/, '').split('How many');
  const [a, b, c] = numbersIn(given);
  if (title === 'Find the rate') return Math.max(a, b) / Math.min(a, b);
  const [from, fromPer = 1] = unitSizesIn(given);
  const [to, toPer = 1] = unitSizesIn(asked);
  if (c === undefined) return (a * from * toPer) / (to * fromPer);
  return Math.round((10 * a * b * unitSizesIn(given).at(-1)) / (c * to)) / 10;
}

function pointsAskedFor({title, text}) {
  if (!text) return mathIn(title).map(numbersIn);
  const [x, y, across, upward] = numbersIn(text);
  if (text.includes('Reflect'))
    return [text.includes('`x`') ? [x, -y] : [-x, y]];
  return [
    [
      text.includes('left') ? x - across : x + across,
      text.includes('down') ? y - upward : y + upward,
    ],
  ];
}

testLeg(2, {
  'write-expressions'({text, expected}) {
    const x = 37;
    const value = firstMatch(READINGS, text)(x, ...numbersIn(text));
    const [letter] = mathIn(text);
    expect(
      holdsAt(`|${expected.answer} - (${value.toFixed(4)})| < 0.001`, {
        [letter]: x,
      }),
    ).toBe(true);
  },
  'interpret-expressions'({title, text, math, expected}) {
    expectOnlyRightOption(expected, option => {
      const [part] = mathIn([title, option.text, text].join(' '));
      return title.includes('stand for')
        ? meansPart(option.text, part, math)
        : playsRole(text + option.text, part, math);
    });
  },
  'units-and-rates'(problem) {
    expect(Number(problem.expected.answer)).toBeCloseTo(
      amountAskedFor(problem),
    );
  },
  'plot-points'(problem) {
    expect(problem.expected.targets[0].points).toEqual(pointsAskedFor(problem));
  },
  'graph-from-table'({title, figure, expected}) {
    const [rule] = mathIn(title);
    const [inputs, outputs] = figure.rows.map(row => numbersIn(row.join(' ')));
    const filledIn = outputs.map((y, index) => [inputs[index], y]);
    const points = [...expected.targets[0].through, ...filledIn];
    expect(points.filter(([x, y]) => !holdsAt(rule, {x, y}))).toEqual([]);
  },
});
