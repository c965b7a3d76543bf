import { StyleSheet, View } from 'react-native';
import { formatOfferPrice, getStoreName } from '../../utils/formatStore';
import { t } from '../../utils/i18n';
import AppText from '../ui/AppText';
import Button from '../ui/Button';

/** The button that buys `offer`, above the billing terms that both stores require beside it. */
export default function PurchaseAction({ offer, isBusy, isDisabled, onPurchase }) {
  const { action, summary } = t(offer.trialDays ? 'paywall.withTrial' : 'paywall.withoutTrial', {
    returnObjects: true,
    trialDays: offer.trialDays,
    price: formatOfferPrice(offer),
  });

  return (
    <>
      <Button
        label={isBusy ? t('paywall.buying') : action}
        isBusy={isBusy}
        isDisabled={isDisabled}
        onPress={onPurchase}
      />
      <View accessible style={styles.terms}>
        <AppText variant="bodyBold" align="center">
          {summary}
        </AppText>
        <AppText variant="caption" color="textSecondary" align="center">
          {t('paywall.renewalTerms', { store: getStoreName() })}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({ terms: { alignSelf: 'center', width: '100%', maxWidth: 304 } });
