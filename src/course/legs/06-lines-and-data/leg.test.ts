import {
  median,
  sampleCorrelation,
  standardDeviation,
  sum,
} from 'simple-statistics';
import {holdsAt} from '../../../../test/course/holdsAt';
import {rightText} from '../../../../test/course/options';
import {answerValue, pointsShown} from '../../../../test/course/plotted';
import {numbersIn} from '../../../../test/course/shown';
import {testLeg} from '../../../../test/course/testLeg';
import {mathIn} from '../../prompt';
import surveys from './two-way-tables/words.json';

const correlationOf = points =>
  sampleCorrelation(
    points.map(([x]) => x),
    points.map(([, y]) => y),
  );

function givenPoints({text, figure}) {
  if (figure) return pointsShown(figure);
  return mathIn(text)
    .filter(part => part.includes(','))
    .map(numbersIn);
}

function expectLineThrough(equation, points) {
  expect(points.length).toBeGreaterThan(1);
  expect(points.filter(([x, y]) => !holdsAt(equation, {x, y}))).toEqual([]);
}

function confirmEquation(problem) {
  const points = givenPoints(problem);
  if (points.length === 1) {
    const [[x, y]] = points;
    const [slope] = mathIn(problem.text);
    points.push([x + 1, `${y} + (${slope})`]);
  }
  expectLineThrough(problem.expected.answer, points);
}

function readingsIn(text) {
  const numbers = numbersIn(text);
  if (numbers.length === 4)
    return [numbers.slice(0, 2).reverse(), numbers.slice(2).reverse()];
  const size = Number(text.match(/(\d+)[a-z ]* (each|a day|off it)/)[1]);
  const start = sum(numbers) - size;
  return [
    [0, start],
    [1, /melts|off it|drain/.test(text) ? start - size : start + size],
  ];
}

function spreadAskedOf({text, figure}) {
  if (figure.kind === 'dot-plot')
    return Math.max(...figure.sets.map(set => standardDeviation(set.values)));
  if (figure.kind === 'box-plot') {
    const iqrOf = isNamed => {
      const {five} = figure.sets.find(
        set => text.includes(set.name) === isNamed,
      );
      return five[3] - five[1];
    };
    return text.includes('greater') ? iqrOf(true) - iqrOf(false) : iqrOf(true);
  }
  const {axis, counts} = figure;
  const starts = counts.flatMap((count, bar) =>
    Array(count).fill(axis.min + bar * axis.step),
  );
  const [edge] = numbersIn(text);
  return edge ? starts.filter(start => start >= edge).length : median(starts);
}

function surveyAnswer({text, figure}) {
  const {groups, replies} = surveys.stories.find(
    story => story.groups[0].heading === figure.rows[1][0],
  );
  const cells = figure.rows.slice(1).map(line => line.flatMap(numbersIn));
  const row = cells[groups.findIndex(({noun}) => text.includes(noun))];
  const place = replies.findIndex(({verb}) => text.includes(verb));
  const column = cells.map(line => line[place]);
  if (text.startsWith('How many')) return sum(row ?? column);
  const part = row ? row[place] : sum(column);
  if (text.includes('of all')) return (100 * part) / sum(cells.flat());
  return (100 * part) / sum(text.startsWith('Of the') ? column : row);
}

function modelFor(points) {
  if (points.every(([, y]) => y > 0)) return 'higher';
  if (points.every(([, y]) => y < 0)) return 'lower';
  const middle = median(points.map(([x]) => x));
  const bend = correlationOf(points.map(([x, y]) => [(x - middle) ** 2, y]));
  if (Math.abs(bend) > 0.9) return 'curve';
  return Math.abs(bend) < 0.6 ? 'same' : 'too close to call';
}

function findingOf(text) {
  if (Math.abs(numbersIn(text)[0]) < 0.2) return 'no linear link';
  return text.includes('assigns') ? 'affects' : 'not what is causing';
}

testLeg(6, {
  'find-slope'(problem) {
    const [[x1, y1], [x2, y2]] = givenPoints(problem);
    if (x1 === x2) return expect(problem.expected.answer).toBe('undefined');
    expect(y1 + answerValue(problem.expected) * (x2 - x1)).toBeCloseTo(y2);
  },

  'graph-slope-intercept'({math, expected}) {
    expectLineThrough(math, expected.targets[0].through);
  },

  'write-slope-intercept': confirmEquation,

  'point-slope-form': confirmEquation,

  'linear-models'({text, figure, expected}) {
    if (expected.form !== 'slope-intercept') return;
    expectLineThrough(
      expected.answer,
      figure ? pointsShown(figure) : readingsIn(text),
    );
  },

  'data-spread'(problem) {
    expect(answerValue(problem.expected)).toBeCloseTo(spreadAskedOf(problem));
  },

  'two-way-tables'(problem) {
    expect(answerValue(problem.expected)).toBeCloseTo(surveyAnswer(problem));
  },

  'line-of-fit'({hints, expected: {board, targets}}) {
    const dots = pointsShown(board);
    const direction = hints[1].text.includes('rise') ? 1 : -1;
    expect(targets).toEqual([{kind: 'fit', scatter: dots}]);
    expect(direction * correlationOf(dots)).toBeGreaterThan(0.7);
  },

  'predictions-and-residuals'({title, text, math, figure, expected: {answer}}) {
    const equation = math ?? mathIn(text)[0];
    const [x, actual] = figure?.plots.at(-1).points[0] ?? numbersIn(text);
    const atZero = equation.replace('y =', '').replace('x', '(0)');
    const predictions = {
      'Make a prediction': answer,
      'Predict the change': `${atZero} + (${answer})`,
      'Find the residual': `${actual} - (${answer})`,
    };
    expect(holdsAt(equation, {x, y: predictions[title]})).toBe(true);
  },

  correlation({title, text, figure, expected}) {
    const right = rightText(expected);
    if (title.includes('study'))
      return expect(right).toContain(findingOf(text));
    if (title.includes('model'))
      return expect(right).toContain(modelFor(pointsShown(figure)));
    const [r] = numbersIn(right);
    if (figure)
      return expect(
        Math.abs(correlationOf(pointsShown(figure)) - r),
      ).toBeLessThan(0.12);
    const sizes = expected.options.map(option =>
      Math.abs(numbersIn(option.text)[0]),
    );
    expect(sizes.filter(size => size >= Math.abs(r))).toHaveLength(1);
  },
});
