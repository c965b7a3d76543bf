// Products in the format of OpenIAP's StoreKitTypesBridge.swift and BillingConverters.kt. Each
// function takes `{ id, price, trialPeriod }`, where `trialPeriod` is optional.

/** StoreKit lists promotional offers, and the introductory offer whatever the eligibility. */
export function createAppStoreProduct({ id, price, trialPeriod }) {
  const freeOffer = { displayPrice: '0,00 €', paymentMode: 'free-trial', periodCount: 1 };
  const subscriptionOffers = [
    { ...freeOffer, id: 'retention', type: 'promotional', period: { unit: 'month', value: 1 } },
  ];
  if (trialPeriod) {
    subscriptionOffers.unshift({ ...freeOffer, id: '', type: 'introductory', period: trialPeriod });
  }
  return {
    id,
    platform: 'ios',
    type: 'subs',
    displayPrice: price,
    subscriptionGroupIdIOS: '21000001',
    subscriptionOffers,
  };
}

/** Play labels the base plan 'introductory' and a trial 'promotional'. */
export function createPlayProduct({ id, price, trialPeriod }) {
  const recurringPhase = { formattedPrice: price, recurrenceMode: 1 };
  const freePhase = { formattedPrice: 'Free', recurrenceMode: 2 };
  const basePlan = {
    id: 'standard',
    basePlanIdAndroid: 'standard',
    type: 'introductory',
    paymentMode: 'pay-as-you-go',
    displayPrice: price,
    offerTokenAndroid: `${id}:base`,
    pricingPhasesAndroid: { pricingPhaseList: [recurringPhase] },
  };
  const trial = {
    id: 'trial',
    basePlanIdAndroid: 'standard',
    type: 'promotional',
    paymentMode: 'free-trial',
    displayPrice: 'Free',
    period: trialPeriod,
    offerTokenAndroid: `${id}:trial`,
    pricingPhasesAndroid: { pricingPhaseList: [freePhase, recurringPhase] },
  };
  return {
    ...createPlayPlaceholder(id),
    productStatusAndroid: 'ok',
    displayPrice: price,
    subscriptionOffers: trialPeriod ? [basePlan, trial] : [basePlan],
  };
}

export function createPlayPlaceholder(id) {
  return {
    id,
    platform: 'android',
    type: 'subs',
    productStatusAndroid: 'not-found',
    displayPrice: '',
    subscriptionOffers: [],
  };
}
