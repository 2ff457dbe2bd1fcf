import fc from 'fast-check';
import {movesOffered} from '../../../../test/movesOffered';
import {say} from '../../../i18n';
import {isInForm} from '../../check/forms';
import {applyMove, describeMove, solve} from '../../solver';
import {parse} from '../../syntax/parse';
import {print} from '../../syntax/print';
import {substitute} from '../../syntax/walk';
import {areEquivalent} from '../../value';
import {MOVE_IDS} from '../ids';

const BALANCE = ['add-both', 'subtract-both', 'multiply-both', 'divide-both'];

const teaching = (...ids) => ({moves: [...BALANCE, ...ids]});

/** In a pattern, `#` is a number, `~` a plus or a minus, and `?` an inequality sign. */
const PATTERNS = [
  ['#(x ~ #) ~ #x = ~#(#x ~ #)', {}],
  ['(x ~ #)/# ~ (#/#)x = ~0.#', {}],
  ['#/(x ~ #) = #/(x ~ 11)', {}],
  ['~#x ~ # ? ~#(x ~ #)', teaching('distribute')],
  ['~# < ~#x ~ # <= #', teaching('split-cases')],
  ['~#x ~ # ? # or x/# ? ~#', {}],
  ['~#|#x ~ #| ~ # = ~#', teaching('split-cases')],
  ['# ~ |x ~ #| ? #', teaching('split-cases')],
  ['|#x ~ #| = |# ~ x|', {}],
  [
    '#x ~ y = ~#; ~#x ~ #y = #',
    teaching('substitute', 'distribute', 'combine-like'),
  ],
  [
    '#x ~ #y = ~#; ~#y = #x ~ #',
    teaching('scale-equation', 'add-equations', 'substitute'),
  ],
  ['y = x^2 ~ #x ~ #; y = ~x ~ #', {}],
  ['(x ~ #)(#x ~ #) = ~#', {}],
  ['#(x ~ #)^2 ~ # = #', teaching('root-both', 'split-cases')],
  [
    '#x^2 ~ #x ~ # = 0',
    teaching('complete-square', 'use-pattern', 'root-both'),
  ],
  ['~#x^2 = #x ~ #', teaching('use-formula', 'evaluate', 'split-cases')],
  [
    'A = (1/#)h(a ~ #b)',
    {form: 'solved-for', unknown: 'b', ...teaching('distribute')},
  ],
  ['y ~ # = ~(#/#)(x ~ #)', {form: 'standard'}],
  [
    'y = ~#x^2 ~ #x ~ #',
    {form: 'vertex', ...teaching('complete-square', 'use-pattern')},
  ],
];

const FILLINGS = {
  '#': fc.integer({min: 2, max: 9}),
  '~': fc.constantFrom('+', '-'),
  '?': fc.constantFrom('<', '<=', '>', '>='),
};

function problemsLike(pattern) {
  const pieces = [...pattern].map(mark => FILLINGS[mark] ?? fc.constant(mark));
  return fc.tuple(...pieces).map(filled => filled.join(''));
}

/** A formula may be scaled by its other letter, which is taken not to be zero. */
const pinned = line => substitute(parse(print(line)), {h: parse('7')});

/** The steps of a climber who taps chips at random. */
function wander(start, taps, goal) {
  const steps = [];
  for (const tap of taps) {
    const line = steps.at(-1)?.result ?? start;
    const offers = movesOffered(line, goal);
    if (offers.length === 0) break;
    const outcome = applyMove(line, offers[tap % offers.length], goal);
    if (outcome.kind === 'rewrite') steps.push(outcome);
  }
  return steps;
}

test.each(PATTERNS)(
  '%s keeps its solutions and is finished, whatever is tapped',
  (pattern, more) => {
    const goal = {
      task: 'solve',
      form: 'simplified',
      givens: [],
      moves: MOVE_IDS,
      ...more,
    };
    const anyTaps = fc.array(fc.nat(59), {maxLength: 4});
    const property = fc.property(
      problemsLike(pattern),
      anyTaps,
      (text, taps) => {
        const start = parse(text);
        const detour = wander(start, taps, goal);
        const solution = solve(detour.at(-1)?.result ?? start, goal);

        expect(solution.kind).toBe('solved');
        expect(isInForm(solution.answer, goal.form, goal.unknown)).toBe(true);
        for (const {before, move, result} of [...detour, ...solution.steps]) {
          const {label, aim, advice, why} = describeMove(before, move, goal);
          expect(areEquivalent(pinned(start), pinned(result))).toBe(true);
          expect([label, aim, advice, why].map(say).join(' ')).not.toMatch(
            /\{\{|``/,
          );
        }
      },
    );
    fc.assert(property, {seed: 8849, numRuns: 10});
  },
);
