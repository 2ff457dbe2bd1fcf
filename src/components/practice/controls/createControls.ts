import {createStore} from 'zustand/vanilla';
import type {Destination} from '../../../climb/types';
import {HINT_LEVELS} from '../../../climb/work/help';
import type {Offer, Work, WorkAction} from '../../../climb/work/types';
import {DOUBLE_TAP_MS} from '../../../config/practice';
import type {SoundName} from '../../../services';
import type {Actions} from '../../../state/store';
import {restoredView, soundOf} from './reading';
import {typingControls} from './typing';
import {BACK_TO_ANSWER, type Panel} from './view';

interface Surroundings {
  actions: Actions;
  play(name: SoundName): void;
  goTo(destination: Destination): void;
  openLesson(skillId: string): void;
}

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
  const next = () => goTo(actions.next());
  const typing = typingControls(actions, view, act);
  let lastAsked: Offer | undefined;
  let enterEcho: ReturnType<typeof setTimeout> | undefined;

  function act(action: WorkAction): Work | undefined {
    const before = readWork();
    actions.act(action);
    const after = readWork();
    const sound = before && after && soundOf(before, after);
    if (sound) {
      play(sound);
    }
    if (after?.steps !== before?.steps || after?.status !== 'open') {
      // What did not follow from the last line may follow from this one.
      const {answer} = view.getState().rejections;
      view.setState({...BACK_TO_ANSWER, rejections: {answer}});
    }
    return after;
  }

  function chooseMove(offer: Offer) {
    if (!offer.question) {
      act({type: 'move', offer});
    } else if (offer.question.kind === 'operand') {
      if (lastAsked && lastAsked !== offer) {
        actions.updateDraft({reply: undefined});
      }
      lastAsked = offer;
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

  /** Enter is Close on the scratchpad, Check, then Next. Pressed twice, it does not skip the result. */
  function enter() {
    if (view.getState().isScratching) {
      view.setState({isScratching: false});
    } else if (readWork()?.status === 'open') {
      typing.check();
    } else if (enterEcho === undefined) {
      next();
    }
    clearTimeout(enterEcho);
    enterEcho = setTimeout(() => (enterEcho = undefined), DOUBLE_TAP_MS);
  }

  return {
    ...typing,
    view,
    chooseMove,
    callRadio,
    enter,
    next,
    openLesson,
    chooseOption: (offer: Offer, reply: string) =>
      act({type: 'move', offer, reply}),
    undo: () => act({type: 'undo'}),
    showMeHow: () => act({type: 'give-up'}),
    skip() {
      act({type: 'give-up'});
      next();
    },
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
