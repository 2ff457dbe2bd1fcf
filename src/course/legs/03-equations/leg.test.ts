import {expectOnlyRightOption} from '../../../../test/course/options';
import {numbersIn} from '../../../../test/course/shown';
import {testLeg} from '../../../../test/course/testLeg';
import {parse} from '../../../algebra/syntax/parse';
import {areEquivalent} from '../../../algebra/value';
import {mathIn} from '../../prompt';

const SIGNS = {Add: '+', Sub: '-', Mul: '*', Div: '/'};

const areSame = (a, b) => areEquivalent(parse(a), parse(b));
const symbolsOf = notation => [...notation].sort().join('');

function explains(reason, before, after) {
  const [sides, newSides] = [before, after].map(line => line.split(' = '));
  const sign = SIGNS[reason.slice(0, 3)];
  const change = sign ? `${sign} ${numbersIn(before)[0]}` : '';
  const fits = sides.every((side, index) =>
    areSame(`(${side}) ${change}`, newSides[index]),
  );
  const isReordered = symbolsOf(before) === symbolsOf(after);
  return fits && isReordered === reason.startsWith('Commutative');
}

testLeg(3, {
  'justify-steps'({text, math, expected}) {
    const {options} = expected;
    const lines = [math, ...options.flatMap(option => mathIn(option.text))];
    expectOnlyRightOption(expected, (option, index) =>
      math
        ? !areSame(lines[index], lines[index + 1])
        : explains(option.text, ...mathIn(text)),
    );
  },
  'equation-word-problems'({text, expected}) {
    if (!text.includes('rectangular')) return;
    const [extra, perimeter] = numbersIn(text).sort((a, b) => a - b);
    const length = Number(expected.answer);
    expect(2 * length + 2 * (length - extra)).toBe(perimeter);
  },
});
