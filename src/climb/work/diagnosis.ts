import {judge} from '../../algebra/check/judge';
import type {MistakeId} from '../../algebra/mistakes/ids';
import type {Line} from '../../algebra/syntax/tree';
import type {
  Expected,
  LikelyMistake,
  Problem,
  Response,
} from '../../course/problem';
import {gradeDrawing} from '../../drawing/grade';
import {say, type Sentence} from '../../i18n';
import type {AtLine} from './place';

function leadsTo(
  expected: Expected,
  mistake: LikelyMistake,
  response: Response,
): boolean {
  if (expected.kind === 'typed' && response.kind === 'typed') {
    if (!('answer' in mistake)) return false;
    const {unknown} = expected;
    const key = {answer: mistake.answer, form: 'any', unknown} as const;
    return judge(key, response.text).kind === 'correct';
  }
  if (expected.kind === 'drawn' && response.kind === 'drawn') {
    if (!('targets' in mistake)) return false;
    const key = {...expected, targets: mistake.targets};
    return gradeDrawing(key, response.drawing) === 'correct';
  }
  return false;
}

/** The slip that produces exactly this wrong response, if there is one. */
export function nameMistake(
  {expected, mistakes}: Problem,
  response: Response,
): MistakeId | undefined {
  if (expected.kind === 'choice' && response.kind === 'choice') {
    return expected.options[response.index]?.mistake;
  }
  return mistakes.find(mistake => leadsTo(expected, mistake, response))?.id;
}

/** What to say of a typed line that does not follow from the one above. */
export function diagnoseLine(_place: AtLine, _line: Line): Sentence {
  return say({key: 'radio.ownLine.differs'});
}
