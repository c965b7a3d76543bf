import { calculateTotalLoad, LOAD_ROUNDING_KG, scaleLoad } from './loads';

export const PROTOCOL_IDS = ['max', 'power', 'capacity'];

/** `rotation` lists the variables that a protocol progresses, in order. */
export const PROTOCOLS = {
  max: {
    baselinePercent: 80,
    isHard: true,
    rotation: ['load'],
    parameters: { hangSec: 10, restSec: 0, reps: 1, sets: 5, setRestSec: 180, targetRpe: 8 },
  },
  power: {
    baselinePercent: 60,
    isHard: true,
    rotation: ['load', 'reps', 'sets'],
    parameters: { hangSec: 7, restSec: 3, reps: 6, sets: 3, setRestSec: 180, targetRpe: 8 },
  },
  capacity: {
    baselinePercent: 40,
    isHard: false,
    rotation: ['hangSec', 'reps', 'sets'],
    parameters: { hangSec: 10, restSec: 20, reps: 6, sets: 3, setRestSec: 180, targetRpe: 6 },
  },
};

const VARIABLE_FIELDS = { load: 'loadKg', reps: 'reps', sets: 'sets', hangSec: 'hangSec' };

export const VARIABLES = Object.keys(VARIABLE_FIELDS);

function calculateInitialLoad(protocolId, { bodyWeightKg, maxAddedKg }) {
  const baselineTotalKg = calculateTotalLoad(maxAddedKg, bodyWeightKg);
  const loadKg = scaleLoad(baselineTotalKg, PROTOCOLS[protocolId].baselinePercent);
  if (protocolId !== 'capacity') return loadKg;
  // Round the cap down, so that Capacity never starts with added weight.
  return Math.min(loadKg, Math.floor(bodyWeightKg / LOAD_ROUNDING_KG) * LOAD_ROUNDING_KG);
}

/** Returns the initial `{ max, power, capacity }` states for a baseline result. */
export function createProtocolStates({ bodyWeightKg, maxAddedKg, edgeMm }) {
  return indexByProtocolId(
    PROTOCOL_IDS.map((protocolId) => ({
      protocolId,
      edgeMm,
      loadKg: calculateInitialLoad(protocolId, { bodyWeightKg, maxAddedKg }),
      ...PROTOCOLS[protocolId].parameters,
      nextVariable: PROTOCOLS[protocolId].rotation[0],
      stallCount: 0,
    })),
  );
}

export function indexByProtocolId(records) {
  return Object.fromEntries(records.map((record) => [record.protocolId, record]));
}

export function getVariableValue(protocolState, variable) {
  return protocolState[VARIABLE_FIELDS[variable]];
}

export function setVariableValue(protocolState, variable, value) {
  return { ...protocolState, [VARIABLE_FIELDS[variable]]: value };
}

/** Returns `{ variable, from, to }` for each adjustable variable, changed or not. */
export function compareProtocolStates(previousState, protocolState) {
  return listAdjustableVariables(protocolState.protocolId).map((variable) => ({
    variable,
    from: getVariableValue(previousState, variable),
    to: getVariableValue(protocolState, variable),
  }));
}

/** The load is adjustable even where the protocol does not progress it. */
export function listAdjustableVariables(protocolId) {
  return [...new Set(['load', ...PROTOCOLS[protocolId].rotation])];
}
