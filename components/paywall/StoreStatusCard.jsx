import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { faWifi } from '@fortawesome/free-solid-svg-icons/faWifi';
import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { getStoreName } from '../../utils/formatStore';
import { t } from '../../utils/i18n';
import { usePalette } from '../../utils/theme';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import IconBadge from '../ui/IconBadge';

const SLOW_THRESHOLD_MS = 3000;
const ICONS = { restricted: faLock, unverified: faWifi, offersFailed: faTriangleExclamation };

function useIsSlow(isLoading) {
  const [isSlow, setIsSlow] = useState(false);
  if (isSlow && !isLoading) setIsSlow(false);

  useEffect(() => {
    if (!isLoading) return undefined;
    const timeoutId = setTimeout(() => setIsSlow(true), SLOW_THRESHOLD_MS);
    return () => clearTimeout(timeoutId);
  }, [isLoading]);

  return isSlow;
}

/** Says why there are no offers. `status` is a result of `getPaywallStatus`. */
export default function StoreStatusCard({ status }) {
  const palette = usePalette();
  const isLoading = status === 'loading';
  const textKey = useIsSlow(isLoading) ? 'slow' : status;

  return (
    <Card style={styles.card}>
      {isLoading ? (
        <View accessible role="progressbar" aria-label={t('common.loading')}>
          <ActivityIndicator aria-hidden size="large" color={palette.accent} />
        </View>
      ) : (
        <IconBadge icon={ICONS[status]} tone="warning" />
      )}
      <View accessible aria-live="polite" style={styles.text}>
        <AppText variant="heading" align="center">
          {t(`paywall.status.${textKey}.title`)}
        </AppText>
        <AppText variant="caption" color="textSecondary" align="center">
          {t(`paywall.status.${textKey}.message`, { store: getStoreName() })}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  text: { alignSelf: 'stretch', gap: 2 },
});
