import type {Notation} from '../../algebra/syntax/tree';
import type {Lesson, LessonStep} from '../../course/lesson';
import {TIERS} from '../../course/problem';
import type {Figure} from '../../drawing/figure';
import {t, type Sentence} from '../../i18n';
import {sharedAxis, type Room} from '../../typeset/fit';
import {lineHtml, sentenceHtml} from '../../typeset/page/html';
import {speakSentence} from '../../typeset/sentence';
import {speakMath} from '../../typeset/speech';
import {TextButton} from '../common/TextButton';
import {FigureView} from '../figure/FigureView';
import {ExampleHeader} from './ExampleHeader';
import {BLOCK_IDS, type Reading, type ReadingAction} from './reading';
import {SectionTitle} from './SectionTitle';
import type {Block} from './types';
import {WhyButton} from './WhyButton';

const LINE_SIZE = 25;
const FORMULA_SIZE = 22;
const FORMULA_INSETS = 24;

interface Desk {
  reading: Reading;
  room: Room;
  dispatch(action: ReadingAction): void;
}

function textBlocks(id: string, text?: Sentence): Block[] {
  return text
    ? [{id, html: `<p>${sentenceHtml(text)}</p>`, spoken: speakSentence(text)}]
    : [];
}

function lineBlocks(
  id: string,
  math: Notation | undefined,
  room: Room,
): Block[] {
  return math
    ? [{id, html: lineHtml(math, LINE_SIZE, room), spoken: speakMath(math)}]
    : [];
}

function figureBlocks(id: string, figure?: Figure): Block[] {
  return figure ? [{id, view: <FigureView figure={figure} />}] : [];
}

function numberedHtml(
  kind: 'step' | 'next',
  number: number,
  label: Sentence,
): string {
  return `<div class="${kind}"><span class="number">${number}</span><span>${sentenceHtml(label)}</span></div>`;
}

function noteBlock(id: string, note: Sentence): Block {
  const heading = sentenceHtml(t('lesson.whyItWorks'));
  const html = `<div class="note"><h3>${heading}</h3>${sentenceHtml(note)}</div>`;
  return {id, html, spoken: speakSentence(note)};
}

function stepBlocks(
  step: LessonStep,
  index: number,
  {reading, room, dispatch}: Desk,
): Block[] {
  const id = BLOCK_IDS.step(index);
  const number = index + 1;
  const isOpen = reading.openNotes.includes(index);
  const heading: Block = {
    id,
    html: numberedHtml('step', number, step.label),
    spoken: speakSentence(t('lesson.spokenStep', {number, label: step.label})),
    control: <WhyButton step={index} isOpen={isOpen} dispatch={dispatch} />,
  };
  return [
    heading,
    ...lineBlocks(`${id}-line`, step.expr, room),
    ...(isOpen ? [noteBlock(BLOCK_IDS.note(index), step.note)] : []),
    ...figureBlocks(`${id}-figure`, step.figure),
  ];
}

/** A glimpse of the next step, so that the climber can try it first; after the last, a harder example. */
function endBlock(
  next: LessonStep | undefined,
  {reading, dispatch}: Desk,
): Block {
  const id = BLOCK_IDS.end(reading.stepsShown);
  if (next) {
    const glimpse = t('lesson.next', {label: next.label});
    return {
      id,
      html: numberedHtml('next', reading.stepsShown + 1, glimpse),
      spoken: speakSentence(glimpse),
    };
  }
  const tier = TIERS[TIERS.indexOf(reading.tier) + 1];
  const view = tier && (
    <TextButton
      icon="trendingUp"
      label={t('lesson.harder')}
      onPress={() => dispatch({type: 'tier', tier})}
    />
  );
  return {id, view};
}

export function ideaBlocks(
  {idea, formulas = []}: Lesson,
  title: string,
  room: Room,
): Block[] {
  const inset = {...room, width: room.width - FORMULA_INSETS};
  return [
    {
      id: 'title',
      view: <SectionTitle overline={t('lesson.idea')} title={title} />,
    },
    ...textBlocks('idea', idea),
    ...formulas.map((formula, index) => ({
      id: `formula-${index}`,
      html: `<div class="formula">${lineHtml(formula, FORMULA_SIZE, inset)}</div>`,
      spoken: speakMath(formula),
    })),
  ];
}

export function exampleBlocks(lesson: Lesson, desk: Desk): Block[] {
  const {tier, stepsShown} = desk.reading;
  const {title, text, math, figure, steps} = lesson.examples[tier];
  const lines = [math, ...steps.map(step => step.expr)];
  const axis = sharedAxis(
    lines.flatMap(line => (line ? {math: line, size: LINE_SIZE} : [])),
  );
  const room = {...desk.room, axis};
  const header = (
    <ExampleHeader title={title} tier={tier} dispatch={desk.dispatch} />
  );
  return [
    {id: BLOCK_IDS.example, view: header},
    ...textBlocks(`${tier}-text`, text),
    ...lineBlocks(`${tier}-line`, math, room),
    ...figureBlocks(`${tier}-figure`, figure),
    ...steps
      .slice(0, stepsShown)
      .flatMap((step, index) => stepBlocks(step, index, {...desk, room})),
    endBlock(steps[stepsShown], desk),
  ];
}
