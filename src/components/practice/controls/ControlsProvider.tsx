import {useEffect, useMemo, type ReactNode} from 'react';
import type {Destination} from '../../../climb/types';
import {useStoreHandle} from '../../../hooks/useAppStore';
import {usePlaySound} from '../../../hooks/usePlaySound';
import {selectProblem} from '../../../state/selectors';
import {createControls} from './createControls';
import {ControlsContext} from './useControls';

interface ControlsProviderProps {
  onGo(destination: Destination): void;
  onOpenLesson(skillId: string): void;
  children: ReactNode;
}

export function ControlsProvider({
  onGo,
  onOpenLesson,
  children,
}: ControlsProviderProps) {
  const {actions, subscribe} = useStoreHandle();
  const play = usePlaySound();
  const controls = useMemo(
    () => createControls({actions, play, goTo: onGo, openLesson: onOpenLesson}),
    [actions, play, onGo, onOpenLesson],
  );
  useEffect(
    () =>
      subscribe((state, before) => {
        if (selectProblem(state)?.id !== selectProblem(before)?.id) {
          controls.resetView();
        }
      }),
    [subscribe, controls],
  );
  return <ControlsContext value={controls}>{children}</ControlsContext>;
}
