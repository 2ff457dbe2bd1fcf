import {joined, num} from '../syntax/build';
import type {Line} from '../syntax/tree';
import {isExpr, mapChildren, places as placesIn} from '../syntax/walk';
import {expandPlusMinus, roundedDigits, valueOf} from '../value';

function placesAfterPoint(node: Line): number {
  if (node.kind !== 'number') return 0;
  const point = node.digits.indexOf('.');
  return point < 0 ? 0 : node.digits.length - point - 1;
}

/** The line with each of its numeric values rounded, and any `±` written out. */
export function roundLine(line: Line, places: number): Line {
  if (line.kind === 'number' && placesAfterPoint(line) <= places) return line;
  const cases = line.kind === 'joined' ? [line] : expandPlusMinus(line);
  if (cases.length > 1)
    return joined(
      'or',
      cases.map(each => roundLine(each, places)),
    );
  if (!isExpr(line)) return mapChildren(line, part => roundLine(part, places));
  const value = valueOf(line);
  const digits = value && roundedDigits(value, places);
  return digits ? num(digits) : line;
}

/** The most decimal places that any number in a line is written to. */
export function placesWritten(line: Line): number {
  return Math.max(...placesIn(line).map(({node}) => placesAfterPoint(node)));
}
