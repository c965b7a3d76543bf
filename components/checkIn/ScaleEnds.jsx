import { StyleSheet } from 'react-native';
import { t } from '../../utils/i18n';
import AppText from '../ui/AppText';
import Row from '../ui/Row';

/** What the lowest and the highest rating of a check-in `field` mean. */
export default function ScaleEnds({ field }) {
  return (
    <Row>
      <AppText variant="caption" color="textSecondary" style={styles.end}>
        {t(`checkIn.${field}.min`)}
      </AppText>
      <AppText variant="caption" color="textSecondary" align="right" style={styles.end}>
        {t(`checkIn.${field}.max`)}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ end: { flex: 1 } });
