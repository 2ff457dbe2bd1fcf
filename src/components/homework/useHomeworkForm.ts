import {useCallback, useState} from 'react';
import {
  readHomework,
  type HomeworkChoice,
  type HomeworkReading,
} from '../../climb/homework/read';
import {isLegOpen} from '../../climb/legs';
import type {Destination} from '../../climb/types';
import {useActions} from '../../hooks/useActions';
import {useAppStore} from '../../hooks/useAppStore';
import {say} from '../../i18n';
import {entryToNotation} from '../../typeset/entry/notation';
import type {Editor} from '../../typeset/entry/press';
import {EMPTY_ENTRY} from '../../typeset/entry/rows';
import type {Entry} from '../../typeset/entry/types';

interface HomeworkForm {
  entry: Entry;
  /** What was made of the entry, until it is edited again. */
  reading?: HomeworkReading;
}

const BLANK_FORM: HomeworkForm = {entry: EMPTY_ENTRY};

export function useHomeworkForm(onGo: (destination: Destination) => void) {
  const {startHomework} = useActions();
  const isUnlocked = useAppStore(state => state.isUnlocked);
  const [{entry, reading}, setForm] = useState(BLANK_FORM);
  const clear = () => setForm(BLANK_FORM);

  const edit = useCallback((editor: Editor) => {
    setForm(form => {
      const {refusal, ...edited} = editor(form.entry);
      return {
        ...edited,
        reading: refusal && {kind: 'refused', reason: say(refusal)},
      };
    });
  }, []);

  function start(choice?: HomeworkChoice) {
    const read = readHomework(entryToNotation(entry), choice);
    if (read.kind === 'problem' && isLegOpen(read.legIndex, isUnlocked)) {
      clear();
      onGo(startHomework(read.problem, read.legIndex));
    } else {
      setForm({entry, reading: read});
    }
  }

  const wasJustUnlocked = reading?.kind === 'problem' && isUnlocked;
  return {
    entry,
    reading: wasJustUnlocked ? undefined : reading,
    edit,
    start,
    clear,
    dismissReading: () => setForm({entry}),
  };
}
