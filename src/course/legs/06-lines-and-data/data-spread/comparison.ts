import type {Random} from '../../../kit';
import words from './words.json';

/** A story of two sets, either of which may be the more spread out. */
export function drawComparison(random: Random) {
  const {first, second, ...story} = random.pick(words.stories);
  const isFirstWide = random.chance(0.5);
  const inOrder = <Item>(wide: Item, narrow: Item): [Item, Item] =>
    isFirstWide ? [wide, narrow] : [narrow, wide];
  const [wide, narrow] = inOrder(first, second);
  return {story: {...story, wide, narrow}, inOrder};
}
