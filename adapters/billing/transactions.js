import {
  finishTransaction,
  getAvailablePurchases,
  getPendingTransactionsIOS,
  purchaseUpdatedListener,
  requestPurchase,
} from 'expo-iap';
import { Platform } from 'react-native';
import { StoreError } from '../../domain/subscription';
import { convertPurchaseError } from './errors';

function logFinishFailure(error) {
  console.warn('finishing a purchase failed; the next entitlement check retries it', error);
}

/** Finishes a paid purchase, because Play refunds one left unacknowledged for three days. */
export async function finishPurchase(purchase) {
  if (purchase.purchaseState !== 'purchased' || purchase.isAcknowledgedAndroid) return;
  await finishTransaction({ purchase, isConsumable: false }).catch(logFinishFailure);
}

/**
 * Finishes purchases that completed while the app was closed. It also retries acknowledgements,
 * because `finishTransaction` resolves when Play refuses one.
 */
export async function finishOutstandingPurchases() {
  const queryPurchases = Platform.OS === 'ios' ? getPendingTransactionsIOS : getAvailablePurchases;
  try {
    const purchases = await queryPurchases();
    await Promise.all(purchases.map(finishPurchase));
  } catch (error) {
    logFinishFailure(error);
  }
}

/** Returns the purchase that the payment sheet created, or undefined when it created none. */
async function showPaymentSheet({ productId, offerToken }) {
  // On Android, the request never settles for a purchase that Play dates before the request, as
  // happens when the device clock is fast. The event still arrives.
  let subscription;
  const purchaseEvent = new Promise((resolve) => {
    subscription = purchaseUpdatedListener((purchase) => {
      if (purchase.productId === productId) resolve(purchase);
    });
  });
  const purchaseRequest = requestPurchase({
    type: 'subs',
    request: {
      apple: { sku: productId },
      google: { skus: [productId], subscriptionOffers: [{ sku: productId, offerToken }] },
    },
  });

  // Every failure rejects the request on both platforms. Error events are not used, because iOS
  // also emits them for queries that run at the same time.
  try {
    const result = await Promise.race([purchaseEvent, purchaseRequest]);
    return Array.isArray(result) ? result[0] : result;
  } catch (error) {
    throw convertPurchaseError(error);
  } finally {
    subscription.remove();
  }
}

/** Buys an offer of `fetchOffers` and returns the paid purchase. */
export async function purchaseOffer(offer) {
  const purchase = await showPaymentSheet(offer);
  if (!purchase) throw new StoreError('refused');
  if (purchase.purchaseState !== 'purchased') throw new StoreError('pending');
  return purchase;
}
