import type {MistakeId} from '../../../../algebra/mistakes/ids';
import {choice, fill, math, oneOf, pickUnknown} from '../../../kit';
import type {Draw, Random, Sketch, SkillGenerator} from '../../../kit';
import type {ChoiceOption} from '../../../problem';
import {withNumbers, type Numbered} from '../storyNumbers';
import words from './words.json';

function option(notation: string | number, mistake?: MistakeId): ChoiceOption {
  return {text: `\`${notation}\``, mistake};
}

/** 7 − 4x or 3x − 5: one of the two numbers is negative. */
function drawBinomial(random: Random) {
  const x = pickUnknown(random);
  const a = random.signed(2, 9);
  const sizes = [2, 3, 4, 5, 6, 7, 8, 9, 10, 12].filter(
    size => size !== Math.abs(a),
  );
  const b = -Math.sign(a) * random.pick(sizes);
  const term = math`${a}${x}`;
  const [first, second] = a < 0 ? [b, term] : [term, b];
  const shown = a < 0 ? math`${b} + ${a}${x}` : math`${term} + ${b}`;
  return {x, a, b, term, shown, asSum: `${first} + (${second})`};
}

/** Which number is the coefficient, or the constant? */
const findPart: Draw = random => {
  const values = drawBinomial(random);
  const {a, b, shown} = values;
  const role = random.pick(['coefficient', 'constant'] as const);
  const [part, other] = role === 'coefficient' ? [a, b] : [b, a];
  const {find, step} = words.roles[role];
  const sentences = {...find, ending: [words.asSum, step]};
  return {
    title: words.titles.parts,
    ...fill(sentences, values),
    math: shown,
    expected: choice(random, option(part), [
      option(-part, 'sign-dropped'),
      option(other),
      option(-other),
    ]),
  };
};

/** What is −4 called in 7 − 4x? */
const namePart: Draw = random => {
  const values = drawBinomial(random);
  const roles = Object.values(words.roles).map(({name, line, step}) =>
    fill({name, line, step}, values),
  );
  const asked = random.pick(roles);
  const others = roles.filter(role => role !== asked);
  return {
    title: words.titles.parts,
    ...fill(words.namePart, {...values, part: asked.line}),
    math: values.shown,
    expected: choice(
      random,
      {text: asked.name},
      others.map(({name}) => ({text: name})),
    ),
    ending: [fill(words.asSum, values), asked.step],
  };
};

/** The stories that share one expression, and what its parts mean in each. */
interface Shape<Part extends string> {
  line: string;
  /** The letter has no clue: the story says what it is, so it is never asked. */
  parts: Record<Part, {line: string; clue?: string}>;
  trial: {next: string; line: string};
  stories: (Numbered & {
    x: string;
    text: string;
    meanings: Record<Part, string>;
  })[];
}

/** Taking either of two parts for the other. */
type MixUp<Part> = [Part, Part, MistakeId];

function meaningOf<Part extends string>(
  {stories, ...shape}: Shape<Part>,
  parts: Part[],
  mixUps: MixUp<Part>[],
): Draw {
  return (random): Sketch | undefined => {
    const story = withNumbers(random, {...shape, ...random.pick(stories)});
    if (!story) return undefined;
    const asked = random.pick(parts);
    const {line, clue} = story.parts[asked];
    if (!clue) return undefined;

    const wrong = parts
      .filter(part => part !== asked)
      .map(part => ({
        text: story.meanings[part],
        mistake: mixUps.find(
          mixUp => mixUp.includes(asked) && mixUp.includes(part),
        )?.[2],
      }));
    const {question, aim} = fill(words.meaning, {part: line});
    return {
      title: question,
      text: story.text,
      math: story.line,
      expected: choice(random, {text: story.meanings[asked]}, wrong),
      hints: {aim, advice: clue, ...story.trial},
      ending: parts.map(part => ({
        label: story.meanings[part],
        line: story.parts[part].line,
      })),
    };
  };
}

export const interpretExpressions: SkillGenerator = {
  easy: oneOf(findPart, namePart),
  medium: meaningOf(
    words.rateAndStart,
    ['count', 'rate', 'product', 'start'],
    [
      ['rate', 'start', 'rate-start-swap'],
      ['product', 'start', 'rate-start-swap'],
      ['rate', 'count', 'letter-as-label'],
      ['product', 'count', 'letter-as-label'],
      ['product', 'rate', 'letter-as-label'],
    ],
  ),
  hard: oneOf(
    meaningOf(
      words.timesSum,
      ['letter', 'group', 'count', 'whole'],
      [['letter', 'count', 'letter-as-label']],
    ),
    meaningOf(
      words.sharedDifference,
      ['letter', 'group', 'count', 'whole'],
      [['letter', 'count', 'letter-as-label']],
    ),
  ),
};
