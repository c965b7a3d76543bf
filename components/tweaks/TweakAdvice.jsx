import { faBandage } from '@fortawesome/free-solid-svg-icons/faBandage';
import { REST_PAIN_THRESHOLD } from '../../domain/readiness';
import { getLatestPain } from '../../domain/tweaks';
import { t } from '../../utils/i18n';
import Button from '../ui/Button';
import Notice from '../ui/Notice';
import ClinicianNotice from './ClinicianNotice';

/** Says why an active tweak recommends rest, if it does. */
export default function TweakAdvice({ tweak, onClearWarningSigns }) {
  if (tweak.hasWarningSigns) {
    return (
      <>
        <ClinicianNotice />
        <Button
          label={t('tweak.warningSigns.clear')}
          variant="secondary"
          onPress={onClearWarningSigns}
        />
      </>
    );
  }
  if (getLatestPain(tweak) < REST_PAIN_THRESHOLD) return null;
  return (
    <Notice
      tone="warning"
      icon={faBandage}
      message={t('tweak.detail.restUntil', { threshold: REST_PAIN_THRESHOLD })}
    />
  );
}
