import type {MistakeId} from '../../../../algebra/mistakes/ids';
import {oneOf} from '../../../kit';
import type {Draw, Sketch, SkillGenerator} from '../../../kit';
import {withNumbers, type Numbered} from '../storyNumbers';
import words from './words.json';

/** The phrases and stories that come to one kind of expression, its `line`. */
interface Shape extends Pick<Sketch, 'hints' | 'ending'> {
  line: string;
  misread?: {line: string};
  stories: (Numbered & {x: string; text: string})[];
}

function writing({stories, ...shape}: Shape, slip?: MistakeId): Draw {
  return random => {
    const story = withNumbers(random, {...shape, ...random.pick(stories)});
    if (!story) return undefined;
    const {text, line, misread, hints, ending} = story;
    return {
      title: words.title,
      text,
      expected: {kind: 'typed', answer: line, form: 'any', isRule: true},
      hints,
      ending,
      mistakes: slip && misread ? [{id: slip, answer: misread.line}] : [],
    };
  };
}

export const writeExpressions: SkillGenerator = {
  easy: oneOf(
    writing(words.sum),
    writing(words.product),
    writing(words.numberTaken, 'order-reversed'),
    writing(words.letterTaken, 'order-reversed'),
    writing(words.quotient, 'order-reversed'),
  ),
  medium: oneOf(
    writing(words.startPlusRate, 'rate-start-swap'),
    writing(words.startMinusRate, 'order-reversed'),
    writing(words.lessThanProduct, 'order-reversed'),
  ),
  hard: oneOf(
    writing(words.sharedDifference, 'missing-group'),
    writing(words.timesSum, 'missing-group'),
    writing(words.timesDifference, 'missing-group'),
  ),
};
