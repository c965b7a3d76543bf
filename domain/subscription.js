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
