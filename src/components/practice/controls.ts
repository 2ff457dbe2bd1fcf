import {createStore} from 'zustand/vanilla';
import type {Destination} from '../../climb/types';
import {HINT_LEVELS} from '../../climb/work/help';
import type {Offer, Work, WorkAction} from '../../climb/work/types';
import type {SoundName} from '../../services';
import type {Actions} from '../../state/store';
import type {Key} from '../../typeset/entry/keys';
import {entryToNotation} from '../../typeset/entry/notation';
import {pressKey, type Editor} from '../../typeset/entry/press';
import {EMPTY_ENTRY} from '../../typeset/entry/rows';
import {responseFrom, restoredView, soundOf} from './reading';
import type {Field, Panel, PracticeView} from './view';

interface Surroundings {
  actions: Actions;
  play(name: SoundName): void;
  goTo(destination: Destination): void;
  openLesson(skillId: string): void;
}

const BACK_TO_ANSWER = {
  field: 'answer',
  asking: undefined,
  panel: undefined,
} satisfies Partial<PracticeView>;

/** All that the climber can do on the screen. These never change, so memoized parts stay still. */
export function createControls({
  actions,
  play,
  goTo,
  openLesson,
}: Surroundings) {
  const readWork = () => actions.readProblem()?.work;
  const firstView = () => restoredView(readWork(), actions.readDraft());
  const view = createStore(firstView);
  const show = (panel?: Panel) => view.setState({panel});

  function act(action: WorkAction): Work | undefined {
    const before = readWork();
    actions.act(action);
    const after = readWork();
    const sound = before && after && soundOf(before, after);
    if (sound) {
      play(sound);
    }
    if (after?.steps !== before?.steps || after?.status !== 'open') {
      view.setState(BACK_TO_ANSWER);
    }
    return after;
  }

  function edit(editor: Editor) {
    const work = readWork();
    const {field, isScratching, panel, keyRefusal} = view.getState();
    const takesKeys =
      field !== 'answer' || work?.problem.expected.kind === 'typed';
    if (work?.status !== 'open' || isScratching || !takesKeys) {
      return;
    }
    const {entry, refusal} = editor(actions.readDraft()[field] ?? EMPTY_ENTRY);
    actions.updateDraft({[field]: entry});
    if (panel !== 'input' || refusal || keyRefusal) {
      view.setState({panel: 'input', keyRefusal: refusal});
    }
  }

  function reject(field: Field, text: string, {feedback}: Work) {
    const mark = feedback?.kind === 'fix' ? 'fix' : 'wrong';
    const rejections = {...view.getState().rejections, [field]: {text, mark}};
    view.setState({rejections});
  }

  function markAnswer(text: string, work: Work) {
    if (work.status === 'open') {
      reject('answer', text, work);
      show(work.feedback?.kind === 'fix' ? 'input' : undefined);
    }
  }

  function checkAnswerField() {
    const work = readWork();
    const response = work && responseFrom(work.problem, actions.readDraft());
    const checked = response && act({type: 'check', response});
    if (checked && response.kind === 'typed') {
      markAnswer(response.text, checked);
    }
  }

  function checkLine(field: Field, offer?: Offer) {
    const entry = actions.readDraft()[field] ?? EMPTY_ENTRY;
    const text = entryToNotation(entry);
    const action: WorkAction = offer
      ? {type: 'move', offer, reply: text}
      : {type: 'own-line', text};
    const work = text === '' ? undefined : act(action);
    if (!work) {
      return;
    }
    if (work.feedback?.kind.startsWith('refused')) {
      reject(field, text, work);
    } else if (work.feedback) {
      // The line had the shape of a final answer, and was checked as one.
      actions.updateDraft({answer: entry, [field]: undefined});
      view.setState(BACK_TO_ANSWER);
      markAnswer(text, work);
    } else {
      actions.updateDraft({[field]: undefined});
    }
  }

  function chooseMove(offer: Offer) {
    if (!offer.question) {
      act({type: 'move', offer});
    } else if (offer.question.kind === 'operand') {
      view.setState({asking: offer, field: 'reply', panel: 'input'});
    } else {
      view.setState({asking: offer, field: 'answer'});
    }
  }

  /** The first tap brings back the last hint; each further one goes a level deeper. */
  function callRadio() {
    const level = readWork()?.hintLevel ?? 0;
    const isOn = view.getState().panel === 'radio';
    if (isOn && level === HINT_LEVELS) {
      show(undefined);
      return;
    }
    if (isOn || level === 0) {
      act({type: 'hint'});
    }
    show('radio');
  }

  const next = () => goTo(actions.next());

  return {
    view,
    edit,
    chooseMove,
    callRadio,
    next,
    pressKey: (key: Key) => edit(entry => pressKey(entry, key)),
    check() {
      const {field, asking} = view.getState();
      return field === 'answer' ? checkAnswerField() : checkLine(field, asking);
    },
    chooseOption: (offer: Offer, reply: string) =>
      act({type: 'move', offer, reply}),
    undo: () => act({type: 'undo'}),
    showMeHow: () => act({type: 'give-up'}),
    skip() {
      act({type: 'give-up'});
      next();
    },
    openLesson,
    leave: () => goTo({screen: 'home'}),
    showInput: () => show('input'),
    showMoves: () => view.setState({...BACK_TO_ANSWER, panel: 'moves'}),
    closeHelp: () => show(undefined),
    toggleWhy: () => show(view.getState().panel === 'why' ? undefined : 'why'),
    writeOwnLine: () =>
      view.setState({field: 'ownLine', asking: undefined, panel: 'input'}),
    backToAnswer: () => view.setState(BACK_TO_ANSWER),
    openScratchpad: () => view.setState({isScratching: true}),
    closeScratchpad: () => view.setState({isScratching: false}),
    resetView: () => view.setState(firstView(), true),
  };
}

export type Controls = ReturnType<typeof createControls>;
