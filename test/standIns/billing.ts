import type {
  Billing,
  Ownership,
  PurchaseOutcome,
} from '../../src/services/billing';

export interface BillingScript {
  ownership: Ownership;
  /** One for each coming `buy`. With none left, buying succeeds. */
  outcomes: PurchaseOutcome[];
  isUnreachable: boolean;
  delayMs: number;
}

export interface ScriptedBilling extends Billing {
  readonly script: BillingScript;
  change(changed: Partial<BillingScript>): void;
  /** Approves a pending purchase, as a parent would on another device. */
  approve(): void;
  /** The app learns of it at its next check. */
  refund(): void;
}

const FRESH_SCRIPT: BillingScript = {
  ownership: 'none',
  outcomes: [],
  isUnreachable: false,
  delayMs: 0,
};

export function createScriptedBilling(
  start?: Partial<BillingScript>,
  onChange?: (script: BillingScript) => void,
): ScriptedBilling {
  const script = {...FRESH_SCRIPT, ...start};
  const listeners = new Set<() => void>();

  function change(changed: Partial<BillingScript>) {
    Object.assign(script, changed);
    onChange?.({...script});
  }

  /** The answer is settled at once and arrives late, so it can be stale. */
  async function reply<Answer>(decide: () => Answer): Promise<Answer> {
    const settled = script.isUnreachable ? undefined : {answer: decide()};
    if (script.delayMs > 0) {
      await new Promise<void>(resolve => setTimeout(resolve, script.delayMs));
    }
    if (!settled) {
      throw new Error('The store is unreachable.');
    }
    return settled.answer;
  }

  function sell(): PurchaseOutcome {
    const [outcome = 'purchased', ...outcomes] = script.outcomes;
    const ownership = outcome === 'purchased' ? 'owned' : script.ownership;
    change({outcomes, ownership});
    return outcome;
  }

  return {
    script,
    change,
    sharesWithFamily: true,
    getPrice: () => reply(() => '$9.99'),
    buy: () => reply(sell),
    restore: () => reply(() => script.ownership),
    checkEntitlement: () => reply(() => script.ownership !== 'none'),
    onApproved(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    approve() {
      change({ownership: 'owned'});
      listeners.forEach(listener => listener());
    },
    refund: () => change({ownership: 'none'}),
  };
}
