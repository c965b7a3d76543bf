import { PAIN } from '../../domain/limits';
import { REST_PAIN_THRESHOLD } from '../../domain/readiness';
import { t } from '../../utils/i18n';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import NumberStepper from '../ui/NumberStepper';
import Tag from '../ui/Tag';

/** Enters a pain value, and says when that value recommends rest. `pain` is null while invalid. */
export default function PainCard({ title, pain, onChange }) {
  const isRestAdvised = pain !== null && pain >= REST_PAIN_THRESHOLD;
  return (
    <Card
      title={title}
      accessory={isRestAdvised && <Tag tone="warning" label={t('tweak.restAdvised')} />}
    >
      <NumberStepper
        label={t('tweak.painLabel')}
        value={pain}
        onChange={onChange}
        range={PAIN}
        unit={t('tweak.painUnit', PAIN)}
      />
      <AppText variant="caption" color="textSecondary" align="center">
        {t('tweak.painScale')}
      </AppText>
    </Card>
  );
}
