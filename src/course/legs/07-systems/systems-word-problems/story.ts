import type {MistakeId} from '../../../../algebra/mistakes/ids';
import type {Notation} from '../../../../algebra/syntax/tree';
import type {Point} from '../../../../drawing/figure';
import type {Sentence} from '../../../../i18n';
import {fill, math, pairOf, storyProblem} from '../../../kit';
import type {Sketch, Values} from '../../../kit';
import {inStandardForm, type Linear} from '../lines';
import {crossingOf} from '../system';
import words from './words.json';

/** The two equations that a misreading of the story gives. */
export type Misreading = [id: MistakeId, first: Linear, second: Linear];

interface SystemStory {
  story: {text: Sentence; rows?: Sentence[][]};
  modelWords: {
    aim: Sentence;
    advice: Sentence;
    why: Sentence;
    outline: Notation;
  };
  values: Values;
  equations: [Notation, Notation];
  point: Point;
  misreadings: Misreading[];
}

function slipsOf([id, first, second]: Misreading) {
  const crossing = crossingOf(first, second);
  if (!crossing) return [];
  const [x, y] = crossing;
  const model = `${inStandardForm(first)}; ${inStandardForm(second)}`;
  return [{id, model, answer: math`(${x}, ${y})`}];
}

export function systemStory(facts: SystemStory): Sketch | undefined {
  const {story, modelWords, values, equations, point, misreadings} = facts;
  const [x, y] = point;
  if (x === y) return undefined;
  const {text, rows} = fill(story, values);
  return storyProblem({
    title: words.title,
    text,
    figure: rows && {kind: 'table', rows, headings: 'both'},
    model: equations.join('; '),
    modelWords: fill({...modelWords, ask: words.ask}, values),
    goal: {task: 'solve', form: 'lowest-terms'},
    answer: pairOf(point),
    slips: [
      ...misreadings.flatMap(slipsOf),
      {id: 'order-reversed', answer: pairOf([y, x])},
    ],
  });
}
