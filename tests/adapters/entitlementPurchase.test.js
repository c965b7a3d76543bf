import { addPurchase, reportPurchase, store, waitForNativeCalls } from './nativeModules/expoIap';
import { entitlements } from '../../adapters/entitlements';
import { describeOnPlatform } from '../helpers/describeOnPlatform';

const purchaseYearly = () => entitlements.purchase('twentymil_yearly');

test.each(['twentymil_monthly', 'twentymil_yearly'])('activates %s', async (productId) => {
  expect(await entitlements.purchase(productId)).toMatchObject({ active: true, productId });
});

test('finishes the transaction', async () => {
  await purchaseYearly();
  await waitForNativeCalls();

  expect(store.purchases).toMatchObject([{ isFinished: true }]);
});

test('activates a paid purchase when the connection drops right after payment', async () => {
  store.answerPaymentSheet = async () => {
    Object.assign(store, { isOnline: false, isPurchaseCacheFilled: false });
    return 'purchased';
  };

  expect(await purchaseYearly()).toMatchObject({ active: true });
});

test.each([
  ['user-cancelled', 'cancelled'],
  ['pending', 'pending'],
  ['network-error', 'unreachable'],
  ['service-error', 'unreachable'],
  ['billing-unavailable', 'refused'],
  ['item-unavailable', 'refused'],
  ['already-owned', 'refused'],
  ['unknown', 'refused'],
])('converts the store result %s to the code %s', async (answer, code) => {
  store.answerPaymentSheet = async () => answer;

  await expect(purchaseYearly()).rejects.toMatchObject({ name: 'StoreError', code });
});

test('rejects as unreachable when offline', async () => {
  store.isOnline = false;

  await expect(purchaseYearly()).rejects.toMatchObject({ code: 'unreachable' });
});

test('refuses a product that the store does not sell', async () => {
  store.products = [{ id: 'twentymil_monthly', price: '5,99 €' }];

  await expect(purchaseYearly()).rejects.toMatchObject({ code: 'refused' });
});

test('succeeds after a cancelled attempt', async () => {
  store.answerPaymentSheet = async () => 'user-cancelled';
  await Promise.allSettled([purchaseYearly()]);
  store.answerPaymentSheet = async () => 'purchased';

  expect(await purchaseYearly()).toMatchObject({ active: true });
});

test('ignores a check that fails while the payment sheet is open', async () => {
  store.answerPaymentSheet = async () => {
    store.isOnline = false;
    await Promise.allSettled([entitlements.current()]);
    return 'purchased';
  };

  expect(await purchaseYearly()).toMatchObject({ active: true });
});

test('ignores an update for the other product while the payment sheet is open', async () => {
  store.answerPaymentSheet = async () => {
    reportPurchase(addPurchase({ productId: 'twentymil_monthly' }));
    return 'purchased';
  };

  expect(await purchaseYearly()).toMatchObject({ productId: 'twentymil_yearly' });
});

test.each(['twentymil_monthly', 'twentymil_yearly'])(
  'returns the entitlement with no payment sheet when %s is already owned',
  async (productId) => {
    addPurchase({ productId });

    expect(await purchaseYearly()).toMatchObject({ active: true, productId });
    expect(store.paymentSheetRequests).toEqual([]);
  },
);

test('finishes a payment that is approved later, while the app is open', async () => {
  await entitlements.current();
  const purchase = addPurchase({ isFinished: false });

  reportPurchase(purchase);
  await waitForNativeCalls();

  expect(purchase.isFinished).toBe(true);
});

describeOnPlatform('ios', () => {
  test('returns the expiry date of the transaction', async () => {
    expect(await purchaseYearly()).toMatchObject({ expiresAt: '2099-01-01T00:00:00.000Z' });
  });

  test('activates a paid purchase that cannot be finished', async () => {
    const warningSpy = jest.spyOn(console, 'warn').mockImplementation(() => {});
    store.isFinishFailing = true;

    const entitlement = await purchaseYearly();
    await waitForNativeCalls();
    warningSpy.mockRestore();

    expect(entitlement.active).toBe(true);
  });
});

describeOnPlatform('android', () => {
  test.each([
    [true, 'twentymil_yearly:trial'],
    [false, 'twentymil_yearly:base'],
  ])('with trial eligibility %s, passes the offer token %s', async (isEligible, offerToken) => {
    store.isTrialEligible = isEligible;

    await purchaseYearly();

    expect(store.paymentSheetRequests).toEqual([{ productId: 'twentymil_yearly', offerToken }]);
  });

  test('does not acknowledge a pending purchase', async () => {
    store.answerPaymentSheet = async () => 'pending';

    await Promise.allSettled([purchaseYearly()]);
    await waitForNativeCalls();

    expect(store.purchases).toMatchObject([{ isFinished: false }]);
  });

  test('activates from the event when a fast device clock leaves the request unsettled', async () => {
    store.isDeviceClockFast = true;

    expect(await purchaseYearly()).toMatchObject({ active: true });
  });
});
