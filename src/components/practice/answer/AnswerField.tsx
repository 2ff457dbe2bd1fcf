import {memo} from 'react';
import type {Notation} from '../../../algebra/syntax/tree';
import type {Work} from '../../../climb/work/types';
import {useDraft} from '../../../hooks/useProblem';
import {t} from '../../../i18n';
import {entryToNotation} from '../../../typeset/entry/notation';
import {EMPTY_ENTRY} from '../../../typeset/entry/rows';
import {Icon} from '../../common/Icon';
import {Kept} from '../../common/Kept';
import {EntryField} from '../../keypad/EntryField';
import {useControls} from '../controls/useControls';
import type {Field, Mark, Rejection} from '../controls/view';
import {VerdictMark} from './VerdictMark';

interface FieldMarkProps {
  mark?: Mark;
  isResting: boolean;
}

interface AnswerFieldProps {
  field: Field;
  lead?: Notation;
  status: Work['status'];
  rejection?: Rejection;
  hasKeypad: boolean;
}

const FieldMark = memo(function FieldMark({mark, isResting}: FieldMarkProps) {
  return (
    <>
      <Kept>{mark && <VerdictMark mark={mark} />}</Kept>
      <Kept>
        {!mark && isResting && <Icon name="keyboard" color="muted" />}
      </Kept>
    </>
  );
});

/** The only part of the screen that a key press redraws. */
export const AnswerField = memo(function AnswerField({
  field,
  lead,
  status,
  rejection,
  hasKeypad,
}: AnswerFieldProps) {
  const {showInput} = useControls();
  const entry = useDraft(draft => draft[field] ?? EMPTY_ENTRY);
  const isOpen = status === 'open';
  const keptMark =
    rejection?.text === entryToNotation(entry) ? rejection.mark : undefined;
  const mark = status === 'correct' || status === 'wrong' ? status : keptMark;
  const isResting = isOpen && !hasKeypad;
  return (
    <EntryField
      name={t(`practice.fields.${field}`)}
      verdict={mark && t(`practice.marks.${mark}`)}
      entry={entry}
      lead={lead}
      placeholder={isResting ? t('practice.fields.placeholder') : undefined}
      hasCaret={isOpen && hasKeypad}
      tone={mark}
      onPress={isOpen ? showInput : undefined}>
      <FieldMark mark={mark} isResting={isResting} />
    </EntryField>
  );
});
