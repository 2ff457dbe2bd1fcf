import type {Notation} from '../../../algebra/syntax/tree';
import type {Offer, Work} from '../../../climb/work/types';
import type {Message} from '../../../i18n';

/** What has its turn beside the problem. `input` is the keypad or the drawing board. */
export type Panel = 'moves' | 'input' | 'radio' | 'why';

/** What the keypad is typing. */
export type Field = 'answer' | 'ownLine' | 'reply';

export type Mark = 'correct' | 'wrong' | 'fix';

/** A field keeps its mark for as long as it holds the text that earned it. */
export interface Rejection {
  text: Notation;
  mark: Mark;
}

/** How a problem is being looked at. None of it needs to outlive the screen. */
export interface PracticeView {
  /** Absent until the climber chooses one. */
  panel?: Panel;
  field: Field;
  /** The move whose question is being asked. */
  asking?: Offer;
  rejections: Partial<Record<Field, Rejection>>;
  /** Why the last key was refused. */
  keyRefusal?: Message;
  isScratching: boolean;
}

export const BACK_TO_ANSWER: Partial<PracticeView> = {
  field: 'answer',
  asking: undefined,
  panel: undefined,
};

/** Whether a field is waiting for keys. */
export function takesTyping(
  work: Work,
  {field, isScratching}: PracticeView,
): boolean {
  const hasField = field !== 'answer' || work.problem.expected.kind === 'typed';
  return hasField && work.status === 'open' && !isScratching;
}

/**
 * When an open problem's card takes the room of the sky. Where all that follows the
 * card scrolls with it, only the card alone can, or its Close would scroll away.
 */
export type SkyCover = 'never' | 'whenAlone' | 'aboveInput' | 'always';

interface Room {
  isTight: boolean;
  coversSky: SkyCover;
  /** Whether moves and input can stay open together. */
  fitsAll: boolean;
}

/** Which parts of the screen show. On phones, moves, keypad and help take turns. */
export function shownParts(
  work: Work,
  view: PracticeView,
  hasOffers: boolean,
  {isTight, coversSky, fitsAll}: Room,
) {
  const kind = view.field === 'answer' ? work.problem.expected.kind : 'typed';
  const isOpen = work.status === 'open';
  // On a small phone, or under a figure, the keypad would leave a diagnosis no room.
  const isFull = isTight || work.problem.figure !== undefined;
  const needsRoom = isFull && work.feedback?.kind === 'wrong';
  const hasMovesFirst =
    hasOffers && (kind !== 'drawn' || work.steps.length > 0);
  const leadsWithMoves =
    view.field === 'answer' && (hasMovesFirst || needsRoom);
  const panel = view.panel ?? (leadsWithMoves ? 'moves' : 'input');
  const sharesWithBoard = kind === 'drawn' && panel === 'input' && !isTight;
  const moves = hasOffers && (fitsAll || panel === 'moves' || sharesWithBoard);
  const isClear = !view.isScratching;
  const radio = isOpen && panel === 'radio' && work.hintLevel > 0;
  const isHelping = radio || panel === 'why';
  const keypad = kind === 'typed' && (fitsAll || (isOpen && panel === 'input'));
  const board =
    isClear && kind === 'drawn' && !(isTight && (moves || isHelping));
  const coverings = {
    never: false,
    whenAlone: (keypad || board) && view.field === 'answer' && !work.feedback,
    aboveInput: keypad || board,
    always: true,
  };
  return {
    sky: !(isOpen && coverings[coversSky]),
    moves: isClear && moves,
    keypad,
    board,
    radio: isClear && radio,
    why: isClear && panel === 'why',
  };
}

export type ShownParts = ReturnType<typeof shownParts>;
