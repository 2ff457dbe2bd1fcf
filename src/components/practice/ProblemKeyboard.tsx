import type {ReactNode} from 'react';
import type {OpenProblem} from '../../climb/types';
import {useIsSettled} from '../../hooks/useIsSettled';
import {KeyboardScope} from '../keypad/KeyboardScope';
import {useControls} from './useControls';
import type {Field} from './view';

interface ProblemKeyboardProps {
  open: OpenProblem;
  field: Field;
  children: ReactNode;
}

/** A hardware keyboard types into the field in hand, and Enter is Check, then Next. */
export function ProblemKeyboard({
  open: {id, work},
  field,
  children,
}: ProblemKeyboardProps) {
  const controls = useControls();
  const isSettled = useIsSettled(`${id} ${work.status}`);

  function handleEnter() {
    if (work.status === 'open') {
      controls.check();
    } else if (isSettled) {
      controls.next();
    }
  }

  return (
    <KeyboardScope
      scene={`${id} ${work.steps.length} ${field}`}
      onEdit={controls.edit}
      onEnter={handleEnter}>
      {children}
    </KeyboardScope>
  );
}
