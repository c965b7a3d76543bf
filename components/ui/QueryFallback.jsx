import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { t } from '../../utils/i18n';
import { usePalette } from '../../utils/theme';
import IllustratedMessage from './IllustratedMessage';

// Most queries finish sooner, and a spinner would only flash.
const SPINNER_DELAY_MS = 400;

/** The loading or failed state of a `useScreenQuery` result that has no data. */
export default function QueryFallback({ query }) {
  const palette = usePalette();
  const [isSpinnerVisible, setIsSpinnerVisible] = useState(false);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsSpinnerVisible(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  if (query.hasFailed) {
    return (
      <IllustratedMessage
        drawing="warningSign"
        title={t('error.loadFailedTitle')}
        message={t('error.loadFailedMessage')}
        actionLabel={t('common.retry')}
        onAction={query.retryQuery}
      />
    );
  }
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.spinner}>
      {isSpinnerVisible && <ActivityIndicator aria-hidden size="large" color={palette.accent} />}
    </View>
  );
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, justifyContent: 'center', padding: 48 },
});
