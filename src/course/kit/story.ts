import type {Form} from '../../algebra/check/types';
import type {MistakeId} from '../../algebra/mistakes/ids';
import type {Task} from '../../algebra/moves/types';
import type {Notation} from '../../algebra/syntax/tree';
import type {Sentence} from '../../i18n';
import type {Opening} from '../problem';
import type {Sketch} from './sketch';
import words from './words.json';

type WordsOf<Kind> = Omit<Extract<Opening, {kind: Kind}>, 'kind'>;

type ModelWords = Pick<WordsOf<'write'>, 'aim' | 'advice' | 'why' | 'outline'>;

/** A misreading of the story: the model it gives, if any, and the answer. */
interface Slip {
  id: MistakeId;
  model?: Notation;
  answer: Notation;
}

/** The climber picks the formula, or the conversion, from among wrong turns. */
export function pickOpening(openingWords: WordsOf<'pick'>): Opening {
  return {kind: 'pick', ...openingWords};
}

/** The climber types the story's expression, equation or inequality. */
export function writeOpening(
  modelWords: ModelWords,
  slips: Slip[] = [],
): Opening {
  const mistakes = slips.flatMap(({id, model}) =>
    model ? {id, answer: model} : [],
  );
  return {kind: 'write', ...words.writeModel, ...modelWords, mistakes};
}

interface Story extends Pick<Sketch, 'figure' | 'hints' | 'ending'> {
  title?: Sentence;
  text: Sentence;
  model: Notation;
  modelWords: ModelWords;
  /** Without them, the model is an equation in x, solved in lowest terms. */
  goal?: {task: Task; form: Form; unknown?: string};
  answer: Notation;
  alsoRight?: Notation[];
  slips: Slip[];
}

const SOLVE_FOR_X = {
  task: 'solve',
  form: 'lowest-terms',
  unknown: 'x',
} as const;

/**
 * Write the model, then work it. Where the question asks for something other
 * than the model's result, `hints` and `ending` lead the rest of the way.
 */
export function storyProblem(story: Story): Sketch {
  const {
    model,
    modelWords,
    goal = SOLVE_FOR_X,
    answer,
    alsoRight,
    slips,
    ...shown
  } = story;
  return {
    title: words.titles.story,
    ...shown,
    stages: [{...goal, opening: writeOpening(modelWords, slips), start: model}],
    expected: {
      kind: 'typed',
      answer,
      form: goal.form,
      unknown: goal.unknown,
      isRule: goal.task !== 'solve',
      alsoRight,
    },
    mistakes: slips.map(slip => ({id: slip.id, answer: slip.answer})),
  };
}
