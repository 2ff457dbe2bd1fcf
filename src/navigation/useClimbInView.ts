import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import type {Climb} from '../climb/types';
import {useAppStore} from '../hooks/useAppStore';

/**
 * The climb as this screen last had it in view, so that a screen under
 * Practice does no work when an answer is checked. It is undefined for a
 * screen that has never been in view.
 */
export function useClimbInView(): Climb | undefined {
  const isFocused = useIsFocused();
  const live = useAppStore(state => (isFocused ? state.climb : undefined));
  const [kept, setKept] = useState(live);
  if (live && live !== kept) {
    setKept(live);
  }
  return live ?? kept;
}
