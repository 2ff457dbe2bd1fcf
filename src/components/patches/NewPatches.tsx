import {useEffect} from 'react';
import {useShallow} from 'zustand/react/shallow';
import {newPatchesOf} from '../../climb/history/patches';
import {useActions} from '../../hooks/useActions';
import {useAppStore} from '../../hooks/useAppStore';
import type {AppState} from '../../state/types';
import {PatchToast} from './PatchToast';

const SHOWN_FOR_MS = 3600;

/** A test's patch has its own moment, on the result. */
function selectIds({climb}: AppState) {
  return (climb ? newPatchesOf(climb) : [])
    .filter(patch => patch.legIndex === undefined && patch.id !== 'whole-route')
    .map(patch => patch.id);
}

/** Celebrates new patches for a moment, over any screen. */
export function NewPatches() {
  const {markPatchesSeen} = useActions();
  const ids = useAppStore(useShallow(selectIds));
  useEffect(() => {
    const timer =
      ids.length > 0 ? setTimeout(markPatchesSeen, SHOWN_FOR_MS) : undefined;
    return () => clearTimeout(timer);
  }, [ids, markPatchesSeen]);
  const [first] = ids;
  return first && <PatchToast pictured={first} ids={ids} />;
}
