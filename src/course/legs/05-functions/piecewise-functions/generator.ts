import type {Notation} from '../../../../algebra/syntax/tree';
import {
  calculationStage,
  expectNumber,
  fill,
  numeral,
  oneOf,
  operand,
} from '../../../kit';
import type {Draw, Random, Sketch, SkillGenerator} from '../../../kit';
import type {LikelyMistake, Stage} from '../../../problem';
import {
  drawQuadraticRule,
  linearRule,
  type FunctionRule,
} from '../functionRules';
import {oneCost, twoCosts} from './stepGraphs';
import words from './words.json';

interface Piece extends FunctionRule {
  condition: Notation;
}

/** An input, and the piece that it belongs to. */
interface Use {
  input: number;
  piece: Piece;
}

const drawLinearRule = (random: Random) =>
  linearRule(random.pick([1, 2, 3, 4, 5, -1, -2, -3]), random.signed(1, 9));

/** Two pieces, with an input inside each and one on the boundary. */
function drawTwoPieces(random: Random, leftRule: FunctionRule) {
  const boundary = random.integer(-3, 4);
  const closesLeft = random.chance(0.5);
  const left = {
    ...leftRule,
    condition: `x ${closesLeft ? '<=' : '<'} ${boundary}`,
  };
  const right = {
    ...drawLinearRule(random),
    condition: `x ${closesLeft ? '>' : '>='} ${boundary}`,
  };
  const below = {input: boundary - random.integer(1, 3), piece: left};
  const above = {input: boundary + random.integer(1, 5), piece: right};
  return {
    pieces: [left, right],
    inside: random.pick([below, above]),
    onBoundary: {input: boundary, piece: closesLeft ? left : right},
    acrossBoundary: closesLeft ? above : below,
  };
}

function choosePiece(pieces: Piece[], {input, piece}: Use): Stage {
  const valuesOf = ({written, condition}: Piece) => ({
    input,
    rule: written,
    condition,
  });
  const wrongTurns = pieces
    .filter(other => other !== piece)
    .map(other => fill(words.wrongPiece, valuesOf(other)));
  const opening = {...fill(words.piece, valuesOf(piece)), wrongTurns};
  return {
    ...calculationStage(opening, piece.written),
    givens: [`x = ${input}`],
  };
}

function showPieces(pieces: Piece[]): Pick<Sketch, 'title' | 'figure'> {
  const rows = pieces.map(({written, condition}) => [
    `\`${written}\``,
    `\`${condition}\``,
  ]);
  return {
    title: words.title,
    figure: {kind: 'table', headings: 'top', rows: [words.headings, ...rows]},
  };
}

/** What the other rules give for an input, added to the `rest` of the answer. */
function wrongRules(
  id: LikelyMistake['id'],
  pieces: Piece[],
  {input, piece}: Use,
  rest = 0,
): LikelyMistake[] {
  return pieces
    .filter(other => other !== piece)
    .map(other => ({id, answer: numeral(other.at(input) + rest)}));
}

function oneOutput(
  pieces: Piece[],
  use: Use,
  slip: LikelyMistake['id'],
): Sketch {
  return {
    ...showPieces(pieces),
    math: `f{${use.input}}`,
    stages: [choosePiece(pieces, use)],
    expected: expectNumber(use.piece.at(use.input)),
    mistakes: wrongRules(slip, pieces, use),
  };
}

const insideAPiece: Draw = random => {
  const {pieces, inside} = drawTwoPieces(random, drawLinearRule(random));
  return oneOutput(pieces, inside, 'wrong-piece');
};

/** f(−2) + f(0), where −2 is the boundary. */
const sumOfOutputs: Draw = random => {
  const {pieces, onBoundary, acrossBoundary} = drawTwoPieces(
    random,
    drawQuadraticRule(random),
  );
  const first = onBoundary.piece.at(onBoundary.input);
  const second = acrossBoundary.piece.at(acrossBoundary.input);
  if (first === 0 || second === 0) return undefined;
  const answer = first + second;
  return {
    ...showPieces(pieces),
    math: `f{${onBoundary.input}} + f{${acrossBoundary.input}}`,
    stages: [onBoundary, acrossBoundary].map(use => choosePiece(pieces, use)),
    ...fill(words.total, {total: `${first} + ${operand(second)}`, answer}),
    expected: expectNumber(answer),
    mistakes: [
      ...wrongRules('endpoint-type', pieces, onBoundary, second),
      ...wrongRules('wrong-piece', pieces, acrossBoundary, first),
    ],
  };
};

const boundaryOfThree: Draw = random => {
  const low = random.integer(-5, 0);
  const high = low + random.integer(3, 6);
  const closesLeft = random.chance(0.5);
  const [upTo, past, beyond] = closesLeft
    ? ['<=', '<', '>']
    : ['<', '<=', '>='];
  const pieceFor = (condition: Notation) => ({
    ...drawLinearRule(random),
    condition,
  });
  const left = pieceFor(`x ${upTo} ${low}`);
  const middle = pieceFor(`${low} ${past} x ${upTo} ${high}`);
  const right = pieceFor(`x ${beyond} ${high}`);
  const use = random.pick([
    {input: low, piece: closesLeft ? left : middle},
    {input: high, piece: closesLeft ? middle : right},
  ]);
  if (new Set([left.written, middle.written, right.written]).size < 3)
    return undefined;
  return oneOutput([left, middle, right], use, 'endpoint-type');
};

export const piecewiseFunctions: SkillGenerator = {
  easy: insideAPiece,
  medium: oneOf(sumOfOutputs, boundaryOfThree),
  hard: oneOf(oneCost, twoCosts),
};
