import {parse} from '../../algebra/syntax/parse';
import {isExpr} from '../../algebra/syntax/walk';
import {describeAnswer} from '../../climb/work/solution';
import type {Work} from '../../climb/work/types';
import type {Expected, Problem, Response} from '../../course/problem';
import {describeOption} from '../../course/prompt';
import {describeDrawing} from '../../drawing/describe';
import {t, type Sentence} from '../../i18n';

function describeResponse(response: Response, expected: Expected): Sentence {
  if (response.kind === 'choice' && expected.kind === 'choice') {
    return describeOption(expected.options[response.index] ?? {});
  }
  if (response.kind === 'drawn' && expected.kind === 'drawn') {
    return describeDrawing(expected, response.drawing);
  }
  return response.kind === 'typed' ? `\`${response.text}\`` : '';
}

/** What the climber answered at the graded Check: "You wrote `11`". */
export function givenAnswer({grade, problem}: Work): Sentence {
  const response = grade?.response;
  if (!response) {
    return t('results.given.skipped');
  }
  const answer = describeResponse(response, problem.expected);
  return t(`results.given.${response.kind}`, {answer});
}

/** The answer as the field would have shown it: `x = 4`. */
export function rightAnswer(problem: Problem): Sentence {
  const {expected, lead} = problem;
  const takesLead =
    lead && expected.kind === 'typed' && isExpr(parse(expected.answer));
  return takesLead
    ? `\`${lead} = ${expected.answer}\``
    : describeAnswer(problem);
}
