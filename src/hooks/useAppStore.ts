import {createContext, useContext} from 'react';
import {useStore} from 'zustand/react';
import type {AppStore} from '../state/store';
import type {AppState} from '../state/types';

export const StoreContext = createContext<AppStore | null>(null);

export function useStoreHandle(): AppStore {
  const store = useContext(StoreContext);
  if (!store) {
    throw new Error('The store exists only inside AppProvider.');
  }
  return store;
}

/** The selector must return a part of the state or a primitive, never a new object. */
export function useAppStore<Slice>(
  selector: (state: AppState) => Slice,
): Slice {
  return useStore(useStoreHandle(), selector);
}
