import { t } from '../../utils/i18n';
import AppText from '../ui/AppText';
import Band from '../ui/Band';
import Card from '../ui/Card';
import ExplanationRow from '../ui/ExplanationRow';

/** Introduces `topic` and lists its `{ id, icon, tone, values }` rules. `values` fill their text. */
export default function MethodOverview({ topic, color, drawing, rules }) {
  return (
    <>
      <Band
        color={color}
        overline={t('why.methodOverline')}
        title={t(`why.${topic}.title`)}
        titleVariant="title"
        drawing={drawing}
      >
        <AppText color="onBand">{t(`why.${topic}.tagline`)}</AppText>
      </Band>
      <Card title={t('why.rulesTitle')}>
        <AppText color="textSecondary">{t(`why.${topic}.introduction`)}</AppText>
        {rules.map(({ id, icon, tone, values }) => (
          <ExplanationRow
            key={id}
            icon={icon}
            tone={tone}
            title={t(`why.${topic}.${id}.title`, values)}
            description={t(`why.${topic}.${id}.description`, values)}
          />
        ))}
      </Card>
    </>
  );
}
