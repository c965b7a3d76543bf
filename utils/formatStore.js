import { Platform } from 'react-native';
import { t } from './i18n';

/** Names only the platform's own store, which app review requires. */
export function getStoreName() {
  return Platform.OS === 'ios' ? t('store.name.ios') : t('store.name.android');
}

/** "$39.99 a year" */
export function formatOfferPrice({ displayPrice, period }) {
  return t('paywall.price', { price: displayPrice, period: t(`store.period.${period}`) });
}
