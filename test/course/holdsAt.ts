import {parse, parseExpr} from '../../src/algebra/syntax/parse';
import {substitute} from '../../src/algebra/syntax/walk';
import {areEquivalent} from '../../src/algebra/value';

/** Whether a statement is true of some numbers: holdsAt('x < y', {x: 1, y: 2}). */
export function holdsAt(statement, values) {
  const entries = Object.entries(values).map(([name, value]) => [
    name,
    parseExpr(String(value)),
  ]);
  return areEquivalent(
    substitute(parse(statement), Object.fromEntries(entries)),
    parse('0 = 0'),
  );
}
