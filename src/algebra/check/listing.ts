import {inRunsOf} from '../../utils/lists';
import {joined} from '../syntax/build';
import {isEquation, isSystem, statementsIn} from '../syntax/statements';
import type {Line} from '../syntax/tree';
import {letters} from '../syntax/walk';

const givesOneLetter = (line: Line) =>
  isEquation(line) && letters(line).length === 1;

/**
 * People join solutions with "and", "or", commas and semicolons alike. Nobody
 * means `x = 7` and `x = -7` at once, so a letter that comes up again starts
 * another solution.
 */
export function asListed(typed: Line, answer: Line): Line {
  if (typed.kind !== 'joined') return typed;
  const {length} = letters(typed);
  if (length === 0 || isSystem(answer)) return typed;
  const parts = statementsIn(typed);
  if (parts.length === length || !parts.every(givesOneLetter)) return typed;
  const solutions = inRunsOf(length, parts);
  const isWhole = (solution: Line[]) => letters(...solution).length === length;
  return solutions.every(isWhole)
    ? joined(
        'or',
        solutions.map(solution => joined('and', solution)),
      )
    : typed;
}
