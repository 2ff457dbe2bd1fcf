import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import type {Notation} from '../../../algebra/syntax/tree';
import type {Work} from '../../../climb/work/types';
import {useDraft} from '../../../hooks/useProblem';
import {entryToNotation} from '../../../typeset/entry/notation';
import {EMPTY_ENTRY} from '../../../typeset/entry/rows';
import {Icon} from '../../common/Icon';
import {EntryField} from '../../keypad/EntryField';
import {useControls} from '../controls/useControls';
import type {Field, Rejection} from '../controls/view';
import {Nudge} from './Nudge';
import {VerdictMark} from './VerdictMark';

interface AnswerFieldProps {
  field: Field;
  lead?: Notation;
  status: Work['status'];
  rejection?: Rejection;
  hasKeypad: boolean;
}

/** The only part of the screen that a key press redraws. */
export const AnswerField = memo(function AnswerField({
  field,
  lead,
  status,
  rejection,
  hasKeypad,
}: AnswerFieldProps) {
  const {t} = useTranslation();
  const {showInput} = useControls();
  const entry = useDraft(draft => draft[field] ?? EMPTY_ENTRY);
  const isOpen = status === 'open';
  const keptMark =
    rejection?.text === entryToNotation(entry) ? rejection.mark : undefined;
  const mark = status === 'correct' || status === 'wrong' ? status : keptMark;
  const isResting = isOpen && !hasKeypad;
  return (
    <Nudge cause={rejection?.mark === 'wrong' ? rejection : undefined}>
      <EntryField
        name={t(`practice.fields.${field}`)}
        verdict={mark && t(`practice.marks.${mark}`)}
        entry={entry}
        lead={lead}
        placeholder={isResting ? t('practice.fields.placeholder') : undefined}
        hasCaret={isOpen && hasKeypad}
        tone={mark}
        onPress={isOpen ? showInput : undefined}>
        {mark ? (
          <VerdictMark mark={mark} />
        ) : (
          isResting && <Icon name="keyboard" color="muted" />
        )}
      </EntryField>
    </Nudge>
  );
});
