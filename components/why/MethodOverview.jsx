import { StyleSheet, View } from 'react-native';
import { t } from '../../utils/i18n';
import AppText from '../ui/AppText';
import Band from '../ui/Band';
import Card from '../ui/Card';
import IconBadge from '../ui/IconBadge';
import Row from '../ui/Row';

/** Introduces `topic` and lists its `{ id, icon, tone, values }` rules. `values` fill their text. */
export default function MethodOverview({ topic, color, drawing, rules }) {
  return (
    <>
      <Band
        color={color}
        overline={t('why.methodOverline')}
        title={t(`why.${topic}.title`)}
        drawing={drawing}
      >
        <AppText color="onBand">{t(`why.${topic}.tagline`)}</AppText>
      </Band>
      <Card title={t('why.rulesTitle')}>
        <AppText color="textSecondary">{t(`why.${topic}.introduction`)}</AppText>
        {rules.map(({ id, icon, tone, values }) => (
          <Row key={id} style={styles.rule}>
            <IconBadge icon={icon} tone={tone} />
            <View style={styles.text}>
              <AppText variant="bodyBold">{t(`why.${topic}.${id}.title`, values)}</AppText>
              <AppText variant="caption" color="textSecondary">
                {t(`why.${topic}.${id}.description`, values)}
              </AppText>
            </View>
          </Row>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  rule: { alignItems: 'flex-start', marginTop: 4 },
  text: { flex: 1 },
});
