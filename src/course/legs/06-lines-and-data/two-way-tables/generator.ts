import type {Figure} from '../../../../drawing/figure';
import {numberAsMath} from '../../../../drawing/numbers';
import {
  calculationStage,
  expectNumber,
  fill,
  numeral,
  oneOf,
} from '../../../kit';
import type {Draw, Random, Sketch, SkillGenerator} from '../../../kit';
import type {LikelyMistake} from '../../../problem';
import words from './words.json';

/** The four counts, as seen from the cell that the question is about. */
interface Cells {
  asked: number;
  inRow: number;
  inColumn: number;
  opposite: number;
}

type Whole = 'row' | 'column' | 'table';

type Survey = ReturnType<typeof drawSurvey>;

const OTHER_WHOLES = {
  row: ['column', 'table'],
  column: ['row', 'table'],
  table: ['row', 'column'],
} as const;

const TIDY_TOTALS = [20, 25, 40, 50];

const drawCount = (random: Random) => random.integer(6, 38);

const drawCells = (random: Random): Cells => ({
  asked: drawCount(random),
  inRow: drawCount(random),
  inColumn: drawCount(random),
  opposite: drawCount(random),
});

/** Puts the cell that is asked about in any corner of a story's table. */
function drawSurvey(random: Random, {asked, inRow, inColumn, opposite}: Cells) {
  const {people, who, groups, replies} = random.pick(words.stories);
  const group = random.pick(groups);
  const reply = random.pick(replies);
  const rows = groups.map(each => {
    const [under, beside] =
      each === group ? [asked, inRow] : [inColumn, opposite];
    return [
      each.heading,
      ...replies.map(one => numberAsMath(one === reply ? under : beside)),
    ];
  });
  const headings = ['', ...replies.map(({heading}) => heading)];
  const figure: Figure = {
    kind: 'table',
    headings: 'both',
    rows: [headings, ...rows],
  };
  return {
    figure,
    story: {people, who, noun: group.noun, verb: reply.verb},
    names: {
      row: fill(words.row, group),
      column: fill(words.column, reply),
      table: words.table,
    },
    totals: {
      row: asked + inRow,
      column: asked + inColumn,
      table: asked + inRow + inColumn + opposite,
    },
  };
}

function namesFor({story, names, totals}: Survey, whole: Whole) {
  const [wrong, otherWrong] = OTHER_WHOLES[whole];
  return {
    ...story,
    whole: totals[whole],
    right: names[whole],
    wrong: names[wrong],
    otherWrong: names[otherWrong],
  };
}

const show = ({story, figure}: Survey, question: string) => ({
  title: words.title,
  text: fill(question, story),
  figure,
});

function totalOf(whole: 'row' | 'column', question: string): Draw {
  return random => {
    const cells = drawCells(random);
    const survey = drawSurvey(random, cells);
    const total = survey.totals[whole];
    const opening = fill(words.add, namesFor(survey, whole));
    return {
      ...show(survey, question),
      stages: [
        calculationStage(opening, `${cells.asked} + ${total - cells.asked}`),
      ],
      expected: expectNumber(total),
      mistakes: OTHER_WHOLES[whole].map(other => ({
        id: 'wrong-total',
        answer: numeral(survey.totals[other]),
      })),
    };
  };
}

function percentOf(
  survey: Survey,
  part: number,
  whole: Whole,
  question: string,
): Sketch {
  const {totals} = survey;
  const opening = fill(words.percent, namesFor(survey, whole));
  const wrongTotals = OTHER_WHOLES[whole].map((other): LikelyMistake => ({
    id: 'wrong-total',
    answer: `${100 * part}/${totals[other]}`,
  }));
  return {
    ...show(survey, question),
    stages: [calculationStage(opening, `${part} ÷ ${totals[whole]} × 100`)],
    expected: expectNumber((100 * part) / totals[whole]),
    mistakes: [
      ...wrongTotals,
      {id: 'percent-point', answer: `${part}/${totals[whole]}`},
    ],
  };
}

/** The table's total is one that gives percents with at most one decimal. */
const percentOfAll: Draw = random => {
  const total = random.pick([40, 50, 80, 200]);
  const unit = total === 80 ? 2 : 1;
  const drawShare = () =>
    unit * random.integer(total / unit / 10, (3 * total) / unit / 10);
  const [asked, inRow, inColumn] = [drawShare(), drawShare(), drawShare()];
  const opposite = total - asked - inRow - inColumn;
  const survey = drawSurvey(random, {asked, inRow, inColumn, opposite});
  return random.chance(0.7)
    ? percentOf(survey, asked, 'table', words.joint)
    : percentOf(survey, survey.totals.column, 'table', words.marginal);
};

/** Row and column both have tidy totals, so that tidiness is no clue. */
const percentOfSome: Draw = random => {
  const row = random.pick(TIDY_TOTALS);
  const column = random.pick(TIDY_TOTALS.filter(total => total !== row));
  const asked = random.integer(4, Math.min(row, column) - 3);
  const survey = drawSurvey(random, {
    asked,
    inRow: row - asked,
    inColumn: column - asked,
    opposite: drawCount(random),
  });
  return random.chance(0.5)
    ? percentOf(survey, asked, 'column', words.givenReply)
    : percentOf(survey, asked, 'row', words.givenGroup);
};

export const twoWayTables: SkillGenerator = {
  easy: oneOf(
    totalOf('column', words.countReply),
    totalOf('row', words.countGroup),
  ),
  medium: percentOfAll,
  hard: percentOfSome,
};
