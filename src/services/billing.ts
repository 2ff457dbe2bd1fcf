export type PurchaseOutcome = 'purchased' | 'cancelled' | 'pending' | 'error';

export type Ownership = 'none' | 'owned' | 'family-shared';

/** Cancelled when the owner closes the store's sign-in. */
export type RestoreOutcome = Ownership | 'cancelled';

/** The app store. Every call rejects when the store cannot be reached. */
export interface Billing {
  /** Whether this store shares a purchase with the buyer's family. */
  sharesWithFamily: boolean;
  /** The price as the store writes it. */
  getPrice(): Promise<string>;
  buy(): Promise<PurchaseOutcome>;
  restore(): Promise<RestoreOutcome>;
  /** False only when the store is sure. In doubt, it rejects. */
  checkEntitlement(): Promise<boolean>;
  /** Reports a purchase that goes through, even long after `buy`. Returns a stop. */
  onApproved(listener: () => void): () => void;
}
