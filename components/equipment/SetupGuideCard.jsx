import { t } from '../../utils/i18n';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import NumberedList from '../ui/NumberedList';
import SetupIllustration from './SetupIllustration';

/** One topic of the set-up guide: a drawing, and the instructions that its numbers point to. */
export default function SetupGuideCard({ topic }) {
  return (
    <Card title={t(`setupGuide.${topic}.title`)} subtitle={t(`setupGuide.${topic}.subtitle`)}>
      <SetupIllustration topic={topic} hasMarkers />
      <NumberedList items={t(`setupGuide.${topic}.instructions`, { returnObjects: true })} />
      <AppText variant="caption" color="textSecondary">
        {t(`setupGuide.${topic}.tip`)}
      </AppText>
    </Card>
  );
}
