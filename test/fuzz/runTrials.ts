// Prints what came of some random inputs: runTrials.ts <count> <seed>
import {createRandom} from '../../src/course/random';
import {TRIALS} from './trials';

const [count, seed] = process.argv.slice(2).map(Number);
const random = createRandom(seed);
const outcomes: Record<string, number> = {};
const faults: string[] = [];

for (const [name, {share, draw, run}] of Object.entries(TRIALS)) {
  for (let left = (count * share) / 100; left > 0; left--) {
    const input = draw(random);
    try {
      const outcome = `${name} ${run(input)}`;
      outcomes[outcome] = (outcomes[outcome] ?? 0) + 1;
    } catch (thrown) {
      faults.push(
        `${name} ${JSON.stringify(input)}: ${thrown.message ?? JSON.stringify(thrown)}`,
      );
    }
  }
}

console.log(JSON.stringify({outcomes, faults}));
