import { faBandage } from '@fortawesome/free-solid-svg-icons/faBandage';
import { faCalendarCheck } from '@fortawesome/free-solid-svg-icons/faCalendarCheck';
import { faStopwatch } from '@fortawesome/free-solid-svg-icons/faStopwatch';
import { PROTOCOL_THEMES } from '../../assets/theme/protocolThemes';
import { countDaysBetween } from '../../domain/dates';
import { calculateTotalLoad } from '../../domain/loads';
import { isReadinessLow } from '../../domain/readiness';
import { getLatestPain } from '../../domain/tweaks';
import {
  formatCompletedSets,
  formatMissedHangs,
  formatPercent,
  formatReadiness,
  formatSessionRpe,
  joinPhrases,
} from '../../utils/formatRecordSummary';
import {
  formatChangeSummary,
  formatCheckInRatings,
  formatEdge,
  formatProtocolName,
  formatTweakName,
} from '../../utils/formatTraining';
import { formatTotalLoad } from '../../utils/formatWeight';
import { t } from '../../utils/i18n';

function describeSession({ record: session, change }, units) {
  const { icon, bandColor, lineColor } = PROTOCOL_THEMES[session.protocolId];
  const weight = formatTotalLoad(session.actualLoadKg, units);
  return {
    badge: { icon, bandColor },
    iconColor: lineColor,
    title: formatProtocolName(session.protocolId),
    summary: joinPhrases([
      t('history.workAtLoad', { work: formatCompletedSets(session), weight }),
      formatMissedHangs(session),
      change && formatChangeSummary(change),
      session.overrideReadiness && t('history.restOverride'),
    ]),
    figure: session.rpe ?? t('recordSummary.noValue'),
    figureLabel: formatSessionRpe(session),
  };
}

function describeBaselineTest({ record: baseline }, units) {
  const load = formatTotalLoad(
    calculateTotalLoad(baseline.maxAddedKg, baseline.bodyWeightKg),
    units,
  );
  return {
    badge: { icon: faStopwatch, bandColor: 'bandAccent' },
    iconColor: 'accent',
    title: t('history.baselineTest'),
    summary: t('history.loadOnEdge', { load, edge: formatEdge(baseline.edgeMm) }),
    figure: formatPercent(baseline.maxPctBW),
    figureLabel: t('recordSummary.percentOfBodyWeight', { value: baseline.maxPctBW }),
  };
}

function describeCheckIn({ record: checkIn }) {
  const tone = isReadinessLow(checkIn.readiness) ? 'warning' : 'accent';
  return {
    badge: { icon: faCalendarCheck, tone },
    iconColor: tone,
    title: t('history.checkIn'),
    summary: formatCheckInRatings(checkIn),
    figure: checkIn.readiness,
    figureLabel: formatReadiness(checkIn),
  };
}

function formatTweakStatus({ startedOn, resolvedOn }) {
  if (resolvedOn === null) return t('history.tweakActive');
  return t('history.tweakResolved', { count: countDaysBetween(startedOn, resolvedOn) });
}

function describeTweak({ record: tweak }) {
  const pain = getLatestPain(tweak);
  const isActive = tweak.status === 'active';
  return {
    badge: { icon: faBandage, bandColor: isActive ? 'bandTweak' : 'bandNeutral' },
    iconColor: isActive ? 'warning' : 'textSecondary',
    title: formatTweakName(tweak),
    summary: formatTweakStatus(tweak),
    figure: pain,
    figureLabel: t('history.pain', { pain }),
  };
}

const DESCRIBERS_BY_KIND = {
  session: describeSession,
  baseline: describeBaselineTest,
  checkIn: describeCheckIn,
  tweak: describeTweak,
};

/** Returns `{ badge, iconColor, title, summary, figure, figureLabel }`. The last is spoken only. */
export function describeEntry(entry, units) {
  return DESCRIBERS_BY_KIND[entry.kind](entry, units);
}
