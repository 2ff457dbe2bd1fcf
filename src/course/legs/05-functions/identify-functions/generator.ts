import type {Figure, Point} from '../../../../drawing/figure';
import {endsOf, transpose} from '../../../../drawing/geometry';
import {
  choice,
  fill,
  graphOf,
  integersFrom,
  oneOf,
  pairOf,
  tableOfValues,
} from '../../../kit';
import type {Draw, Random, SkillGenerator} from '../../../kit';
import type {ChoiceOption} from '../../../problem';
import {manyToOne, oneToOne} from '../relations';
import words from './words.json';

/** A way to show a relation. */
interface View extends Pick<ChoiceOption, 'mistake'> {
  wording: typeof words.table;
  size: number;
  pool: number[];
  figureOf: (pairs: Point[], random: Random) => Figure;
}

const SMALL_AXIS = {min: -3, max: 3, step: 1};
const SMALL_GRID = {x: SMALL_AXIS, y: SMALL_AXIS};

const MAPPING: View = {
  wording: words.mapping,
  size: 3,
  pool: integersFrom(0, 9),
  mistake: 'repeat-output',
  figureOf: pairs => ({kind: 'mapping', pairs}),
};

const TABLE: View = {
  wording: words.table,
  size: 4,
  pool: integersFrom(-3, 9),
  mistake: 'repeat-output',
  figureOf: (pairs, random) => tableOfValues(random.shuffle(pairs)),
};

const DOTS: View = {
  wording: words.graph,
  size: 4,
  pool: integersFrom(-2, 2),
  mistake: 'xy-swap',
  figureOf: points => graphOf([{kind: 'dots', points}], SMALL_GRID),
};

const PATH: View = {
  ...DOTS,
  figureOf: points => graphOf([{kind: 'path', points}], SMALL_GRID),
};

const oneToMany = (random: Random, {size, pool}: View) =>
  manyToOne(random, size, pool).map(transpose);

/** The two pairs that share an input. */
function clashIn(pairs: Point[]) {
  const [first, second] = endsOf(
    pairs.filter(pair =>
      pairs.some(other => other !== pair && other[0] === pair[0]),
    ),
  );
  return {first: pairOf(first), second: pairOf(second)};
}

function findTheFunction(view: View): Draw {
  const {
    wording: {kind, hints},
    size,
    pool,
    mistake,
    figureOf,
  } = view;
  return random => {
    const drawRight = random.pick([manyToOne, manyToOne, oneToOne]);
    const others = [oneToMany(random, view), oneToMany(random, view)];
    return {
      title: fill(words.which, {kind}),
      expected: choice(
        random,
        {figure: figureOf(drawRight(random, size, pool), random)},
        others.map(pairs => ({figure: figureOf(pairs, random), mistake})),
      ),
      hints,
      ending: [
        ...others.flatMap(pairs =>
          fill(words.functionEnding, {kind, ...clashIn(pairs)}),
        ),
        words.conclusion,
      ],
    };
  };
}

function findTheOther(view: View): Draw {
  const {
    wording: {kind, hints},
    size,
    pool,
    figureOf,
  } = view;
  return random => {
    const broken = oneToMany(random, view);
    return {
      title: fill(words.whichNot, {kind}),
      expected: choice(random, {figure: figureOf(broken, random)}, [
        {
          figure: figureOf(manyToOne(random, size, pool), random),
          mistake: 'repeat-output',
        },
        {figure: figureOf(oneToOne(random, size, pool), random)},
      ]),
      hints,
      ending: fill(words.otherEnding, {kind, ...clashIn(broken)}),
    };
  };
}

const askAbout = (view: View) =>
  oneOf(findTheFunction(view), findTheOther(view));

export const identifyFunctions: SkillGenerator = {
  easy: askAbout(MAPPING),
  medium: askAbout(TABLE),
  hard: oneOf(askAbout(DOTS), askAbout(PATH)),
};
