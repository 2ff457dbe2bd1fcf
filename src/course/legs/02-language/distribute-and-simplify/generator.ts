import {sum} from 'simple-statistics';
import {math, oneOf, pickUnknown, simplification} from '../../../kit';
import type {Draw, Random, SkillGenerator} from '../../../kit';

/** A part of the line, and the ax + b that it comes to. */
interface Piece {
  write: (x: string) => string;
  a: number;
  b: number;
}

const constant = (b: number): Piece => ({write: () => `(${b})`, a: 0, b});

const term = (a: number): Piece => ({write: x => `(${a})${x}`, a, b: 0});

function group(factor: number, a: number, b: number): Piece {
  return {
    write: x => `(${factor})(${a}${x} + (${b}))`,
    a: factor * a,
    b: factor * b,
  };
}

function anyGroup(random: Random, factor: number): Piece {
  return group(factor, random.integer(1, 4), random.signed(1, 7));
}

function sumOf(drawPieces: (random: Random) => Piece[]): Draw {
  return random => {
    const x = pickUnknown(random);
    const pieces = drawPieces(random);
    const a = sum(pieces.map(piece => piece.a));
    const b = sum(pieces.map(piece => piece.b));
    if (a === 0) return undefined;
    const start = pieces.map(piece => piece.write(x)).join(' + ');
    return simplification(math`${start}`, math`${a}${x} + ${b}`);
  };
}

/** 3(x + 4) */
const oneGroup = sumOf(random => [
  group(
    random.integer(2, 9),
    random.pick([1, 1, 1, 2, 3]),
    random.signed(1, 9),
  ),
]);

/** 2(3x − 1) + 5x */
const groupAndTerm = sumOf(random =>
  random.shuffle([
    anyGroup(random, random.integer(2, 6)),
    term(random.signed(1, 9)),
  ]),
);

/** −4(x + 2) + 9 */
const groupAndNumber = sumOf(random => [
  anyGroup(random, random.signed(2, 6)),
  constant(random.signed(2, 12)),
]);

/** 7 − 3(2x − 5) − (x + 4) */
const twoTakenAway = sumOf(random => [
  constant(random.integer(2, 9)),
  anyGroup(random, -random.integer(2, 4)),
  anyGroup(random, -1),
]);

/** 4(x + 2) − 3(2x − 1) */
const difference = sumOf(random => [
  anyGroup(random, random.signed(2, 5)),
  anyGroup(random, -random.integer(1, 5)),
]);

/** 5x − (3x − 7) + 2 */
const groupBetween = sumOf(random => [
  term(random.integer(2, 9)),
  anyGroup(random, -random.integer(1, 4)),
  constant(random.signed(1, 9)),
]);

export const distributeAndSimplify: SkillGenerator = {
  easy: oneGroup,
  medium: oneOf(groupAndTerm, groupAndNumber),
  hard: oneOf(twoTakenAway, difference, groupBetween),
};
