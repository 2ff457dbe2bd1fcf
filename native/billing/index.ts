import {Platform} from 'react-native';
import {purchaseErrorListener, purchaseUpdatedListener} from 'react-native-iap';
import type {Billing} from '../../src/services/billing';
import {buy} from './checkout';
import {checkEntitlement, restore} from './ownership';
import {acknowledge, connect, fetchDisplayPrice, isPaid} from './product';

/** Talks to the App Store or Google Play, and to nobody else. */
export const billing: Billing = {
  // Play's family library leaves in-app products out.
  sharesWithFamily: Platform.OS === 'ios',
  getPrice: () => connect().then(fetchDisplayPrice),
  buy: () => connect().then(buy),
  restore: () => connect().then(restore),
  checkEntitlement: () => connect().then(checkEntitlement),
  onApproved(listener) {
    const subscriptions = [
      purchaseUpdatedListener(purchase => {
        if (isPaid(purchase)) {
          listener();
          acknowledge(purchase);
        }
      }),
      // The library keeps errors that nobody hears, and would replay them into a later `buy`.
      purchaseErrorListener(() => undefined),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  },
};
