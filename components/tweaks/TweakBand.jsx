import { countDaysBetween } from '../../domain/dates';
import { getLatestPain } from '../../domain/tweaks';
import { formatDate } from '../../utils/formatTime';
import { formatTweakName } from '../../utils/formatTraining';
import { t } from '../../utils/i18n';
import AppText from '../ui/AppText';
import Band from '../ui/Band';
import TagList from '../ui/TagList';

function describeActiveTweak(tweak, currentDate) {
  const elapsedDayCount = Math.max(countDaysBetween(tweak.startedOn, currentDate), 0);
  return {
    color: 'bandTweak',
    overline: t('tweak.detail.active', { date: formatDate(tweak.startedOn, currentDate) }),
    labels: [
      t('tweak.detail.dayNumber', { count: elapsedDayCount + 1 }),
      t('tweak.detail.latestPain', { pain: getLatestPain(tweak) }),
    ],
  };
}

function describeResolvedTweak(tweak, currentDate) {
  return {
    color: 'bandNeutral',
    overline: t('tweak.detail.resolved', { date: formatDate(tweak.resolvedOn, currentDate) }),
    labels: [
      t('tweak.detail.duration', { count: countDaysBetween(tweak.startedOn, tweak.resolvedOn) }),
      t('tweak.detail.peakPain', { pain: Math.max(...tweak.painLog.map(({ pain }) => pain)) }),
    ],
  };
}

/** The heading of a tweak's page: its location, dates, duration and pain. */
export default function TweakBand({ tweak, currentDate }) {
  const isActive = tweak.status === 'active';
  const describeTweak = isActive ? describeActiveTweak : describeResolvedTweak;
  const { color, overline, labels } = describeTweak(tweak, currentDate);
  return (
    <Band
      color={color}
      overline={overline}
      title={formatTweakName(tweak)}
      titleVariant="title"
      drawing="tapedFinger"
    >
      {!isActive && (
        <AppText color="onBand">
          {t('tweak.detail.started', { date: formatDate(tweak.startedOn, currentDate) })}
        </AppText>
      )}
      <TagList labels={labels} />
    </Band>
  );
}
