// The accepted range or set of every stored value. Forms, services and backup files share them.

export const BODY_WEIGHT_KG = { min: 30, max: 200 };
export const YEARS_CLIMBING = { min: 0, max: 80 };
export const WEIGHT_STEP_KG = { min: 0.1, max: 5 };
export const EDGE_SIZES_MM = [10, 15, 20, 25, 30];
export const BOULDER_GRADES = Array.from({ length: 16 }, (_, gradeIndex) => `V${gradeIndex}`);
export const UNITS = ['kg', 'lb'];
export const ASSIST_METHODS = ['pulley', 'scale'];

export const MIN_BASELINE_TOTAL_KG = 15;
export const MAX_ADDED_KG = 150;
export const REPEATER_REPS = { min: 0, max: 100 };

/** Floors and caps of the variables that progression changes. `load` is the total in kg. */
export const VARIABLE_LIMITS = {
  load: { min: 5, max: BODY_WEIGHT_KG.max + MAX_ADDED_KG },
  reps: { min: 3, max: 10 },
  sets: { min: 2, max: 6 },
  hangSec: { min: 6, max: 30 },
};

/** Rounding to the climber's weight step can move a total up to half a step past a load limit. */
export const ACTUAL_LOAD_KG = {
  min: VARIABLE_LIMITS.load.min - WEIGHT_STEP_KG.max / 2,
  max: VARIABLE_LIMITS.load.max + WEIGHT_STEP_KG.max / 2,
};

export const RPE = { min: 0, max: 10 };
export const CHECK_IN_RATING = { min: 1, max: 5 };
export const READINESS = { min: 0, max: 100 };
export const PAIN = { min: 0, max: 10 };
export const MAX_NOTE_LENGTH = 2000;

export const HANDS = ['L', 'R'];
export const FINGERS = ['index', 'middle', 'ring', 'little'];
export const TWEAK_LOCATIONS = ['A2', 'A3', 'A4', 'PIP', 'other'];

export function clampToRange(value, { min, max }) {
  return Math.min(Math.max(value, min), max);
}

export function isInRange(value, { min, max }) {
  return value >= min && value <= max;
}

export function listIntegers({ min, max }) {
  return Array.from({ length: max - min + 1 }, (_, index) => min + index);
}

export function isNoteValid(note) {
  return note.length <= MAX_NOTE_LENGTH;
}
