import {useCallback} from 'react';
import type {SoundName} from '../services';
import {useAppStore} from './useAppStore';
import {useServices} from './useServices';

/** Plays a sound, unless Settings has turned them off. */
export function usePlaySound(): (name: SoundName) => void {
  const {sounds} = useServices();
  const soundOn = useAppStore(state => state.settings.soundOn);
  return useCallback(
    name => {
      if (soundOn) {
        sounds.play(name);
      }
    },
    [sounds, soundOn],
  );
}
