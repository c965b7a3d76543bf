import { StyleSheet, View } from 'react-native';
import { RATING_FIELDS } from '../../domain/checkIns';
import { isReadinessLow, REST_READINESS_THRESHOLD } from '../../domain/readiness';
import { t } from '../../utils/i18n';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Row from '../ui/Row';
import RatingMeter from './RatingMeter';
import ReadinessRing from './ReadinessRing';

/** A stored check-in: its score against the rest threshold, and its three ratings. */
export default function CheckInSummary({ checkIn }) {
  const messageKey = isReadinessLow(checkIn.readiness) ? 'low' : 'sufficient';
  return (
    <>
      <Card>
        <Row>
          <ReadinessRing readiness={checkIn.readiness} />
          <View style={styles.text}>
            <AppText variant="heading" role="heading">
              {t('checkIn.detail.readiness')}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {t(`checkIn.detail.${messageKey}`, { threshold: REST_READINESS_THRESHOLD })}
            </AppText>
          </View>
        </Row>
      </Card>
      <Card title={t('checkIn.detail.ratings')}>
        {RATING_FIELDS.map((field) => (
          <RatingMeter key={field} field={field} value={checkIn[field]} />
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
