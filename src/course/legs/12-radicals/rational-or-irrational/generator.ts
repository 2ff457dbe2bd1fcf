import Fraction from 'fraction.js';
import type {MistakeId} from '../../../../algebra/mistakes/ids';
import type {Notation} from '../../../../algebra/syntax/tree';
import type {Sentence} from '../../../../i18n';
import {choice, fill, integersFrom, numeral} from '../../../kit';
import type {Draw, Random, Sketch, SkillGenerator} from '../../../kit';
import {isPerfectSquare, RADICANDS, simplestRoot} from '../radicals';
import {finishTheProof} from './proof';
import words from './words.json';

/** A number, and why it is or is not rational. */
interface Candidate {
  shown: Notation;
  reason: Sentence;
  /** What makes a rational number look irrational. */
  mistake?: MistakeId;
}

type Candidates = Record<'rational' | 'irrational', Candidate[]>;

function candidate(
  shown: Notation,
  reason: Sentence,
  value: Notation = '',
  mistake?: MistakeId,
): Candidate {
  return {shown, mistake, reason: fill(reason, {shown, value})};
}

const secretlyWhole = (shown: Notation, value: number) =>
  candidate(
    shown,
    words.reasons.whole,
    numeral(value),
    'root-means-irrational',
  );

function singleNumbers(random: Random): Candidates {
  const {reasons} = words;
  const root = random.integer(2, 12);
  const bottom = random.pick([3, 7, 9, 11]);
  const fraction = new Fraction(
    bottom * random.integer(0, 3) + random.integer(1, 2),
    bottom,
  );
  const digits = 10 * random.integer(1000, 4999) + random.integer(1, 9);
  const nonSquares = integersFrom(2, 99).filter(
    whole => !isPerfectSquare(whole),
  );
  const roots = random.shuffle(nonSquares).slice(0, 3);
  return {
    rational: [
      secretlyWhole(`sqrt(${root * root})`, root),
      candidate(numeral(fraction), reasons.fraction, '', 'long-decimal'),
      candidate(
        numeral(digits / 10000),
        reasons.decimal,
        `${digits}/10000`,
        'long-decimal',
      ),
    ],
    irrational: [
      ...roots.map(whole =>
        candidate(`sqrt(${whole})`, reasons.root, numeral(whole)),
      ),
      candidate('π', reasons.pi),
    ],
  };
}

function sumsAndProducts(random: Random): Candidates {
  const {reasons} = words;
  const [p = 2, q = 3, r = 5] = random.shuffle([2, 3, 5, 7]);
  const [k, n] = [random.integer(2, 3), random.integer(2, 9)];
  const inside = random.pick(RADICANDS);
  return {
    rational: [
      secretlyWhole(`sqrt(${p}) * sqrt(${k * k * p})`, k * p),
      secretlyWhole(`sqrt(${k * k * q})/sqrt(${q})`, k),
      secretlyWhole(`${r} + sqrt(${n * n})`, r + n),
      secretlyWhole(`(sqrt(${inside}))^2`, inside),
      secretlyWhole(`${k}sqrt(${q * q})`, k * q),
    ],
    irrational: [
      candidate(`${n} + sqrt(${inside})`, reasons.sum),
      candidate(`${k * k}sqrt(${r})`, reasons.product),
      candidate(
        `sqrt(${q}) * sqrt(${r})`,
        reasons.rootStays,
        simplestRoot(q * r),
      ),
      candidate(
        `sqrt(${p * r})/sqrt(${p})`,
        reasons.rootStays,
        simplestRoot(r),
      ),
      candidate(
        `sqrt(${q}) + sqrt(${q})`,
        reasons.rootStays,
        simplestRoot(q, 2),
      ),
    ],
  };
}

/** One number of the kind asked for, among three of the other kind. */
function oddOneOut(random: Random, candidates: Candidates): Sketch {
  const [asked, other] = random.pick([
    ['rational', 'irrational'],
    ['irrational', 'rational'],
  ] as const);
  const right = random.pick(candidates[asked]);
  const wrong = random.shuffle(candidates[other]).slice(0, 3);
  const option = ({shown}: Candidate) => ({text: `\`${shown}\``});
  return {
    title: words.titles[asked],
    expected: choice(
      random,
      option(right),
      wrong.map(one => ({
        ...option(one),
        mistake: one.mistake ?? right.mistake,
      })),
    ),
    hints: fill(words.hints, {reason: random.pick(wrong).reason}),
    ending: [...wrong, right].map(({reason}) => ({label: reason})),
  };
}

const sortNumbers: Draw = random => oddOneOut(random, singleNumbers(random));
const sortResults: Draw = random => oddOneOut(random, sumsAndProducts(random));

export const rationalOrIrrational: SkillGenerator = {
  easy: sortNumbers,
  medium: sortResults,
  hard: finishTheProof,
};
