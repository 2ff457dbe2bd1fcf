import {sum} from '../../../syntax/build';
import {isStacked} from '../../../syntax/precedence';
import {print} from '../../../syntax/print';
import {ONE} from '../../../value/rational';
import {allows} from '../sites';
import {
  allFactors,
  isLetter,
  partsOfSum,
  type TermParts,
  UNIT_TERM,
} from '../terms/parts';
import {over, toTerm, writeTerm} from '../terms/write';
import type {Edit, Site} from '../types';

const lettersBelow = ({bottom}: TermParts) =>
  print(writeTerm({...UNIT_TERM, top: bottom}));

/** `y/10 - 1/3` as `(3y - 10)/30`, where adding the fractions is the whole task. */
export function joinFractions(site: Site<'sum'>): Edit | undefined {
  const {node, parent, goal} = site;
  if (parent || !node.terms.every(({expr}) => isStacked(expr)))
    return undefined;
  const isAsked = goal.task === 'simplify' && goal.form === 'simplified';
  if (!isAsked || !allows(site, 'common-denominator')) return undefined;

  const terms = partsOfSum(node);
  const [first, second] = terms;
  if (!first || !second) return undefined;
  const fits = (term: TermParts) =>
    allFactors(term).every(isLetter) &&
    lettersBelow(term) === lettersBelow(first);
  if (!terms.every(fits)) return undefined;
  return {
    id: 'common-denominator',
    name: 'joinFractions',
    make() {
      const common = terms.reduce(
        (lcm, term) => lcm.lcm(term.coefficient.d),
        ONE,
      );
      const bottom = writeTerm({
        ...UNIT_TERM,
        coefficient: common,
        top: first.bottom,
      });
      const tops = terms.map(term =>
        toTerm({
          ...term,
          coefficient: term.coefficient.mul(common),
          bottom: [],
        }),
      );
      return {
        work: sum(
          tops.map(({sign, expr}) => ({sign, expr: over(expr, bottom)})),
        ),
        result: over(sum(tops), bottom),
      };
    },
  };
}
