import { upsertEntitlementCache } from '../database/entitlementCache';
import { StoreError } from '../domain/subscription';
import { getCurrentTime } from './currentTime';

// Applies to queries only. A purchase or restore waits for the customer, who may be signing in.
const STORE_TIMEOUT_MS = 10_000;

function rejectAfterTimeout(request) {
  let timeoutId;
  const timeout = new Promise((resolve, reject) => {
    timeoutId = setTimeout(() => reject(new StoreError('unreachable')), STORE_TIMEOUT_MS);
  });
  return Promise.race([request, timeout]).finally(() => clearTimeout(timeoutId));
}

/** Returns the store's `{ active, productId, expiresAt }`. It does not write the cache. */
export function fetchEntitlement({ entitlements }) {
  return rejectAfterTimeout(entitlements.current());
}

/** Returns the store's `{ productId, period, displayPrice, trialDays }` offers, at least one. */
export async function fetchOffers({ entitlements }) {
  const offers = await rejectAfterTimeout(entitlements.getOffers());
  if (offers.length === 0) throw new StoreError('unreachable');
  return offers;
}

export function cacheEntitlement({ database, clock }, entitlement) {
  const cache = { ...entitlement, checkedAt: getCurrentTime(clock).date };
  return database.write((connection) => upsertEntitlementCache(connection, cache));
}

/** Returns the StoreError code of a rejected store request. Any other error is logged. */
export function getStoreErrorCode(error) {
  if (error instanceof StoreError) return error.code;
  console.warn('store request failed without a StoreError; it is treated as refused', error);
  return 'refused';
}
