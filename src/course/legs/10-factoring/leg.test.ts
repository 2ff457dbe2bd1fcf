import {numbersIn} from '../../../../test/course/shown';
import {testLeg} from '../../../../test/course/testLeg';

/** The rectangle that the story describes, if the answer is right. */
function sidesOf(text, answer, [first, second]) {
  if (second) {
    const growth = /all around|every side/.test(text) ? 2 * answer : answer;
    return [first + growth, second + growth];
  }
  if (!/twice|three times/.test(text)) return [answer, answer + first];
  const gap = text.includes('less than') ? -first : first;
  return [(answer - gap) / (text.includes('twice') ? 2 : 3), answer];
}

testLeg(10, {
  'factoring-word-problems'({text, expected}) {
    const answer = Number(expected.answer);
    const [area, ...lengths] = numbersIn(text).sort((a, b) => b - a);
    const [width, length] = sidesOf(text, answer, lengths);
    expect(answer).toBeGreaterThan(0);
    expect(width * length).toBe(area);
  },
});
