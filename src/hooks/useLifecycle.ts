import {useEffect} from 'react';
import {AppState} from 'react-native';
import {TICK_MS} from '../config/storage';
import type {AppStore} from '../state/store';

/** Launches the store, and keeps it in step with the device and the date. */
export function useLifecycle({actions}: AppStore) {
  useEffect(() => {
    actions.launch();
    const stopWatching = actions.watchApprovals();
    // Polled, since a timer set for midnight would miss a changed clock or zone.
    const ticker = setInterval(actions.tick, TICK_MS);
    const subscription = AppState.addEventListener('change', status => {
      if (status === 'active') {
        actions.enterForeground();
      }
    });
    return () => {
      stopWatching();
      clearInterval(ticker);
      subscription.remove();
    };
  }, [actions]);
}
