import { faBandage } from '@fortawesome/free-solid-svg-icons/faBandage';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { TWEAK_REDUCTION_PERCENT } from '../../domain/progression';
import { getLatestPain } from '../../domain/tweaks';
import { formatTweakName } from '../../utils/formatTraining';
import { t } from '../../utils/i18n';
import Notice from '../ui/Notice';

function formatMessage(tweak, currentDate) {
  if (tweak.hasWarningSigns) return t('today.tweak.warningSigns');
  if (tweak.startedOn === currentDate) {
    return t('today.tweak.new', { percent: TWEAK_REDUCTION_PERCENT });
  }
  const isPainDue = tweak.painLog.at(-1).date < currentDate;
  return isPainDue ? t('today.tweak.painDue') : t('today.tweak.painLogged');
}

/** An active tweak, its latest pain and what to do about it today. */
export default function TweakBanner({ tweak, currentDate, onPress }) {
  return (
    <Notice
      tone={tweak.hasWarningSigns ? 'danger' : 'warning'}
      icon={tweak.hasWarningSigns ? faTriangleExclamation : faBandage}
      title={t('today.tweak.title', { name: formatTweakName(tweak), pain: getLatestPain(tweak) })}
      message={formatMessage(tweak, currentDate)}
      onPress={onPress}
    />
  );
}
