import {buildProblem} from '../../src/course/build';
import {TIERS} from '../../src/course/problem';
import * as workbench from './index';
import {transcriptOf} from './transcript';

const USAGE = `Usage:
  npm run workbench -- check '{"expected": "3/2", "form": "lowest-terms", "typed": "6/4"}'
  npm run workbench -- solve '{"task": "solve", "input": "2x + 3 = 11"}'
  npm run workbench -- sample '{"skill": "two-step-equations", "tier": "easy", "seed": 1}'
  npm run workbench -- diagnose '{"task": "solve", "input": "x + 7 = 12", "typed": "19"}'
  npm run workbench -- grade '{"line": "y = 2x - 3", "points": [[0, -3], [2, 1]]}'
  npm run workbench -- read <skill> [problems per tier] [first seed]`;

function readSkill(skillId: string, count = '1', firstSeed = '0') {
  for (const tier of TIERS) {
    for (let index = 0; index < Number(count); index++) {
      const seed = Number(firstSeed) + index;
      console.log(`\n# ${skillId}, ${tier}, seed ${seed}`);
      console.log(transcriptOf(buildProblem({skillId, tier, seed})));
    }
  }
}

const [command, argument, ...rest] = process.argv.slice(2);
const [, run] =
  Object.entries(workbench).find(([name]) => name === command) ?? [];

if (command === 'read' && argument) {
  readSkill(argument, ...rest);
} else if (run && argument) {
  console.log(JSON.stringify(run(JSON.parse(argument)), null, 2));
} else {
  console.error(USAGE);
  process.exitCode = 1;
}
