import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../assets/theme/tokens';
import OfferCard from '../components/paywall/OfferCard';
import PaywallHero from '../components/paywall/PaywallHero';
import PaywallLayout from '../components/paywall/PaywallLayout';
import PaywallLinks from '../components/paywall/PaywallLinks';
import PurchaseAction from '../components/paywall/PurchaseAction';
import StoreStatusCard from '../components/paywall/StoreStatusCard';
import TransactionNotice from '../components/paywall/TransactionNotice';
import Button from '../components/ui/Button';
import { getPaywallStatus, hasSubscriptionEnded, PRODUCT_IDS } from '../domain/subscription';
import { useEntitlement } from '../hooks/useEntitlement';
import { useOffers } from '../hooks/useOffers';
import { useStoreTransaction } from '../hooks/useStoreTransaction';
import { useTrainingData } from '../hooks/useTrainingData';
import { t } from '../utils/i18n';

/** Sells or restores the subscription. It is the root screen while there is no access. */
export default function PaywallScreen({ navigation }) {
  const { entitlement, checkStatus, retryCheck } = useEntitlement();
  const { offers, offersStatus, retryOffers } = useOffers();
  const { pendingType, failure, purchaseProduct, restorePurchases } = useStoreTransaction();
  const hasTrainingData = useTrainingData().profile !== null;
  const [selectedProductId, setSelectedProductId] = useState(PRODUCT_IDS.yearly);

  const status = getPaywallStatus({ entitlement, checkStatus, offersStatus });
  const selectedOffer = offers.find((offer) => offer.productId === selectedProductId) ?? offers[0];

  function retryStoreRequests() {
    retryCheck();
    retryOffers();
  }

  const hero = (
    <PaywallHero
      isExpired={hasSubscriptionEnded({ entitlement, hasTrainingData })}
      hasTrainingData={hasTrainingData}
      hasNotice={failure !== null}
    />
  );

  const footer = (
    <>
      {failure && <TransactionNotice failure={failure} />}
      {status === 'offers' && (
        <PurchaseAction
          offer={selectedOffer}
          isBusy={pendingType === 'purchase'}
          isDisabled={pendingType === 'restore'}
          onPurchase={() => purchaseProduct(selectedOffer.productId)}
        />
      )}
      {(status === 'unverified' || status === 'offersFailed') && (
        <Button label={t('common.retry')} onPress={retryStoreRequests} />
      )}
      <PaywallLinks
        pendingType={pendingType}
        hasTrainingData={hasTrainingData}
        onRestore={restorePurchases}
        onNavigate={navigation.navigate}
      />
    </>
  );

  return (
    <PaywallLayout hero={hero} footer={footer} isContentFlexible={status !== 'offers'}>
      {status === 'offers' ? (
        <View role="radiogroup" aria-label={t('paywall.plans')} style={styles.offers}>
          {offers.map((offer) => (
            <OfferCard
              key={offer.productId}
              offer={offer}
              isSelected={offer === selectedOffer}
              isDisabled={pendingType === 'purchase' && offer !== selectedOffer}
              onSelect={() => setSelectedProductId(offer.productId)}
            />
          ))}
        </View>
      ) : (
        <StoreStatusCard status={status} />
      )}
    </PaywallLayout>
  );
}

const styles = StyleSheet.create({ offers: { gap: SPACING.compact } });
