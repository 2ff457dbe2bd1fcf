import {say} from '../../../i18n';
import {describeMove, nextStep} from '../../solver';
import {parse} from '../../syntax/parse';

const GOAL = {
  task: 'simplify',
  form: 'simplified',
  givens: [],
  moves: ['evaluate'],
};

test.each([
  ['25 - 15 ÷ (2 + 3)', 'Parentheses come first'],
  ['9 - |4 - 25|', 'bars group'],
  ['(4 + 7 + 5)/4', 'fraction bar'],
  ['sqrt(9 + 16)', 'root sign'],
  ['9 × 7', 'two numbers'],
  ['3 + 4 × 5', 'Multiplying comes before'],
  ['4/25 + 2/5', 'same denominator'],
  ['8m - 2 - 5m', '`8m` and `-5m`'],
])('the hints for %s fit its place in the order of work', (text, said) => {
  const line = parse(text);
  const {aim, advice} = describeMove(line, nextStep(line, GOAL).move, GOAL);
  expect(`${say(aim)} ${say(advice)}`).toContain(said);
});
