import { fetchProducts, isEligibleForIntroOfferIOS } from 'expo-iap';
import { PRODUCT_IDS, StoreError } from '../../domain/subscription';

const PERIODS = ['yearly', 'monthly'];
const DAYS_PER_UNIT = { day: 1, week: 7, month: 30, year: 365 };

function isFreeTrial(storeOffer) {
  return storeOffer.paymentMode === 'free-trial';
}

function calculateTrialDays({ period }) {
  return period.value * DAYS_PER_UNIT[period.unit];
}

/** StoreKit lists a product's offers for every customer, so eligibility is a separate query. */
async function getAppStoreTerms(product) {
  const trial = product.subscriptionOffers?.find(
    (storeOffer) => storeOffer.type === 'introductory' && isFreeTrial(storeOffer),
  );
  const isEligible = trial && (await isEligibleForIntroOfferIOS(product.subscriptionGroupIdIOS));
  return {
    displayPrice: product.displayPrice,
    trialDays: isEligible ? calculateTrialDays(trial) : null,
  };
}

/** Play lists the base plan and only those offers for which the customer is eligible. */
function getPlayTerms({ subscriptionOffers }) {
  const trial = subscriptionOffers.find(isFreeTrial);
  const basePlan = subscriptionOffers.find(({ id, basePlanIdAndroid }) => id === basePlanIdAndroid);
  const { offerTokenAndroid, pricingPhasesAndroid } = trial ?? basePlan;
  const recurringPhase = pricingPhasesAndroid.pricingPhaseList.at(-1);
  return {
    displayPrice: recurringPhase.formattedPrice,
    trialDays: trial ? calculateTrialDays(trial) : null,
    offerToken: offerTokenAndroid,
  };
}

/** Play returns a placeholder for a product that it does not sell. StoreKit omits the product. */
function isOnSale(product) {
  return product.platform === 'ios' || product.productStatusAndroid === 'ok';
}

/**
 * Returns `{ productId, period, displayPrice, trialDays }` for each product on sale, yearly first,
 * and on Android also its `offerToken`. Rejects when the store returns no product.
 */
export async function fetchOffers() {
  const products = await fetchProducts({ skus: Object.values(PRODUCT_IDS), type: 'subs' });
  const offers = [];
  for (const period of PERIODS) {
    const product = products.find(({ id }) => id === PRODUCT_IDS[period]);
    if (!product || !isOnSale(product)) continue;
    const terms =
      product.platform === 'ios' ? await getAppStoreTerms(product) : getPlayTerms(product);
    offers.push({ productId: product.id, period, ...terms });
  }
  if (offers.length === 0) throw new StoreError('unreachable');
  return offers;
}
