import { MS_PER_DAY } from '../domain/dates';
import { PRODUCT_IDS, StoreError, TRIAL_DAYS } from '../domain/subscription';

export const ENTITLEMENT_STATES = ['none', 'trial', 'active', 'expired', 'offline', 'slow'];

const SLOW_RESPONSE_MS = 30_000;
const DAYS_UNTIL_EXPIRY = { trial: TRIAL_DAYS, active: 30, expired: -1 };

const OFFERS = [
  {
    productId: PRODUCT_IDS.yearly,
    period: 'yearly',
    displayPrice: '$39.99',
    trialDays: TRIAL_DAYS,
  },
  { productId: PRODUCT_IDS.monthly, period: 'monthly', displayPrice: '$5.99', trialDays: null },
];

function waitForDuration(durationMs) {
  if (durationMs === 0) return Promise.resolve();
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

/**
 * An in-memory `Entitlements`. `delayMs` delays `purchase` and `restore`, and a `rejectionCode` of
 * StoreError makes both reject. `offersRejectionCode` does the same for `getOffers`.
 */
export function createFakeEntitlements({ clock, ...initialSettings }) {
  const settings = {
    state: 'none',
    delayMs: 0,
    rejectionCode: null,
    offersRejectionCode: null,
    ...initialSettings,
  };
  let productId = PRODUCT_IDS.yearly;

  function getEntitlement() {
    const dayCount = DAYS_UNTIL_EXPIRY[settings.state];
    if (dayCount === undefined) return { active: false, productId: null, expiresAt: null };
    const expiresAt = new Date(clock.getTimestampMs() + dayCount * MS_PER_DAY).toISOString();
    return { active: dayCount > 0, productId, expiresAt };
  }

  function isTrialAvailable() {
    return getEntitlement().productId === null;
  }

  async function simulateQuery() {
    if (settings.state === 'slow') await waitForDuration(SLOW_RESPONSE_MS);
    if (settings.state === 'offline') throw new StoreError('unreachable');
  }

  async function simulateTransaction() {
    await waitForDuration(settings.delayMs);
    if (settings.state === 'offline') throw new StoreError('unreachable');
    if (settings.rejectionCode !== null) throw new StoreError(settings.rejectionCode);
  }

  const entitlements = {
    purchasedProductIds: [],
    managementOpenCount: 0,
    getSettings: () => ({ ...settings }),
    /** Sets any of `state`, `delayMs` and `rejectionCode`. */
    updateSettings: (changes) => Object.assign(settings, changes),

    async getOffers() {
      await simulateQuery();
      if (settings.offersRejectionCode !== null) throw new StoreError(settings.offersRejectionCode);
      return isTrialAvailable() ? OFFERS : OFFERS.map((offer) => ({ ...offer, trialDays: null }));
    },
    async purchase(requestedProductId) {
      await simulateTransaction();
      const isTrial = requestedProductId === PRODUCT_IDS.yearly && isTrialAvailable();
      settings.state = isTrial ? 'trial' : 'active';
      productId = requestedProductId;
      entitlements.purchasedProductIds.push(productId);
      return getEntitlement();
    },
    async restore() {
      await simulateTransaction();
      return getEntitlement();
    },
    async current() {
      await simulateQuery();
      return getEntitlement();
    },
    async openManagement() {
      entitlements.managementOpenCount += 1;
    },
  };
  return entitlements;
}
