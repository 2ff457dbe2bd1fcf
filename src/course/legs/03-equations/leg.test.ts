import {numbersIn} from '../../../../test/course/shown';
import {testLeg} from '../../../../test/course/testLeg';

testLeg(3, {
  'equation-word-problems'({text, expected}) {
    if (!text.includes('rectangular')) return;
    const [extra, perimeter] = numbersIn(text).sort((a, b) => a - b);
    const length = Number(expected.answer);
    expect(2 * length + 2 * (length - extra)).toBe(perimeter);
  },
});
