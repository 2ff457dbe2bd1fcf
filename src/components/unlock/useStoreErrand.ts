import {useCallback, useState} from 'react';
import {STORE_PATIENCE_MS} from '../../config/unlock';
import type {StoreNews} from './StoreNote';

export type Errand = 'pricing' | 'buying' | 'restoring';

type Ask = () => Promise<StoreNews | 'cancelled' | undefined>;

/** Follows one call to the app store: that it is under way, and how it ended. */
export function useStoreErrand(first?: Errand) {
  const [errand, setErrand] = useState(first);
  const [news, setNews] = useState<StoreNews>();

  const run = useCallback(async (started: Errand, ask: Ask) => {
    setErrand(started);
    setNews(undefined);
    const patience = setTimeout(() => setNews('slow'), STORE_PATIENCE_MS);
    const outcome = await ask();
    clearTimeout(patience);
    setErrand(undefined);
    setNews(outcome === 'cancelled' ? undefined : outcome);
  }, []);

  return {errand, news, run};
}
