import { getActiveSubscriptions } from 'expo-iap';
import { getNetworkStateAsync } from 'expo-network';
import { Platform } from 'react-native';
import { PRODUCT_IDS, StoreError } from '../../domain/subscription';
import { fetchOffers } from './offers';

const NO_ENTITLEMENT = { active: false, productId: null, expiresAt: null };

/** Converts a paid purchase or an entry of `getActiveSubscriptions`. */
export function convertToEntitlement({ productId, expirationDateIOS, renewalInfoIOS }) {
  // Play reports no expiry date. It lists a subscription until the end of its grace period.
  if (Platform.OS === 'android') return { active: true, productId, expiresAt: null };
  // The library's `isActive` is not used, because it is false during the grace period.
  const expiresAtMs = Math.max(expirationDateIOS, renewalInfoIOS?.gracePeriodExpirationDate ?? 0);
  return {
    active: expiresAtMs > Date.now(),
    productId,
    expiresAt: new Date(expiresAtMs).toISOString(),
  };
}

function querySubscriptions() {
  return getActiveSubscriptions(Object.values(PRODUCT_IDS));
}

function selectEntitlement(subscriptions) {
  const candidates = subscriptions.map(convertToEntitlement);
  return candidates.find(({ active }) => active) ?? candidates[0] ?? NO_ENTITLEMENT;
}

/** Reads the store's on-device record, which can be empty or stale without a connection. */
export async function readLocalEntitlement() {
  return selectEntitlement(await querySubscriptions());
}

async function assertOnline() {
  // On Android, `isConnected` is also true for a network with no internet access.
  const { isInternetReachable } = await getNetworkStateAsync();
  if (!isInternetReachable) throw new StoreError('unreachable');
}

/** Returns an inactive entitlement only when the store is reachable, and otherwise rejects. */
export async function verifyEntitlement() {
  const localEntitlement = await readLocalEntitlement();
  if (localEntitlement.active) return localEntitlement;

  // The subscription query has no network error, so the product query tests the connection. A store
  // can answer that from its cache, so the device must also be online before and after it.
  await assertOnline();
  await fetchOffers();
  await assertOnline();

  // The record is read again, because the connection may have returned after the first read.
  const subscriptions = await querySubscriptions();
  const entitlement = selectEntitlement(subscriptions);

  // `renewalInfoIOS` is absent when its lookup failed, which leaves a grace period possible.
  const isRenewalUnknown = subscriptions.some(({ renewalInfoIOS }) => !renewalInfoIOS);
  if (!entitlement.active && isRenewalUnknown) throw new StoreError('unreachable');
  return entitlement;
}
