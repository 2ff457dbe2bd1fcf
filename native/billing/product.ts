import {
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  type Purchase,
} from 'react-native-iap';

/** The one non-consumable, which has this id in both stores. */
export const PRODUCT_ID = 'com.upslope.app.full_route';

/** Comes before every call, because Play drops its connection without a word. */
export async function connect() {
  if (!(await initConnection())) {
    throw new Error('The store refused the connection.');
  }
}

export async function fetchDisplayPrice(): Promise<string> {
  const products = await fetchProducts({skus: [PRODUCT_ID], type: 'in-app'});
  // When Play fails, it can answer with a blank product.
  const price = products?.[0]?.displayPrice;
  if (!price) {
    throw new Error('The store gave no price.');
  }
  return price;
}

export function isOurs(purchase: Purchase): boolean {
  return purchase.productId === PRODUCT_ID;
}

/** Refunded, or no longer shared. Such a purchase still says `purchased`. */
export function isRevoked(purchase: Purchase): boolean {
  return 'revocationDateIOS' in purchase && Boolean(purchase.revocationDateIOS);
}

export function isPaid(purchase: Purchase): boolean {
  return (
    isOurs(purchase) &&
    purchase.purchaseState === 'purchased' &&
    !isRevoked(purchase)
  );
}

export function isPending(purchase: Purchase): boolean {
  return isOurs(purchase) && purchase.purchaseState === 'pending';
}

/** Play refunds what is not acknowledged within three days. */
export function acknowledge(purchase: Purchase) {
  if ('isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid) {
    return;
  }
  // If this fails, the next check tries again.
  finishTransaction({purchase, isConsumable: false}).catch(() => undefined);
}

/** What the store says is held. It may answer from a stale or empty cache. */
export async function heldPurchases(): Promise<Purchase[]> {
  const purchases = await getAvailablePurchases();
  // A purchase that went through while the app was closed sends no event.
  purchases.filter(isPaid).forEach(acknowledge);
  return purchases;
}
