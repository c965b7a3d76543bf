import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../assets/theme/tokens';
import { t } from '../../utils/i18n';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Citation from './Citation';

/** For each study: who took part, one finding, and its reference. */
export default function ResearchCard({ studies, onOpenDoi }) {
  return (
    <Card title={t('why.researchTitle')}>
      <View style={styles.studies}>
        {studies.map((study) => (
          <View key={study.id}>
            <AppText variant="bodyBold">{t(`study.${study.id}.participants`)}</AppText>
            <AppText color="textSecondary" style={styles.finding}>
              {t(`study.${study.id}.finding`)}
            </AppText>
            <Citation study={study} onOpenDoi={onOpenDoi} />
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  studies: { gap: 20 },
  finding: { marginTop: 2, marginBottom: SPACING.compact },
});
