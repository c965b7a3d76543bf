// What a protocol's chart can plot. `getValue` returns null for a session that has no point.

import { RPE } from '../../domain/limits';
import { calculateVolumeSec, countCompletedHangs } from '../../domain/sessions';
import { convertFromKg, convertToKg, SECONDS_PER_MINUTE } from '../../domain/units';
import { formatSessionRpe } from '../../utils/formatRecordSummary';
import { formatClock } from '../../utils/formatTime';
import { formatSigned, formatSignedWeight, formatWeight } from '../../utils/formatWeight';
import { t } from '../../utils/i18n';

function convertToSeconds(minutes) {
  return Math.round(minutes * SECONDS_PER_MINUTE);
}

function formatActualLoad(session, units) {
  return formatWeight(session.actualLoadKg, units);
}

function formatVolume(session) {
  return formatClock(calculateVolumeSec(session));
}

/** `formatFigure` gives a session's bare value, and `formatPhrase` one that needs no label. */
export const SESSION_METRICS = {
  load: {
    getValue: (session, units) =>
      countCompletedHangs(session) > 0 ? convertFromKg(session.actualLoadKg, units) : null,
    getSegmentKey: (session) => session.paramsSnapshot.edgeMm,
    formatFigure: formatActualLoad,
    formatPhrase: formatActualLoad,
    formatChange: (change, units) => formatSignedWeight(convertToKg(change, units), units),
  },
  volume: {
    // In minutes, so that the axis has ticks such as 2:00 and 2:30.
    getValue: (session) => calculateVolumeSec(session) / SECONDS_PER_MINUTE,
    formatTick: (minutes) => formatClock(convertToSeconds(minutes)),
    formatFigure: formatVolume,
    formatPhrase: (session) => t('progress.volumeValue', { duration: formatVolume(session) }),
    formatChange: (change) =>
      t('duration.seconds', { value: formatSigned(convertToSeconds(change)) }),
  },
  rpe: {
    getValue: (session) => session.rpe,
    valueRange: RPE,
    formatFigure: (session) => String(session.rpe),
    formatPhrase: formatSessionRpe,
  },
};

export const METRIC_IDS = Object.keys(SESSION_METRICS);

function listPoints(sessions, { getValue, getSegmentKey }, units) {
  return sessions
    .map((record) => ({
      date: record.localDate,
      value: getValue(record, units),
      segmentKey: getSegmentKey?.(record),
      record,
    }))
    .filter(({ value }) => value !== null);
}

/** Returns the chart points of `sessions` as `{ load, volume, rpe }`. */
export function createPointsByMetric(sessions, units) {
  return Object.fromEntries(
    METRIC_IDS.map((metricId) => [
      metricId,
      listPoints(sessions, SESSION_METRICS[metricId], units),
    ]),
  );
}
