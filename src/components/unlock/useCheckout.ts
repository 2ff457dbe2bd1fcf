import {useCallback, useEffect, useState} from 'react';
import {useActions} from '../../hooks/useActions';
import {useStoreErrand} from './useStoreErrand';

/** Asks the store for its price, and then buys or restores. */
export function useCheckout() {
  const {fetchPrice, buy, restore} = useActions();
  const {errand, news, run} = useStoreErrand('pricing');
  const [price, setPrice] = useState<string>();

  const askPrice = useCallback(() => {
    run('pricing', async () => {
      const quoted = await fetchPrice();
      setPrice(quoted);
      return quoted ? undefined : 'unreachable';
    });
  }, [fetchPrice, run]);
  useEffect(askPrice, [askPrice]);

  return {
    price,
    errand,
    news,
    onAskPrice: askPrice,
    onBuy: () => run('buying', buy),
    onRestore: () => run('restoring', restore),
  };
}
