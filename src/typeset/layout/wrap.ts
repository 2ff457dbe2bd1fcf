import {joinPieces, type Piece} from './row';

type BreaksBefore = (piece: Piece) => boolean;

/** Where a row may break, best first: between cases, then sides, then terms. */
export const BREAKS_AT_SPACES: BreaksBefore[] = [
  ({role, follows}) => role === 'conjunction' || follows === 'separator',
  ({role}) => role === 'relation',
  ({role}) => role === 'operator',
];

const betweenFactors: BreaksBefore = ({mark, follows}) =>
  mark.kind === 'fence' && mark.fence === 'group' && follows === 'operand';

const BREAKS = [...BREAKS_AT_SPACES, betweenFactors];

function split(
  pieces: readonly Piece[],
  breaksBefore: BreaksBefore,
): Piece[][] {
  const chunks: Piece[][] = [];
  for (const piece of pieces) {
    const last = chunks.at(-1);
    if (last && !breaksBefore(piece)) {
      last.push(piece);
    } else {
      chunks.push([piece]);
    }
  }
  return chunks;
}

/** Breaks a row into rows no wider than `room`, as far as it can be broken. */
export function wrap(
  pieces: Piece[],
  room: number,
  breaks = BREAKS,
): Piece[][] {
  const fits = (row: Piece[]) => joinPieces(row).width <= room;
  const [best, ...others] = breaks;
  if (!best || fits(pieces)) {
    return [pieces];
  }
  const rows: Piece[][] = [];
  for (const chunk of split(pieces, best)) {
    const last = rows.at(-1);
    if (last && fits([...last, ...chunk])) {
      last.push(...chunk);
    } else {
      rows.push(...wrap(chunk, room, others));
    }
  }
  return rows;
}
