// The Android side of expo-iap 5.8.1: ExpoIapModule.kt and ExpoIapHelper.kt on OpenIapModule.kt of
// OpenIAP 3.6.1.

import { createNativeError, installNativeModule } from './installNativeModule';
import { createPlayPlaceholder, createPlayProduct } from './storeProducts';
import {
  addPurchase,
  createEnvelopeError,
  listCachedPurchases,
  serializeCommonFields,
  store,
} from './storeState';

function serializePurchase(purchase) {
  const commonFields = serializeCommonFields(purchase);
  return { ...commonFields, store: 'google', isAcknowledgedAndroid: purchase.isFinished };
}

function findProduct(sku) {
  const product = store.products.find(({ id }) => id === sku);
  if (!product) return createPlayPlaceholder(sku);
  return createPlayProduct(store.isTrialEligible ? product : { ...product, trialPeriod: null });
}

/** Installs the module. Returns a function that reports a purchase made outside a request. */
export function installPlayBilling() {
  function reportPurchase(purchase) {
    emitter.emit('purchase-updated', serializePurchase(purchase));
  }

  const emitter = installNativeModule('ExpoIap', {
    async initConnection() {
      if (!store.isBillingAvailable) throw createNativeError('init-connection', 'Setup failed');
      return true;
    },
    async fetchProducts(productType, skus) {
      store.onProductQuery();
      if (store.isOnline) store.isPurchaseCacheFilled = true;
      else if (!store.isProductCacheFilled) throw createEnvelopeError('query-product');
      return skus.map(productType === 'subs' ? findProduct : createPlayPlaceholder);
    },
    async requestPurchase({ skus: [productId], subscriptionOffers }) {
      const [firstOffer] = findProduct(productId).subscriptionOffers;
      const offerToken = subscriptionOffers[0]?.offerToken ?? firstOffer.offerTokenAndroid;
      store.paymentSheetRequests.push({ productId, offerToken });
      const answer = await store.answerPaymentSheet();
      // OpenIAP returns an empty list, but the module's error listener has rejected by then.
      if (answer !== 'purchased' && answer !== 'pending') {
        emitter.emit('purchase-error', { code: answer, message: answer, productId });
        throw createEnvelopeError(answer);
      }
      const purchase = addPurchase({ productId, state: answer, isFinished: false });
      reportPurchase(purchase);
      // OpenIAP does not match a purchase dated before the request, which then never settles.
      if (store.isDeviceClockFast) return new Promise(() => {});
      return [serializePurchase(purchase)];
    },
    // The module discards Play's response, so a refused acknowledgement also resolves.
    async acknowledgePurchaseAndroid(token) {
      const purchase = store.purchases.find(({ id }) => token === `token-${id}`);
      purchase.isFinished = !store.isFinishFailing;
      return { responseCode: 0 };
    },
    async getActiveSubscriptions(productIds) {
      return listCachedPurchases()
        .filter(({ productId, state }) => productIds.includes(productId) && state === 'purchased')
        .map((purchase) => ({ ...serializeCommonFields(purchase), isActive: true }));
    },
    getAvailableItems: async () => listCachedPurchases().map(serializePurchase),
    async deepLinkToSubscriptionsAndroid({ skuAndroid, packageNameAndroid = 'com.twentymil.app' }) {
      if (!store.isBillingAvailable) throw createNativeError('service-error', 'No Activity found');
      store.openedUrls.push(
        `https://play.google.com/store/account/subscriptions?sku=${skuAndroid}&package=${packageNameAndroid}`,
      );
    },
  });

  return reportPurchase;
}
