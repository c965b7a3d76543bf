import { addPurchase, store, waitForNativeCalls } from './nativeModules/expoIap';
import { entitlements } from '../../adapters/entitlements';
import { describeOnPlatform } from '../helpers/describeOnPlatform';

const NO_ENTITLEMENT = { active: false, productId: null, expiresAt: null };
const UNREACHABLE = { name: 'StoreError', code: 'unreachable' };
const REFUSED = { name: 'StoreError', code: 'refused' };
const OFFLINE_WITH_ONLY_PRODUCTS_CACHED = {
  isOnline: false,
  isProductCacheFilled: true,
  isPurchaseCacheFilled: false,
};
const PAST_DATE = '2020-01-01T00:00:00.000Z';
const FUTURE_DATE = '2098-01-17T00:00:00.000Z';

describe.each(['current', 'restore'])('%s', (methodName) => {
  const getEntitlement = entitlements[methodName];

  test('reports a subscriber as active', async () => {
    addPurchase({ productId: 'twentymil_monthly' });

    expect(await getEntitlement()).toMatchObject({ active: true, productId: 'twentymil_monthly' });
  });

  test('reports inactive when the reachable store lists no subscription', async () => {
    expect(await getEntitlement()).toEqual(NO_ENTITLEMENT);
  });

  test('reports an offline subscriber as active from the on-device record', async () => {
    addPurchase();
    store.isOnline = false;

    expect(await getEntitlement()).toMatchObject({ active: true });
  });

  test('rejects for an offline subscriber whose on-device record is empty', async () => {
    addPurchase();
    Object.assign(store, { isOnline: false, isPurchaseCacheFilled: false });

    await expect(getEntitlement()).rejects.toMatchObject(UNREACHABLE);
  });

  test('rejects for an offline subscriber when the store has cached only its products', async () => {
    addPurchase();
    Object.assign(store, OFFLINE_WITH_ONLY_PRODUCTS_CACHED);

    await expect(getEntitlement()).rejects.toMatchObject(UNREACHABLE);
  });

  test('reports a subscriber as active when the record fills during the check', async () => {
    addPurchase();
    store.isPurchaseCacheFilled = false;

    expect(await getEntitlement()).toMatchObject({ active: true });
  });

  test('finishes a purchase that completed while the app was closed', async () => {
    const purchase = addPurchase({ isFinished: false });

    await getEntitlement();
    await waitForNativeCalls();

    expect(purchase.isFinished).toBe(true);
  });

  test('connects again after a failed connection', async () => {
    addPurchase();
    store.isBillingAvailable = false;
    await Promise.allSettled([getEntitlement()]);
    store.isBillingAvailable = true;

    expect(await getEntitlement()).toMatchObject({ active: true });
  });
});

test('current rejects for a subscriber whose connection drops during the check', async () => {
  addPurchase();
  store.isPurchaseCacheFilled = false;
  store.onProductQuery = () => Object.assign(store, OFFLINE_WITH_ONLY_PRODUCTS_CACHED);

  await expect(entitlements.current()).rejects.toMatchObject(UNREACHABLE);
});

describeOnPlatform('ios', () => {
  test('current returns the expiry date', async () => {
    addPurchase({ expiresAt: FUTURE_DATE });

    expect(await entitlements.current()).toMatchObject({ expiresAt: FUTURE_DATE });
  });

  test('current stays active until the end of the grace period', async () => {
    addPurchase({ expiresAt: PAST_DATE, gracePeriodEndsAt: FUTURE_DATE });

    expect(await entitlements.current()).toMatchObject({ active: true, expiresAt: FUTURE_DATE });
  });

  test('current reports an expired subscription as inactive', async () => {
    addPurchase({ expiresAt: PAST_DATE });

    expect(await entitlements.current()).toMatchObject({ active: false, expiresAt: PAST_DATE });
  });

  test('current rejects offline past the expiry date, because it may have renewed', async () => {
    addPurchase({ expiresAt: PAST_DATE });
    store.isOnline = false;

    await expect(entitlements.current()).rejects.toMatchObject(UNREACHABLE);
  });

  test('current rejects past the expiry date when the grace period is unknown', async () => {
    addPurchase({ expiresAt: PAST_DATE, hasRenewalInfo: false });

    await expect(entitlements.current()).rejects.toMatchObject(UNREACHABLE);
  });

  test('current rejects as refused when purchases are restricted', async () => {
    store.isBillingAvailable = false;

    await expect(entitlements.current()).rejects.toMatchObject(REFUSED);
  });

  test('restore rejects as refused when the sign-in is dismissed', async () => {
    store.isSignInDismissed = true;

    await expect(entitlements.restore()).rejects.toMatchObject(REFUSED);
  });

  test('openManagement opens the App Store subscriptions', async () => {
    await entitlements.openManagement('twentymil_yearly');

    expect(store.openedUrls).toEqual(['https://apps.apple.com/account/subscriptions']);
  });
});

describeOnPlatform('android', () => {
  test('current returns no expiry date', async () => {
    addPurchase();

    expect(await entitlements.current()).toMatchObject({ expiresAt: null });
  });

  test('current grants nothing for a pending purchase', async () => {
    addPurchase({ state: 'pending', isFinished: false });

    expect(await entitlements.current()).toEqual(NO_ENTITLEMENT);
  });

  test('current repeats an acknowledgement that Play refused', async () => {
    store.isFinishFailing = true;
    await entitlements.purchase('twentymil_yearly');
    await waitForNativeCalls();
    store.isFinishFailing = false;

    await entitlements.current();
    await waitForNativeCalls();

    expect(store.purchases).toMatchObject([{ isFinished: true }]);
  });

  test('current rejects for a subscriber on Wi-Fi with no internet access', async () => {
    addPurchase();
    Object.assign(store, OFFLINE_WITH_ONLY_PRODUCTS_CACHED, { isBehindCaptivePortal: true });

    await expect(entitlements.current()).rejects.toMatchObject(UNREACHABLE);
  });

  test('current rejects as unreachable without Play services', async () => {
    store.isBillingAvailable = false;

    await expect(entitlements.current()).rejects.toMatchObject(UNREACHABLE);
  });

  test("openManagement opens the product's page in Play", async () => {
    await entitlements.openManagement('twentymil_yearly');

    expect(store.openedUrls).toEqual([
      'https://play.google.com/store/account/subscriptions?sku=twentymil_yearly&package=com.twentymil.app',
    ]);
  });

  test('openManagement rejects when no app opens the link', async () => {
    store.isBillingAvailable = false;

    await expect(entitlements.openManagement(null)).rejects.toMatchObject(UNREACHABLE);
  });
});
