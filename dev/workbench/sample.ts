import {startWork} from '../../src/climb/work/advance';
import {hintsFor} from '../../src/climb/work/radio';
import {describeAnswer} from '../../src/climb/work/solution';
import {buildProblem} from '../../src/course/build';
import type {Hint, Tier} from '../../src/course/problem';
import {describeOption, promptOf} from '../../src/course/prompt';
import type {Sentence} from '../../src/i18n';

export interface SampleRequest {
  skill: string;
  tier: Tier;
  seed: number;
}

const asText = (sentence: Sentence) => sentence.replaceAll('`', '');

const hintText = ({text, line}: Hint) =>
  asText(line ? `${text} ${line}` : text);

export function sample({skill, tier, seed}: SampleRequest) {
  const problem = buildProblem({skillId: skill, tier, seed});
  const {expected} = problem;
  const hints = hintsFor(startWork(problem, 'practice'));
  return {
    prompt: asText(promptOf(problem)),
    answer: asText(describeAnswer(problem)),
    form: expected.kind === 'typed' ? expected.form : undefined,
    hints: hints.map(hintText),
    hintLine: hints[2].line,
    choices:
      expected.kind === 'choice'
        ? expected.options.map(describeOption).map(asText)
        : undefined,
  };
}
