import { BYTE_ORDER_MARK, unparse } from 'papaparse';
import { calculateAddedLoad, calculateTotalLoad } from '../domain/loads';
import { calculateVolumeSec } from '../domain/sessions';
import { getLatestPain } from '../domain/tweaks';
import { convertFromKg } from '../domain/units';
import { formatProtocolName } from './formatTraining';
import { t } from './i18n';

// Text that a spreadsheet would run as a formula. The default pattern misses multi-line text.
const FORMULA_PATTERN = /^([\t\r]|\s*[=+\-@])/;

function formatBoolean(value) {
  return value ? t('csv.yes') : t('csv.no');
}

// A column is the key of its header and a function of `(record, units)` that returns its cell.
const SESSION_COLUMNS = {
  date: (session) => session.localDate,
  protocol: (session) => formatProtocolName(session.protocolId),
  status: (session) => t(`csv.status.${session.status}`),
  edge: (session) => session.paramsSnapshot.edgeMm,
  bodyWeight: (session, units) => convertFromKg(session.bodyWeightKg, units),
  plannedLoad: (session, units) => convertFromKg(session.paramsSnapshot.loadKg, units),
  totalLoad: (session, units) => convertFromKg(session.actualLoadKg, units),
  addedLoad: (session, units) =>
    convertFromKg(calculateAddedLoad(session.actualLoadKg, session.bodyWeightKg), units),
  hang: (session) => session.paramsSnapshot.hangSec,
  rest: (session) => session.paramsSnapshot.restSec,
  setRest: (session) => session.paramsSnapshot.setRestSec,
  reps: (session) => session.paramsSnapshot.reps,
  plannedSets: (session) => session.paramsSnapshot.sets,
  completedSets: (session) => session.completedSets,
  missedHangs: (session) => session.missedHangs,
  volume: (session) => calculateVolumeSec(session),
  targetRpe: (session) => session.paramsSnapshot.targetRpe,
  rpe: (session) => session.rpe,
  restOverride: (session) => formatBoolean(session.overrideReadiness),
  note: (session) => session.note,
};

const CHECK_IN_COLUMNS = {
  date: (checkIn) => checkIn.date,
  soreness: (checkIn) => checkIn.soreness,
  sleep: (checkIn) => checkIn.sleep,
  energy: (checkIn) => checkIn.energy,
  readiness: (checkIn) => checkIn.readiness,
};

const TWEAK_COLUMNS = {
  startedOn: (tweak) => tweak.startedOn,
  resolvedOn: (tweak) => tweak.resolvedOn,
  status: (tweak) => t(`csv.status.${tweak.status}`),
  hand: (tweak) => t(`csv.hand.${tweak.hand}`),
  finger: (tweak) => t(`finger.name.${tweak.finger}`),
  location: (tweak) => tweak.location,
  firstPain: (tweak) => tweak.painLog[0].pain,
  latestPain: (tweak) => getLatestPain(tweak),
  painLog: (tweak) => tweak.painLog.map(({ date, pain }) => `${date}: ${pain}`).join(', '),
  warningSigns: (tweak) =>
    formatBoolean(tweak.warningSignLog.some((entry) => entry.hasWarningSigns)),
  note: (tweak) => tweak.note,
};

const BASELINE_TEST_COLUMNS = {
  date: (test) => test.localDate,
  edge: (test) => test.edgeMm,
  bodyWeight: (test, units) => convertFromKg(test.bodyWeightKg, units),
  totalLoad: (test, units) =>
    convertFromKg(calculateTotalLoad(test.maxAddedKg, test.bodyWeightKg), units),
  addedLoad: (test, units) => convertFromKg(test.maxAddedKg, units),
  percentOfBodyWeight: (test) => test.maxPctBW,
  repeaterReps: (test) => test.repeaterReps,
};

const COLUMNS_BY_TABLE = {
  Session: SESSION_COLUMNS,
  CheckIn: CHECK_IN_COLUMNS,
  Tweak: TWEAK_COLUMNS,
  BaselineTest: BASELINE_TEST_COLUMNS,
};

/** Returns the text of a CSV file. Excel reads it as UTF-8 only because of the byte-order mark. */
export function formatCsv({ tableName, records, units }) {
  const columns = COLUMNS_BY_TABLE[tableName];
  const unit = t(`unit.${units}`);
  const fields = Object.keys(columns).map((key) => t(`csv.header.${key}`, { unit }));
  const rows = records.map((record) =>
    Object.values(columns).map((getCell) => getCell(record, units)),
  );
  return BYTE_ORDER_MARK + unparse([fields, ...rows], { escapeFormulae: FORMULA_PATTERN });
}
