import type {PurchaseOutcome, RestoreOutcome} from '../services/billing';
import {saveDevice} from '../storage/device';
import type {Entitlement} from '../storage/types';
import type {StoreContext} from './types';

const unreachable = () => 'unreachable' as const;

export function unlockActions({get, set, records, services}: StoreContext) {
  const {billing, clock} = services;
  /** Counts what the store has told us, so that a slow check can tell it is stale. */
  let news = 0;

  function record(fullRouteUnlocked: boolean, source: Entitlement['source']) {
    const verifiedAt = clock.now();
    news += 1;
    saveDevice(records, 'entitlement', {fullRouteUnlocked, source, verifiedAt});
    set({isUnlocked: fullRouteUnlocked});
  }

  return {
    /** A check that fails keeps the last known value. */
    async checkEntitlement() {
      const newsBefore = news;
      const isOwned = await billing.checkEntitlement().catch(unreachable);
      if (isOwned === !get().isUnlocked && news === newsBefore) {
        record(isOwned, 'restore');
      }
    },

    /** Unlocks when a pending purchase is approved. Returns a stop. */
    watchApprovals: () => billing.onApproved(() => record(true, 'purchase')),

    /** Nothing when the store cannot be reached. */
    fetchPrice: (): Promise<string | undefined> =>
      billing.getPrice().catch(() => undefined),

    async buy(): Promise<PurchaseOutcome | 'unreachable'> {
      const outcome = await billing.buy().catch(unreachable);
      if (outcome === 'purchased') {
        record(true, 'purchase');
      }
      return outcome;
    },

    /** Finding nothing locks nothing: only `checkEntitlement` is sure of that. */
    async restore(): Promise<RestoreOutcome | 'unreachable'> {
      const ownership = await billing.restore().catch(unreachable);
      if (ownership === 'owned' || ownership === 'family-shared') {
        record(true, ownership === 'owned' ? 'restore' : 'family');
      }
      return ownership;
    },
  };
}
