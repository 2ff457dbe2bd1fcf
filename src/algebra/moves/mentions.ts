import type {Message} from '../../i18n';
import {print} from '../syntax/print';
import type {Line} from '../syntax/tree';

/** The math that a sentence names, as the values to fill it with. */
export function printMentions(
  mentions: Record<string, Line>,
): Message['values'] {
  return Object.fromEntries(
    Object.entries(mentions).map(([name, math]) => [name, print(math)]),
  );
}
