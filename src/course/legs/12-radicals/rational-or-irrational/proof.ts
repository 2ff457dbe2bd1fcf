import {choice, fill} from '../../../kit';
import type {Draw} from '../../../kit';
import {RADICANDS} from '../radicals';
import words from './words.json';

/** Numbers built on a root, each with the way back from `r` to that root. */
function claimsAbout(root: string, a: number, b: number) {
  const [added, taken, times, over] = [
    `r + ${a}`,
    `r - ${a}`,
    `${a}r`,
    `r/${a}`,
  ];
  const oneStep = [added, taken, times, over];
  const [sumBack, differenceBack] = [`(r - ${b})/${a}`, `(r + ${b})/${a}`];
  const twoSteps = [sumBack, differenceBack, `r/${a} - ${b}`, `r/${a} + ${b}`];
  return [
    {number: `${a} + ${root}`, back: taken, ways: oneStep},
    {number: `${root} - ${a}`, back: added, ways: oneStep},
    {number: `${a}${root}`, back: over, ways: oneStep},
    {number: `${root}/${a}`, back: times, ways: oneStep},
    {number: `${b} + ${a}${root}`, back: sumBack, ways: twoSteps},
    {number: `${a}${root} - ${b}`, back: differenceBack, ways: twoSteps},
  ];
}

/** If 3 + √2 were a rational r, then √2 would be the rational r − 3. */
export const finishTheProof: Draw = random => {
  const root = `sqrt(${random.pick(RADICANDS)})`;
  const claims = claimsAbout(root, random.integer(2, 9), random.integer(1, 9));
  const {number, back, ways} = random.pick(claims);
  const option = (way: string) => ({text: `\`${way}\``});
  return {
    ...fill(words.proof, {number, root, back}),
    expected: choice(
      random,
      option(back),
      ways.filter(way => way !== back).map(option),
    ),
  };
};
