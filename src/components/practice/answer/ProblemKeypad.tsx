import {memo, useMemo} from 'react';
import {shallow} from 'zustand/vanilla/shallow';
import type {Problem} from '../../../course/problem';
import {Keypad} from '../../keypad/Keypad';
import {useControls} from '../controls/useControls';
import type {Field} from '../controls/view';

interface ProblemKeypadProps {
  problem: Problem;
  field: Field;
  isOpen: boolean;
  isLow: boolean;
  canHide: boolean;
}

/** A shut keypad takes on a new problem's keys only when it opens. */
function looksTheSame(before: ProblemKeypadProps, after: ProblemKeypadProps) {
  return (!before.isOpen && !after.isOpen) || shallow(before, after);
}

export const ProblemKeypad = memo(function ProblemKeypad({
  problem,
  field,
  isOpen,
  isLow,
  canHide,
}: ProblemKeypadProps) {
  const {pressKey, showMoves} = useControls();
  // A move may ask for a pair of numbers, whatever the skill's answers need.
  const extraKeys = useMemo(
    () => (field === 'reply' ? [...problem.extraKeys, ','] : problem.extraKeys),
    [field, problem.extraKeys],
  );
  return (
    <Keypad
      letters={problem.letters}
      extraKeys={extraKeys}
      isOpen={isOpen}
      isLow={isLow}
      onKey={pressKey}
      onHide={canHide ? showMoves : undefined}
    />
  );
}, looksTheSame);
