import type {StoreApi} from 'zustand/vanilla';
import type {Offer, Work, WorkAction} from '../../../climb/work/types';
import type {Actions} from '../../../state/store';
import type {Key} from '../../../typeset/entry/keys';
import {entryToNotation} from '../../../typeset/entry/notation';
import {pressKey, type Editor} from '../../../typeset/entry/press';
import {EMPTY_ENTRY} from '../../../typeset/entry/rows';
import {responseFrom} from './reading';
import {
  BACK_TO_ANSWER,
  takesTyping,
  type Field,
  type PracticeView,
} from './view';

/** Typing into the field in hand, and handing it in. */
export function typingControls(
  actions: Actions,
  view: StoreApi<PracticeView>,
  act: (action: WorkAction) => Work | undefined,
) {
  function edit(editor: Editor) {
    const work = actions.readProblem()?.work;
    const {field, panel, keyRefusal} = view.getState();
    if (!work || !takesTyping(work, view.getState())) {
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
    view.setState({rejections, keyRefusal: undefined});
  }

  function markAnswer(text: string, work: Work) {
    if (work.status === 'open') {
      reject('answer', text, work);
      view.setState({
        panel: work.feedback?.kind === 'fix' ? 'input' : undefined,
      });
    }
  }

  function handInAnswer() {
    const work = actions.readProblem()?.work;
    const response = work && responseFrom(work.problem, actions.readDraft());
    const checked = response && act({type: 'check', response});
    if (checked && response.kind === 'typed') {
      markAnswer(response.text, checked);
    }
  }

  function handInLine(field: Field, offer?: Offer) {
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

  return {
    edit,
    pressKey: (key: Key) => edit(entry => pressKey(entry, key)),
    check() {
      const {field, asking} = view.getState();
      return field === 'answer' ? handInAnswer() : handInLine(field, asking);
    },
  };
}
