import {
  ErrorCode,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  type Purchase,
} from 'react-native-iap';
import type {PurchaseOutcome} from '../../src/services/billing';
import {heldPurchases, isPaid, isPending, PRODUCT_ID} from './product';

/** How long an event may trail the closing of the store's sheet. */
const EVENT_GRACE_MS = 1000;

const OUTCOMES_SENT_AS_ERRORS: Partial<Record<ErrorCode, PurchaseOutcome>> = {
  [ErrorCode.UserCancelled]: 'cancelled',
  [ErrorCode.DeferredPayment]: 'pending',
  [ErrorCode.Pending]: 'pending',
};

const UNREACHABLE = new Set([
  ErrorCode.BillingUnavailable,
  ErrorCode.InitConnection,
  ErrorCode.NetworkError,
  ErrorCode.NotPrepared,
  ErrorCode.QueryProduct,
  ErrorCode.ServiceDisconnected,
  ErrorCode.ServiceError,
  ErrorCode.ServiceTimeout,
]);

function outcomeIn(purchases: Purchase[]): PurchaseOutcome | undefined {
  if (purchases.some(isPaid)) {
    return 'purchased';
  }
  return purchases.some(isPending) ? 'pending' : undefined;
}

interface Heard {
  outcome?: PurchaseOutcome;
  /** Settles nothing by itself: on iOS a failed price look-up is heard too. */
  isUnreachable?: boolean;
}

/** The request resolves alike whatever happened. Only the listeners are told. */
async function showSheet(): Promise<Heard> {
  const heard: Heard = {};
  const subscriptions = [
    purchaseUpdatedListener(purchase => {
      heard.outcome = outcomeIn([purchase]) ?? heard.outcome;
    }),
    purchaseErrorListener(({code = ErrorCode.Unknown}) => {
      heard.outcome ??= OUTCOMES_SENT_AS_ERRORS[code];
      heard.isUnreachable = UNREACHABLE.has(code);
    }),
  ];
  try {
    await requestPurchase({
      type: 'in-app',
      request: {apple: {sku: PRODUCT_ID}, google: {skus: [PRODUCT_ID]}},
    });
    if (!heard.outcome) {
      await new Promise<void>(resolve => setTimeout(resolve, EVENT_GRACE_MS));
    }
    return heard;
  } finally {
    subscriptions.forEach(subscription => subscription.remove());
  }
}

export async function buy(): Promise<PurchaseOutcome> {
  const heard = await showSheet();
  // For what is already owned, iOS sends no event and Android sends an error.
  const outcome = heard.outcome ?? outcomeIn(await heldPurchases());
  if (!outcome && heard.isUnreachable) {
    throw new Error('The store is unreachable.');
  }
  return outcome ?? 'error';
}
