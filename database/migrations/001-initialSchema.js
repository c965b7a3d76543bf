// A released migration never changes, so its limits are literals and not the domain's constants.
export default `
CREATE TABLE Profile (
  id TEXT PRIMARY KEY,
  bodyWeightKg REAL NOT NULL CHECK (bodyWeightKg BETWEEN 30 AND 200),
  units TEXT NOT NULL CHECK (units IN ('kg', 'lb')),
  edgesMm TEXT NOT NULL CHECK (json_array_length(edgesMm) BETWEEN 1 AND 5),
  yearsClimbing REAL NOT NULL CHECK (yearsClimbing BETWEEN 0 AND 80),
  maxGrade TEXT NOT NULL,
  assistMethod TEXT NOT NULL CHECK (assistMethod IN ('pulley', 'scale')),
  weightStepKg REAL CHECK (weightStepKg BETWEEN 0.1 AND 5),
  reminderTime TEXT CHECK (reminderTime GLOB '[0-2][0-9]:[0-5][0-9]'),
  isRestReminderEnabled INTEGER NOT NULL CHECK (isRestReminderEnabled IN (0, 1)),
  wasNotificationDenied INTEGER NOT NULL CHECK (wasNotificationDenied IN (0, 1)),
  isSoundEnabled INTEGER NOT NULL CHECK (isSoundEnabled IN (0, 1)),
  createdAt TEXT NOT NULL
) STRICT;
CREATE UNIQUE INDEX Profile_singleRow ON Profile (id IS NOT NULL);

CREATE TABLE BaselineTest (
  id INTEGER PRIMARY KEY,
  date TEXT NOT NULL,
  localDate TEXT NOT NULL CHECK (localDate IS date(localDate)),
  bodyWeightKg REAL NOT NULL CHECK (bodyWeightKg BETWEEN 30 AND 200),
  edgeMm INTEGER NOT NULL CHECK (edgeMm IN (10, 15, 20, 25, 30)),
  maxAddedKg REAL NOT NULL CHECK (maxAddedKg BETWEEN -200 AND 150),
  maxPctBW REAL NOT NULL CHECK (maxPctBW > 0),
  repeaterReps INTEGER NOT NULL CHECK (repeaterReps BETWEEN 0 AND 100)
) STRICT;
CREATE INDEX BaselineTest_localDate ON BaselineTest (localDate);

CREATE TABLE BaselineDraft (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  localDate TEXT NOT NULL CHECK (localDate IS date(localDate)),
  content TEXT NOT NULL CHECK (json_valid(content))
) STRICT;

CREATE TABLE Plan (
  id INTEGER PRIMARY KEY,
  baselineId INTEGER REFERENCES BaselineTest (id) ON DELETE SET NULL,
  createdAt TEXT NOT NULL,
  startsOn TEXT NOT NULL CHECK (startsOn IS date(startsOn)),
  weeklySchedule TEXT NOT NULL CHECK (json_array_length(weeklySchedule) = 7),
  active INTEGER NOT NULL CHECK (active IN (0, 1)),
  CHECK (active = 0 OR baselineId IS NOT NULL)
) STRICT;
CREATE UNIQUE INDEX Plan_active ON Plan (active) WHERE active = 1;

CREATE TABLE ProtocolState (
  protocolId TEXT PRIMARY KEY CHECK (protocolId IN ('max', 'power', 'capacity')),
  edgeMm INTEGER NOT NULL CHECK (edgeMm IN (10, 15, 20, 25, 30)),
  loadKg REAL NOT NULL CHECK (loadKg BETWEEN 5 AND 350),
  hangSec INTEGER NOT NULL CHECK (hangSec BETWEEN 6 AND 30),
  restSec INTEGER NOT NULL CHECK (restSec >= 0),
  reps INTEGER NOT NULL CHECK (reps BETWEEN 1 AND 10),
  sets INTEGER NOT NULL CHECK (sets BETWEEN 2 AND 6),
  setRestSec INTEGER NOT NULL CHECK (setRestSec >= 0),
  targetRpe INTEGER NOT NULL CHECK (targetRpe BETWEEN 0 AND 10),
  nextVariable TEXT NOT NULL CHECK (nextVariable IN ('load', 'reps', 'sets', 'hangSec')),
  stallCount INTEGER NOT NULL CHECK (stallCount >= 0)
) STRICT;

CREATE TABLE Session (
  id INTEGER PRIMARY KEY,
  date TEXT NOT NULL,
  localDate TEXT NOT NULL CHECK (localDate IS date(localDate)),
  plannedDate TEXT CHECK (plannedDate IS date(plannedDate)),
  protocolId TEXT NOT NULL REFERENCES ProtocolState (protocolId),
  paramsSnapshot TEXT NOT NULL CHECK (json_valid(paramsSnapshot)),
  bodyWeightKg REAL NOT NULL CHECK (bodyWeightKg BETWEEN 30 AND 200),
  setupLoadKg REAL NOT NULL CHECK (setupLoadKg > 0),
  actualLoadKg REAL NOT NULL CHECK (actualLoadKg > 0),
  completedSets INTEGER NOT NULL CHECK (completedSets BETWEEN 0 AND 6),
  missedHangs INTEGER NOT NULL CHECK (missedHangs >= 0),
  rpe INTEGER CHECK (rpe BETWEEN 0 AND 10),
  status TEXT NOT NULL CHECK (status IN ('in_progress', 'completed', 'abandoned')),
  overrideReadiness INTEGER NOT NULL CHECK (overrideReadiness IN (0, 1)),
  hasInterruptionNotice INTEGER NOT NULL CHECK (hasInterruptionNotice IN (0, 1)),
  note TEXT NOT NULL CHECK (length(note) <= 2000)
) STRICT;
CREATE INDEX Session_localDate ON Session (localDate, status);
CREATE INDEX Session_protocolId ON Session (protocolId);
CREATE INDEX Session_load
  ON Session (protocolId, json_extract(paramsSnapshot, '$.edgeMm'), actualLoadKg DESC)
  WHERE status = 'completed' AND missedHangs = 0;
CREATE INDEX Session_volume
  ON Session ((completedSets * json_extract(paramsSnapshot, '$.reps') - missedHangs)
    * json_extract(paramsSnapshot, '$.hangSec') DESC)
  WHERE status = 'completed';
CREATE UNIQUE INDEX Session_inProgress ON Session (status) WHERE status = 'in_progress';

CREATE TABLE SessionMove (
  fromDate TEXT PRIMARY KEY CHECK (fromDate IS date(fromDate)),
  toDate TEXT NOT NULL UNIQUE CHECK (toDate IS date(toDate)),
  protocolId TEXT NOT NULL REFERENCES ProtocolState (protocolId)
) STRICT;

CREATE TABLE CheckIn (
  id INTEGER PRIMARY KEY,
  date TEXT NOT NULL UNIQUE CHECK (date IS date(date)),
  soreness INTEGER NOT NULL CHECK (soreness BETWEEN 1 AND 5),
  sleep INTEGER NOT NULL CHECK (sleep BETWEEN 1 AND 5),
  energy INTEGER NOT NULL CHECK (energy BETWEEN 1 AND 5),
  readiness INTEGER NOT NULL CHECK (readiness BETWEEN 0 AND 100)
) STRICT;
CREATE INDEX CheckIn_lowReadiness ON CheckIn (date, readiness) WHERE readiness < 40;

CREATE TABLE Tweak (
  id INTEGER PRIMARY KEY,
  hand TEXT NOT NULL CHECK (hand IN ('L', 'R')),
  finger TEXT NOT NULL CHECK (finger IN ('index', 'middle', 'ring', 'little')),
  location TEXT NOT NULL CHECK (location IN ('A2', 'A3', 'A4', 'PIP', 'other')),
  startedOn TEXT NOT NULL CHECK (startedOn IS date(startedOn)),
  status TEXT NOT NULL CHECK (status IN ('active', 'resolved')),
  resolvedOn TEXT CHECK (resolvedOn IS date(resolvedOn) AND resolvedOn >= startedOn),
  painLog TEXT NOT NULL CHECK (json_array_length(painLog) >= 1),
  hasWarningSigns INTEGER NOT NULL CHECK (hasWarningSigns IN (0, 1)),
  warningSignLog TEXT NOT NULL CHECK (json_array_length(warningSignLog) >= 1),
  note TEXT NOT NULL CHECK (length(note) <= 2000),
  CHECK ((status = 'resolved') = (resolvedOn IS NOT NULL))
) STRICT;
CREATE INDEX Tweak_startedOn ON Tweak (startedOn);
CREATE INDEX Tweak_resolvedOn ON Tweak (resolvedOn);

CREATE TABLE ProgressionChange (
  id INTEGER PRIMARY KEY,
  sessionId INTEGER UNIQUE REFERENCES Session (id) ON DELETE SET NULL,
  tweakId INTEGER REFERENCES Tweak (id) ON DELETE SET NULL,
  protocolId TEXT NOT NULL REFERENCES ProtocolState (protocolId),
  date TEXT NOT NULL,
  localDate TEXT NOT NULL CHECK (localDate IS date(localDate)),
  variable TEXT NOT NULL CHECK (variable IN ('load', 'reps', 'sets', 'hangSec')),
  "from" REAL NOT NULL,
  "to" REAL NOT NULL,
  reason TEXT NOT NULL
    CHECK (reason IN ('advance', 'hold', 'regress', 'tweak', 'manual', 'retest', 'suggestion')),
  cause TEXT NOT NULL
) STRICT;
CREATE INDEX ProgressionChange_protocolId ON ProgressionChange (protocolId);
CREATE INDEX ProgressionChange_reason ON ProgressionChange (reason, protocolId);
CREATE INDEX ProgressionChange_tweakId ON ProgressionChange (tweakId);

CREATE TABLE AnsweredSuggestion (
  causeKey TEXT PRIMARY KEY
) STRICT;

CREATE TABLE EntitlementCache (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  active INTEGER NOT NULL CHECK (active IN (0, 1)),
  productId TEXT,
  expiresAt TEXT,
  checkedAt TEXT NOT NULL
) STRICT;
`;
