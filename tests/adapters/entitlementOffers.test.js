import { store } from './nativeModules/expoIap';
import { entitlements } from '../../adapters/entitlements';

test('lists the yearly offer first, with localized recurring prices and the trial', async () => {
  expect(await entitlements.getOffers()).toEqual([
    { productId: 'twentymil_yearly', period: 'yearly', displayPrice: '39,99 €', trialDays: 3 },
    { productId: 'twentymil_monthly', period: 'monthly', displayPrice: '5,99 €', trialDays: null },
  ]);
});

test('omits the trial for a customer who is not eligible', async () => {
  store.isTrialEligible = false;

  const [yearlyOffer] = await entitlements.getOffers();

  expect(yearlyOffer).toMatchObject({ displayPrice: '39,99 €', trialDays: null });
});

test('reports the trial length that the store is configured with', async () => {
  store.products = [
    { id: 'twentymil_yearly', price: '£34.99', trialPeriod: { unit: 'week', value: 2 } },
  ];

  const [yearlyOffer] = await entitlements.getOffers();

  expect(yearlyOffer.trialDays).toBe(14);
});

test('omits a product that the store does not sell', async () => {
  store.products = [{ id: 'twentymil_monthly', price: '5,99 €' }];

  expect(await entitlements.getOffers()).toMatchObject([{ productId: 'twentymil_monthly' }]);
});

test.each([
  ['the device is offline', { isOnline: false }],
  ['the store returns no product', { products: [] }],
])('rejects as unreachable when %s', async (description, storeState) => {
  Object.assign(store, storeState);

  await expect(entitlements.getOffers()).rejects.toMatchObject({
    name: 'StoreError',
    code: 'unreachable',
  });
});
