import { faHand } from '@fortawesome/free-solid-svg-icons/faHand';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { faUserCheck } from '@fortawesome/free-solid-svg-icons/faUserCheck';
import { faWeightScale } from '@fortawesome/free-solid-svg-icons/faWeightScale';
import { StyleSheet, View } from 'react-native';
import { t } from '../../utils/i18n';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import IconBadge from '../ui/IconBadge';
import Row from '../ui/Row';

const RULES = [
  { ruleId: 'adult', icon: faUserCheck, tone: 'accent' },
  { ruleId: 'painFree', icon: faHand, tone: 'accent' },
  { ruleId: 'assistance', icon: faWeightScale, tone: 'accent' },
  { ruleId: 'stop', icon: faTriangleExclamation, tone: 'warning' },
];

/** The conditions for taking the baseline test. */
export default function SafetyRules() {
  return (
    <Card>
      {RULES.map(({ ruleId, icon, tone }) => (
        <Row key={ruleId} accessible>
          <IconBadge icon={icon} tone={tone} />
          <View style={styles.text}>
            <AppText variant="bodyBold">{t(`baselineTest.safety.${ruleId}.title`)}</AppText>
            <AppText variant="caption" color="textSecondary">
              {t(`baselineTest.safety.${ruleId}.message`)}
            </AppText>
          </View>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
