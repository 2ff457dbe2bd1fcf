import {useCallback} from 'react';
import type {SoundName} from '../services';
import {useStoreHandle} from './useAppStore';
import {useServices} from './useServices';

/** Plays only while sound is on. The function never changes. */
export function usePlaySound(): (name: SoundName) => void {
  const {sounds} = useServices();
  const store = useStoreHandle();
  return useCallback(
    name => {
      if (store.getState().settings.soundOn) {
        sounds.play(name);
      }
    },
    [sounds, store],
  );
}
