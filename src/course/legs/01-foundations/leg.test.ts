import {mean, median} from 'simple-statistics';
import {numbersIn} from '../../../../test/course/shown';
import {testLeg} from '../../../../test/course/testLeg';
import {parseExpr} from '../../../algebra/syntax/parse';
import {rationalOf} from '../../../algebra/value';
import {mathIn} from '../../prompt';

function centerAskedFor({text, figure}) {
  const values =
    figure.kind === 'table'
      ? figure.rows[1].slice(1).map(Number)
      : figure.sets[0].values;
  const all = [...values, ...numbersIn(text)];
  if (text.includes('above the median')) return mean(all) - median(all);
  if (text.includes('go up')) return mean(all) - mean(values);
  return text.includes('median') ? median(all) : mean(all);
}

function amountAskedFor({title, text}) {
  const [percent] = numbersIn(text.match(/\d+%/)?.[0] ?? '');
  const [amount, later] = numbersIn(text.replace(/\d+%/, ''));
  if (text.includes('increase')) return 100 * (later / amount - 1);
  if (text.includes('decrease')) return 100 * (1 - later / amount);
  if (title.includes('part')) return (amount * percent) / 100;
  if (title.includes('whole')) return (amount * 100) / percent;
  return amount * (1 + (/ off| cut/.test(text) ? -percent : percent) / 100);
}

testLeg(1, {
  'number-line-points'({text = '', math, expected}) {
    const shown = (math?.split(', ') ?? mathIn(text)).map(notation =>
      rationalOf(parseExpr(notation)).valueOf(),
    );
    const [first, second = -first] = text.includes('opposite of')
      ? shown.map(value => -value)
      : shown;
    expect(expected.targets[0].values).toEqual([first, second]);
  },
  'percent-problems'(problem) {
    expect(Number(problem.expected.answer)).toBeCloseTo(
      amountAskedFor(problem),
    );
  },
  'mean-and-median'(problem) {
    expect(Number(problem.expected.answer)).toBeCloseTo(
      centerAskedFor(problem),
    );
  },
});
