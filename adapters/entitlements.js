import {
  deepLinkToSubscriptions,
  initConnection,
  purchaseUpdatedListener,
  restorePurchases,
} from 'expo-iap';
import { StoreError } from '../domain/subscription';
import { convertQueryError } from './billing/errors';
import { fetchOffers } from './billing/offers';
import {
  convertToEntitlement,
  readLocalEntitlement,
  verifyEntitlement,
} from './billing/subscriptions';
import { finishOutstandingPurchases, finishPurchase, purchaseOffer } from './billing/transactions';

let purchaseSubscription = null;

/** Runs `operation` on an open store connection, and rejects only with a StoreError. */
async function runStoreOperation(operation) {
  try {
    // This listener lives as long as the app. It also receives renewals and approved payments.
    purchaseSubscription ??= purchaseUpdatedListener(finishPurchase);
    // `initConnection` returns at once when connected. It is false when iOS restricts purchases.
    const isConnected = await initConnection();
    if (!isConnected) throw new StoreError('refused');
    return await operation();
  } catch (error) {
    throw convertQueryError(error);
  }
}

async function listOffers() {
  const offers = await fetchOffers();
  return offers.map(({ offerToken, ...offer }) => offer);
}

function checkEntitlement() {
  // Not awaited: an acknowledgement needs the network, and the entitlement does not depend on it.
  finishOutstandingPurchases();
  return verifyEntitlement();
}

async function purchaseProduct(productId) {
  // Play would bill the monthly and the yearly product side by side.
  const existingEntitlement = await readLocalEntitlement();
  if (existingEntitlement.active) return existingEntitlement;

  const offers = await fetchOffers();
  const offer = offers.find((candidate) => candidate.productId === productId);
  if (!offer) throw new StoreError('refused');
  return convertToEntitlement(await purchaseOffer(offer));
}

async function restoreEntitlement() {
  const [synchronization] = await Promise.allSettled([restorePurchases()]);
  const entitlement = await checkEntitlement();
  // On iOS the rejection has no store code, so a dismissed sign-in looks like any other failure.
  if (synchronization.status === 'rejected' && !entitlement.active) {
    throw new StoreError('refused', { cause: synchronization.reason });
  }
  return entitlement;
}

async function openManagement(productId) {
  try {
    await deepLinkToSubscriptions({ skuAndroid: productId });
  } catch (error) {
    throw convertQueryError(error);
  }
}

/** `Entitlements` on StoreKit and Play Billing. No call has a timeout: callers add their own. */
export const entitlements = {
  getOffers: () => runStoreOperation(listOffers),
  purchase: (productId) => runStoreOperation(() => purchaseProduct(productId)),
  restore: () => runStoreOperation(restoreEntitlement),
  current: () => runStoreOperation(checkEntitlement),
  openManagement,
};
