import { createNativeError } from './installNativeModule';

/** The simulated store account and device, which tests set and read. */
export const store = {};

// expo-iap drops an iOS event whose identifier it has seen, so this is not reset between tests.
let lastTransactionId = 2000000000;

export function resetStore() {
  Object.assign(store, {
    products: [
      { id: 'twentymil_monthly', price: '5,99 €' },
      { id: 'twentymil_yearly', price: '39,99 €', trialPeriod: { unit: 'day', value: 3 } },
    ],
    purchases: [],
    isTrialEligible: true,
    isOnline: true,
    /** With `isOnline` false: connected to Wi-Fi that has no internet access. */
    isBehindCaptivePortal: false,
    /** True when the store answers an offline product query from its own cache. */
    isProductCacheFilled: false,
    /** False with Screen Time restrictions on iOS, or without Play services on Android. */
    isBillingAvailable: true,
    /** False until a product query reaches the store and refreshes the on-device record. */
    isPurchaseCacheFilled: true,
    isFinishFailing: false,
    isSignInDismissed: false,
    isDeviceClockFast: false,
    onProductQuery: () => {},
    /** Resolves to 'purchased', 'pending' or an OpenIAP error code. */
    answerPaymentSheet: async () => 'purchased',
    paymentSheetRequests: [],
    openedUrls: [],
  });
}

/** Adds a transaction to the account. `expiresAt` and `gracePeriodEndsAt` are ISO timestamps. */
export function addPurchase(overrides) {
  lastTransactionId += 1;
  const purchase = {
    id: String(lastTransactionId),
    productId: 'twentymil_yearly',
    state: 'purchased',
    expiresAt: '2099-01-01T00:00:00.000Z',
    hasRenewalInfo: true,
    isFinished: true,
    ...overrides,
  };
  store.purchases.push(purchase);
  return purchase;
}

export function listCachedPurchases() {
  return store.isPurchaseCacheFilled ? store.purchases : [];
}

/** Returns the fields that expo-iap validates in a purchase of either store. */
export function serializeCommonFields({ id, productId, state }) {
  return {
    id,
    productId,
    transactionId: id,
    transactionDate: 1798761600000,
    purchaseState: state,
    purchaseToken: `token-${id}`,
    isAutoRenewing: true,
    quantity: 1,
  };
}

/** Product queries and purchases reject with the store's code in a JSON envelope. */
export function createEnvelopeError(code) {
  return createNativeError(code, `OPENIAP_ERROR_JSON:${JSON.stringify({ code, message: code })}`);
}
