import type {Notation} from '../../algebra/syntax/tree';
import type {Sentence} from '../../i18n';
import type {Problem, Tier} from '../problem';
import type {Random} from '../random';

/** Radio's three levels, where no move can supply them. */
export interface WrittenHints {
  aim: Sentence;
  advice: Sentence;
  next: Sentence;
  /** Shown with `next`: work undone, or with blanks. */
  line?: Notation;
}

/** The part of a problem that only its generator knows. */
export interface Sketch
  extends
    Pick<Problem, 'title' | 'text' | 'math' | 'figure' | 'expected' | 'lead'>,
    Partial<Pick<Problem, 'stages' | 'ending' | 'mistakes'>> {
  hints?: WrittenHints;
  /** Hides the row of moves. The stages still give the worked solution. */
  hasNothingToChoose?: boolean;
}

/** Returns nothing to have the numbers drawn again. */
export type Draw = (random: Random) => Sketch | undefined;

export type SkillGenerator = Record<Tier, Draw>;

/** A tier with several kinds of problem, or several stories. */
export function oneOf(...draws: Draw[]): Draw {
  return random => random.pick(draws)(random);
}
