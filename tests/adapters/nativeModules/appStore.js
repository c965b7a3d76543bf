// The iOS side of expo-iap 5.8.1: ExpoIapModule.swift on OpenIapModule.swift of OpenIAP 3.6.0.

import { Linking } from 'react-native';
import { createNativeError, installNativeModule } from './installNativeModule';
import { createAppStoreProduct } from './storeProducts';
import {
  addPurchase,
  createEnvelopeError,
  listCachedPurchases,
  serializeCommonFields,
  store,
} from './storeState';

function serializePurchase(purchase) {
  const { expiresAt, gracePeriodEndsAt, hasRenewalInfo } = purchase;
  const renewalInfo = {
    willAutoRenew: true,
    gracePeriodExpirationDate: gracePeriodEndsAt && Date.parse(gracePeriodEndsAt),
  };
  return {
    ...serializeCommonFields(purchase),
    store: 'apple',
    expirationDateIOS: Date.parse(expiresAt),
    renewalInfoIOS: hasRenewalInfo ? renewalInfo : undefined,
  };
}

/** Installs the module. Returns a function that reports a purchase made outside a request. */
export function installAppStore() {
  function reportError(code) {
    emitter.emit('purchase-error', { code, message: code });
    return createEnvelopeError(code);
  }

  function reportPurchase(purchase) {
    emitter.emit('purchase-updated', serializePurchase(purchase));
  }

  const emitter = installNativeModule('ExpoIap', {
    initConnection: async () => store.isBillingAvailable,
    async fetchProducts({ skus }) {
      store.onProductQuery();
      if (store.isOnline) store.isPurchaseCacheFilled = true;
      else if (!store.isProductCacheFilled) throw reportError('query-product');
      return store.products.filter(({ id }) => skus.includes(id)).map(createAppStoreProduct);
    },
    isEligibleForIntroOfferIOS: async () => store.isTrialEligible,
    async requestPurchase({ request }) {
      const productId = request.apple.sku;
      store.paymentSheetRequests.push({ productId });
      const answer = await store.answerPaymentSheet();
      if (answer === 'pending') throw reportError('deferred-payment');
      if (answer !== 'purchased') throw reportError(answer);
      const purchase = addPurchase({ productId, isFinished: false });
      reportPurchase(purchase);
      return serializePurchase(purchase);
    },
    async finishTransaction({ id }) {
      if (store.isFinishFailing) throw createNativeError('ERR_UNEXPECTED', 'Not available');
      store.purchases.find((purchase) => purchase.id === id).isFinished = true;
      return true;
    },
    async getActiveSubscriptions(productIds) {
      return listCachedPurchases()
        .filter(({ productId }) => productIds.includes(productId))
        .map(serializePurchase)
        .map((purchase) => ({ ...purchase, isActive: purchase.expirationDateIOS > Date.now() }));
    },
    getAvailableItems: async () => listCachedPurchases().map(serializePurchase),
    async getPendingTransactionsIOS() {
      return store.purchases.filter(({ isFinished }) => !isFinished).map(serializePurchase);
    },
    // This function does not wrap its errors, so Expo replaces their code.
    async syncIOS() {
      if (!store.isOnline) throw createNativeError('ERR_UNEXPECTED', 'Network error');
      if (store.isSignInDismissed) throw createNativeError('ERR_UNEXPECTED', 'Request Canceled');
      store.isPurchaseCacheFilled = true;
      return true;
    },
  });

  Linking.openURL.mockImplementation(async (url) => store.openedUrls.push(url));
  return reportPurchase;
}
