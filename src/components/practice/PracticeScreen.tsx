import type {Destination} from '../../climb/types';
import {useAppStore} from '../../hooks/useAppStore';
import {useProblem} from '../../hooks/useProblem';
import {ControlsProvider} from './controls/ControlsProvider';
import {PauseView} from './pause/PauseView';
import {ProblemView} from './ProblemView';

interface PracticeScreenProps {
  onGo(destination: Destination): void;
  onOpenLesson(skillId: string): void;
}

/** The one screen for practice, the Weather Window, tests and homework. */
export function PracticeScreen({onGo, onOpenLesson}: PracticeScreenProps) {
  const pause = useAppStore(state => state.pause);
  const open = useProblem();
  if (pause) {
    return <PauseView pause={pause} onGo={onGo} />;
  }
  return (
    <ControlsProvider onGo={onGo} onOpenLesson={onOpenLesson}>
      {open && <ProblemView open={open} />}
    </ControlsProvider>
  );
}
