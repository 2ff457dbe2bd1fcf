import {Platform} from 'react-native';
import {
  ErrorCode,
  getAllTransactionsIOS,
  restorePurchases,
  type Purchase,
} from 'react-native-iap';
import type {Ownership, RestoreOutcome} from '../../src/services/billing';
import {hasCode} from '../hasCode';
import {
  fetchDisplayPrice,
  heldPurchases,
  isOurs,
  isPaid,
  isRevoked,
} from './product';

/** An empty answer proves nothing: an owner who is offline or signed out gets it too. */
type Finding = Ownership | 'unproven';

function isShared(purchase: Purchase): boolean {
  return (
    'ownershipTypeIOS' in purchase &&
    purchase.ownershipTypeIOS === 'family_shared'
  );
}

function ownershipIn(purchases: Purchase[]): Ownership | undefined {
  const paid = purchases.filter(isPaid);
  if (paid.length === 0) {
    return undefined;
  }
  return paid.every(isShared) ? 'family-shared' : 'owned';
}

/** Only Apple's history tells a refund from an entitlement that went missing. */
async function searchAppleHistory(): Promise<Finding> {
  const history = (await getAllTransactionsIOS()).filter(isOurs);
  return (
    ownershipIn(history) ?? (history.some(isRevoked) ? 'none' : 'unproven')
  );
}

/** Play keeps no history, so its empty list counts only once it has given a price. */
async function askPlayAgain(): Promise<Finding> {
  await fetchDisplayPrice();
  return ownershipIn(await heldPurchases()) ?? 'none';
}

async function findOwnership(): Promise<Finding> {
  const lookCloser = Platform.OS === 'ios' ? searchAppleHistory : askPlayAgain;
  return ownershipIn(await heldPurchases()) ?? lookCloser();
}

export async function checkEntitlement(): Promise<boolean> {
  const finding = await findOwnership();
  if (finding === 'unproven') {
    throw new Error('The store shows neither a purchase nor a refund.');
  }
  return finding !== 'none';
}

/** Can bring up Apple's sign-in, so only the Restore button calls it. */
export async function restore(): Promise<RestoreOutcome> {
  try {
    await restorePurchases();
  } catch (error) {
    if (hasCode(error, ErrorCode.UserCancelled)) {
      return 'cancelled';
    }
    throw error;
  }
  const finding = await findOwnership();
  return finding === 'unproven' ? 'none' : finding;
}
