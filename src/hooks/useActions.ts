import type {Actions} from '../state/store';
import {useStoreHandle} from './useAppStore';

/** The same object for the life of the app. */
export function useActions(): Actions {
  return useStoreHandle().actions;
}
