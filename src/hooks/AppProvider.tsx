import {useState, type ReactNode} from 'react';
import type {Services} from '../services';
import {createAppStore} from '../state/store';
import {StoreContext} from './useAppStore';
import {useLifecycle} from './useLifecycle';
import {ServicesContext} from './useServices';

interface AppProviderProps {
  services: Services;
  children: ReactNode;
}

export function AppProvider({services, children}: AppProviderProps) {
  const [store] = useState(() => createAppStore(services));
  useLifecycle(store);

  return (
    <ServicesContext value={services}>
      <StoreContext value={store}>{children}</StoreContext>
    </ServicesContext>
  );
}
