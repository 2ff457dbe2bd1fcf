// Behaves as react-native-iap's index.ts, HybridRnIap.swift and HybridRnIap.kt do.
import {Platform} from 'react-native';

export const ErrorCode = {
  AlreadyOwned: 'already-owned',
  BillingUnavailable: 'billing-unavailable',
  DeferredPayment: 'deferred-payment',
  InitConnection: 'init-connection',
  NetworkError: 'network-error',
  NotPrepared: 'not-prepared',
  Pending: 'pending',
  QueryProduct: 'query-product',
  ServiceDisconnected: 'service-disconnected',
  ServiceError: 'service-error',
  ServiceTimeout: 'service-timeout',
  Unknown: 'unknown',
  UserCancelled: 'user-cancelled',
};

/** Keeps what nobody hears, and replays it to the next listener. */
function createChannel() {
  const listeners = new Set();
  const unheard = [];
  return {
    send(event) {
      if (listeners.size === 0) {
        unheard.push(event);
      }
      listeners.forEach(listener => listener(event));
    },
    listen(listener) {
      listeners.add(listener);
      unheard.splice(0).forEach(listener);
      return {remove: () => listeners.delete(listener)};
    },
  };
}

const freshShop = () => ({
  accepts: true,
  isConnected: false,
  isOnline: true,
  held: [],
  history: [],
  finished: [],
  syncError: undefined,
  purchases: createChannel(),
  errors: createChannel(),
  /** What happens while the store's sheet is up. */
  onSheet: async () => {},
});

export const shop = freshShop();
export const resetShop = () => Object.assign(shop, freshShop());

const failure = code => Object.assign(new Error(code), {code});

function requireConnection() {
  if (!shop.isConnected) {
    throw failure('not-prepared');
  }
}

export const purchaseUpdatedListener = listener =>
  shop.purchases.listen(listener);
export const purchaseErrorListener = listener => shop.errors.listen(listener);

export async function initConnection() {
  shop.isConnected = shop.accepts;
  return shop.isConnected;
}

export async function fetchProducts({skus}) {
  requireConnection();
  if (!shop.isOnline && Platform.OS === 'ios') {
    shop.errors.send({code: 'query-product'});
    throw failure('query-product');
  }
  return skus.map(id => ({id, displayPrice: shop.isOnline ? '9,99 €' : ''}));
}

export async function getAvailablePurchases() {
  requireConnection();
  return shop.held;
}

export async function getAllTransactionsIOS() {
  return Platform.OS === 'ios' ? shop.history : [];
}

export async function requestPurchase() {
  if (shop.isConnected) {
    await shop.onSheet();
  } else {
    shop.errors.send({code: 'not-prepared'});
  }
  return [];
}

export async function finishTransaction(request) {
  if (!shop.isOnline) {
    throw failure('network-error');
  }
  shop.finished.push(request);
}

export async function restorePurchases() {
  if (shop.syncError) {
    throw failure(shop.syncError);
  }
  await getAvailablePurchases();
}
