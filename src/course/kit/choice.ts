import type {ChoiceOption, Expected} from '../problem';
import type {Random} from '../random';

/** The right option, shuffled in among two or three wrong ones. */
export function choice(
  random: Random,
  right: ChoiceOption,
  wrong: ChoiceOption[],
): Expected {
  const options = random.shuffle([right, ...wrong]);
  return {kind: 'choice', options, rightIndex: options.indexOf(right)};
}
