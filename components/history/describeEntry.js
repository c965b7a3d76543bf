import { faBandage } from '@fortawesome/free-solid-svg-icons/faBandage';
import { faCalendarCheck } from '@fortawesome/free-solid-svg-icons/faCalendarCheck';
import { faGaugeHigh } from '@fortawesome/free-solid-svg-icons/faGaugeHigh';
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
import { formatTotalLoad, formatWeight } from '../../utils/formatWeight';
import { t } from '../../utils/i18n';

function describeSession({ record: session, change }, units) {
  const { icon, bandColor } = PROTOCOL_THEMES[session.protocolId];
  const weight = formatWeight(session.actualLoadKg, units);
  return {
    badge: { icon, bandColor },
    title: formatProtocolName(session.protocolId),
    summary: joinPhrases([
      t('history.workAtLoad', { work: formatCompletedSets(session), weight }),
      formatMissedHangs(session),
      change && formatChangeSummary(change),
      session.overrideReadiness && t('history.restOverride'),
    ]),
    figure: session.rpe ?? t('history.noFigure'),
    figureLabel: formatSessionRpe(session),
  };
}

function describeBaselineTest({ record: baseline }, units) {
  const load = formatTotalLoad(
    calculateTotalLoad(baseline.maxAddedKg, baseline.bodyWeightKg),
    units,
  );
  return {
    badge: { icon: faGaugeHigh, bandColor: 'bandAccent' },
    title: t('history.baselineTest'),
    summary: t('history.loadOnEdge', { load, edge: formatEdge(baseline.edgeMm) }),
    figure: formatPercent(baseline.maxPctBW),
    figureLabel: t('recordSummary.percentOfBodyWeight', { value: baseline.maxPctBW }),
  };
}

function describeCheckIn({ record: checkIn }) {
  return {
    badge: {
      icon: faCalendarCheck,
      tone: isReadinessLow(checkIn.readiness) ? 'warning' : 'accent',
    },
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
  return {
    badge: { icon: faBandage, bandColor: 'bandTweak' },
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

/** Returns a row's `{ badge, title, summary, figure, figureLabel }`. `figureLabel` is spoken. */
export function describeEntry(entry, units) {
  return DESCRIBERS_BY_KIND[entry.kind](entry, units);
}
