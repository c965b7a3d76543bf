/** The product identifiers in App Store Connect and Play Console. */
export const PRODUCT_IDS = { monthly: 'twentymil_monthly', yearly: 'twentymil_yearly' };

export const TRIAL_DAYS = 3;

/** The rejection of an `Entitlements` call. */
export class StoreError extends Error {
  /** `code` is 'cancelled', 'pending', 'refused' or 'unreachable'. */
  constructor(code, options) {
    super(`store request failed with code ${code}`, options);
    this.name = 'StoreError';
    this.code = code;
  }
}

/** True when the entitlement cache, which may be null, opens the app without a store check. */
export function isCacheActive(cache, timestampMs) {
  if (!cache?.active) return false;
  return cache.expiresAt === null || Date.parse(cache.expiresAt) >= timestampMs;
}

/** Returns 'monthly' or 'yearly', or null for an unknown `productId`. */
export function getProductPeriod(productId) {
  return Object.keys(PRODUCT_IDS).find((period) => PRODUCT_IDS[period] === productId) ?? null;
}

/**
 * Returns what the Paywall shows: 'loading', 'restricted', 'unverified', 'offersFailed' or 'offers'.
 * Offers wait for an inactive result, new or cached, so that no subscriber is asked to buy again.
 */
export function getPaywallStatus({ entitlement, checkStatus, offersStatus }) {
  if (checkStatus === 'checking') return 'loading';
  if (offersStatus === 'refused') return 'restricted';
  if (entitlement === null || entitlement.active) return 'unverified';
  if (offersStatus === 'loading') return 'loading';
  return offersStatus === 'loaded' ? 'offers' : 'offersFailed';
}

/** A store may report no product once it has expired, but training data proves a past subscription. */
export function hasSubscriptionEnded({ entitlement, hasTrainingData }) {
  if (entitlement === null || entitlement.active) return false;
  return hasTrainingData || entitlement.productId !== null;
}
