import {
  expectLargestInLongRun,
  familyOf,
  outputOf,
  outputsIn,
} from '../../../../test/course/growth';
import {holdsAt} from '../../../../test/course/holdsAt';
import {rightText} from '../../../../test/course/options';
import {numbersIn} from '../../../../test/course/shown';
import {testLeg} from '../../../../test/course/testLeg';
import {mathIn} from '../../prompt';

const NAMED_FACTORS = {doubles: 2, triples: 3, halves: 0.5};

function factorIn(text) {
  const [verb] = text.match(/doubles|triples|halves/) ?? [];
  if (verb) return NAMED_FACTORS[verb];
  const rate = numbersIn(text)[1] / 100;
  return /loses|shrinks|clears|drops/.test(text) ? 1 - rate : 1 + rate;
}

testLeg(8, {
  'scientific-notation'({text, expected}) {
    if (!text) return;
    const [a, b] = mathIn(text).map(amount => outputOf(amount, 0));
    const isCount = /flakes|fit|grains/.test(text);
    const asked = isCount ? Math.max(a, b) / Math.min(a, b) : a * b;
    expect(outputOf(expected.answer, 0) / asked).toBeCloseTo(1, 9);
  },

  'geometric-sequences'({title, math, figure, expected}) {
    const terms = [1, 2, 3, 4].map(n => outputOf(expected.answer, n));
    if (math) {
      const [first, step] = math.split(';').map(part => part.split('=')[1]);
      const next = term => outputOf(step.replace('a_(n-1)', 'x'), term);
      expect(terms.slice(0, 3)).toEqual([
        Number(first),
        next(terms[0]),
        next(terms[1]),
      ]);
    } else if (title.includes('rule')) {
      expect(terms).toEqual(outputsIn(figure));
    } else {
      const shown = outputsIn(figure);
      while (shown.length < numbersIn(title)[0])
        shown.push((shown.at(-1) * shown[1]) / shown[0]);
      expect(terms[0]).toBe(shown.at(-1));
    }
  },

  'graph-exponentials'({title, text, expected}) {
    const [{points, curve}] = expected.targets;
    expect(points.map(([x]) => x)).toEqual(numbersIn(text));
    for (const [x, y] of points) {
      expect(holdsAt(mathIn(title)[0], {x, y})).toBe(true);
      expect(curve.scale * curve.base ** x + curve.shift).toBeCloseTo(y);
    }
  },

  'growth-and-decay'({text, figure, expected}) {
    if (figure) {
      expect([0, 1, 2, 3].map(t => outputOf(expected.answer, t))).toEqual(
        outputsIn(figure),
      );
      return;
    }
    const [start, , steps = 3] = numbersIn(text);
    const error =
      outputOf(expected.answer, steps) - start * factorIn(text) ** steps;
    expect(Math.abs(error)).toBeLessThan(0.00501);
  },

  'linear-or-exponential'({title, text, figure, expected}) {
    if (figure) {
      const counts =
        figure.plots?.[0].points.map(([, y]) => y) ?? outputsIn(figure);
      const family = familyOf(counts);
      expect(rightText(expected)).toBe(
        ['Linear', 'Exponential'].includes(family) ? family : 'Neither',
      );
    } else if (title.includes('long run')) {
      expectLargestInLongRun(expected);
    } else {
      const model = mathIn(text).find(part => part !== 't');
      const change =
        Math.round((100 * outputOf(model, 1)) / outputOf(model, 0)) - 100;
      expect(rightText(expected)).toBe(
        `${change > 0 ? 'Grows' : 'Falls'} by ${Math.abs(change)}%`,
      );
    }
  },
});
