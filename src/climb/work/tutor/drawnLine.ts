import {
  joined,
  letter,
  negative,
  num,
  phrase,
  plus,
  product,
  relation,
} from '../../../algebra/syntax/build';
import type {Line, RelationSign} from '../../../algebra/syntax/tree';
import type {Interval} from '../../../drawing/figure';
import {roundTo} from '../../../drawing/numbers';
import type {Drawing, DrawnCurve} from '../../../drawing/types';

const coordinate = (value: number) => num(roundTo(value, 4));

function stretchOf({from, to}: Interval, name: string): Line {
  const bound = (sign: RelationSign, at: number) =>
    relation(letter(name), sign, coordinate(at));
  const lower = from && bound(from.isClosed ? '>=' : '>', from.at);
  const upper = to && bound(to.isClosed ? '<=' : '<', to.at);
  const bounds = [lower, upper].filter(each => each !== undefined);
  return bounds.length > 0 ? joined('and', bounds) : phrase('all-real-numbers');
}

function signOfShading(isAbove: boolean, isDashed = false): RelationSign {
  if (isAbove) return isDashed ? '>' : '>=';
  return isDashed ? '<' : '<=';
}

/** `run · y = rise · x + offset`, which keeps a slope such as 1/3 exact. */
function edgeOf({handles, inside, isDashed}: DrawnCurve): Line | undefined {
  if (!handles) return undefined;
  const [[x1, y1], [x2, y2]] =
    handles[0][0] < handles[1][0] ? handles : [handles[1], handles[0]];
  const [run, rise] = [x2 - x1, y2 - y1];
  const offset = run * y1 - rise * x1;
  const sign = inside
    ? signOfShading(run * inside[1] - rise * inside[0] > offset, isDashed)
    : '=';
  const term = (size: number, name: string) =>
    product([coordinate(size), letter(name)]);
  return relation(
    plus(term(run, 'y'), negative(term(rise, 'x'))),
    sign,
    coordinate(offset),
  );
}

/** What a shaded number line, a line or a half-plane says, as algebra. */
export function drawnLine(
  [part, another]: Drawing,
  unknown = 'x',
): Line | undefined {
  if (another) return undefined;
  if (part?.kind === 'curve') return edgeOf(part);
  if (part?.kind !== 'intervals' || part.intervals.length === 0)
    return undefined;
  return joined(
    'or',
    part.intervals.map(interval => stretchOf(interval, unknown)),
  );
}
