import type {Message} from '../../../i18n';
import type words from '../../../i18n/locales/en/expressionMoves.json';
import {children} from '../../syntax/walk';
import type {Edit, Site} from './types';

type AimName = keyof typeof words.aims;

const ADDING: Edit['name'][] = ['add', 'addNegatives', 'addUnlikeSigns'];
const PLAIN: Edit['name'][] = ['add', 'multiply', 'divide'];

/** What has moved a sum up the order of operations. */
function groupingOf({parent}: Site): AimName | undefined {
  switch (parent?.node.kind) {
    case 'group':
      return 'inParentheses';
    case 'abs':
      return 'inBars';
    case 'quotient':
      return 'inFraction';
    case 'root':
      return 'underRoot';
    default:
      return undefined;
  }
}

function isAllThatIsLeft({node, parent}: Site): boolean {
  return !parent && children(node).length === 2;
}

/** An aim that comes from where the arithmetic stands, in place of the edit's usual one. */
export function aimAt(site: Site, {name}: Edit): Message | undefined {
  const grouping = ADDING.includes(name) && groupingOf(site);
  if (grouping) return {key: `expressionMoves.aims.${grouping}`};
  return PLAIN.includes(name) && isAllThatIsLeft(site)
    ? {key: 'expressionMoves.aims.alone'}
    : undefined;
}
