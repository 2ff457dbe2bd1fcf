import {holdsAt} from '../../../../test/course/holdsAt';
import {expectOnlyRightOption} from '../../../../test/course/options';
import {
  answerValue,
  heightOn,
  pointsShown,
} from '../../../../test/course/plotted';
import {numbersIn} from '../../../../test/course/shown';
import {testLeg} from '../../../../test/course/testLeg';
import {inOrderOnce} from '../../../utils/lists';
import {mathIn} from '../../prompt';

function isFunction(figure) {
  const inputs = pointsShown(figure).map(([x]) => x);
  if (figure.plots?.[0].kind !== 'path')
    return new Set(inputs).size === inputs.length;
  return [inputs.join(), [...inputs].reverse().join()].includes(
    inOrderOnce(inputs).join(),
  );
}

function confirmStoryInterval({title, text, math, expected}) {
  const [low, high] = numbersIn(expected.answer);
  const rule = math.replace('f{x}', 'y');
  const [stated = 0] = numbersIn(text);
  if (title.includes('domain')) {
    expect([low, holdsAt(rule, {x: high, y: stated})]).toEqual([0, true]);
    return;
  }
  const [first, last] = rule.includes('-') ? [high, low] : [low, high];
  expect(holdsAt(rule, {x: 0, y: first})).toBe(true);
  expect(holdsAt(rule, {x: stated, y: last})).toBe(true);
}

/** The times between which the graph does what the question says. */
function askedStretch(text, corners) {
  const question = text.match(/(When|For how many).*\?/)[0];
  const rises = /climbing|away from|warmer|filling|deeper|going down/.test(
    question,
  );
  const falls = /coming|back|colder|draining|melting|uphill/.test(question);
  const end = corners.findIndex(
    ([, y], index) =>
      index > 0 && Math.sign(y - corners[index - 1][1]) === rises - falls,
  );
  return [corners[end - 1][0], corners[end][0]];
}

function confirmStepGraph({text, figure, expected}) {
  const treads = figure.plots
    .filter(plot => plot.kind === 'path')
    .map(plot => plot.points);
  const costs = numbersIn(text).map(
    x => treads.find(([[from], [to]]) => from < x && x <= to)[0][1],
  );
  expect(answerValue(expected)).toBe(costs.reduce((sum, cost) => sum + cost));
}

testLeg(5, {
  'identify-functions'({title, expected}) {
    expectOnlyRightOption(
      expected,
      ({figure}) => isFunction(figure) !== title.includes('not'),
    );
  },

  'domain-and-range'(problem) {
    const {title, figure, expected} = problem;
    if (!figure) return confirmStoryInterval(problem);
    const [place, letter] = title.includes('domain') ? [0, 'x'] : [1, 'y'];
    const values = inOrderOnce(pointsShown(figure).map(point => point[place]));
    if (figure.plots?.[0].kind !== 'path') {
      return expect(numbersIn(expected.answer)).toEqual(values);
    }
    const ends = [values[0], values.at(-1)];
    const open = figure.plots.find(plot => plot.isOpen)?.points[0][place];
    expect(numbersIn(expected.answer)).toEqual(ends);
    for (const end of ends) {
      expect(holdsAt(expected.answer, {[letter]: end})).toBe(end !== open);
    }
  },

  'read-graphs'({text, figure, expected}) {
    const corners = pointsShown(figure);
    const [given] = numbersIn(text);
    const answer = numbersIn(expected.answer);
    if (text.includes('greatest')) {
      expect(answer).toEqual([Math.max(...corners.map(([, y]) => y))]);
    } else if (text.includes('What is')) {
      expect(heightOn(corners, given)).toBeCloseTo(answer[0]);
    } else if (text.includes('first time')) {
      const sides = corners
        .filter(([x]) => x < answer[0])
        .map(([, y]) => Math.sign(y - given));
      expect(heightOn(corners, answer[0])).toBeCloseTo(given);
      expect([[1], [-1]]).toContainEqual(inOrderOnce(sides));
    } else {
      const [start, end] = askedStretch(text, corners);
      expect(answer).toEqual(
        text.includes('When') ? [start, end] : [end - start],
      );
    }
  },

  'average-rate-of-change'({text, figure, expected}) {
    if (!figure) return;
    const [from, to] = numbersIn(text);
    const points = pointsShown(figure);
    expect(
      heightOn(points, from) + answerValue(expected) * (to - from),
    ).toBeCloseTo(heightOn(points, to));
  },

  'arithmetic-sequences'({title, text, math, figure, expected}) {
    const gives = ([n, term]) => holdsAt(`${expected.answer} = ${term}`, {n});
    if (text.includes('a_1')) {
      const terms = mathIn(text)
        .filter(given => given !== 'n')
        .map(numbersIn);
      if (math) terms.push([2, math.replace(/.*\)/, terms[0][1])]);
      return expect(terms.map(gives)).toEqual([true, true]);
    }
    const terms = figure
      ? pointsShown(figure).map(([, term]) => term)
      : numbersIn(math);
    const [place] = numbersIn(title);
    if (!place)
      return expect(
        terms.every((term, index) => gives([index + 1, term])),
      ).toBe(true);
    while (terms.length < place) terms.push(2 * terms.at(-1) - terms.at(-2));
    expect(answerValue(expected)).toBe(terms.at(-1));
  },

  'piecewise-functions'(problem) {
    const {math, figure, expected} = problem;
    if (!math) return confirmStepGraph(problem);
    const pieces = figure.rows.slice(1).map(row => row.flatMap(mathIn));
    const outputs = numbersIn(math).map(x => {
      const met = pieces.filter(([, condition]) => holdsAt(condition, {x}));
      expect(met).toHaveLength(1);
      return `(${met[0][0].replaceAll('x', `(${x})`)})`;
    });
    expect(holdsAt(`${outputs.join(' + ')} = ${expected.answer}`, {})).toBe(
      true,
    );
  },

  'transform-graphs'({math, expected: {board, targets}}) {
    const marked = board.plots[1].points;
    targets[0].points.forEach(([x, y], index) => {
      const [input, output] = marked[index];
      const [call, inside] = math.match(/f\{(.*)\}/) ?? [];
      if (call) expect(holdsAt(`${inside} = ${input}`, {x})).toBe(true);
      expect(
        holdsAt(call ? math.replace(call, `(${output})`) : math, {x, y}),
      ).toBe(true);
    });
  },
});
