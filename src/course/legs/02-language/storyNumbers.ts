import {fill} from '../../kit';
import type {Random} from '../../kit';

/** A story that lists the amounts that its `{{a}}` and `{{b}}` may be. */
export interface Numbered {
  as: number[];
  bs?: number[];
}

/** Fills a story with its own amounts. Equal ones could not be told apart. */
export function withNumbers<Story extends Numbered>(
  random: Random,
  story: Story & {x: string},
): Story | undefined {
  const a = random.pick(story.as);
  const b = random.pick(story.bs ?? [0]);
  return a === b ? undefined : fill(story, {a, b, x: story.x});
}
