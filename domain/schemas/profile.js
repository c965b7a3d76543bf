import * as v from 'valibot';
import * as limits from '../limits';
import { bodyWeightKg, defineNumber, edgeMm, timestamp } from './fields';

export const profileSchema = v.object({
  id: v.pipe(v.string(), v.uuid()),
  bodyWeightKg,
  units: v.picklist(limits.UNITS),
  edgesMm: v.pipe(
    v.array(edgeMm),
    v.minLength(1),
    v.check((edges) => new Set(edges).size === edges.length, 'must not contain duplicates'),
  ),
  yearsClimbing: defineNumber(limits.YEARS_CLIMBING),
  maxGrade: v.picklist(limits.BOULDER_GRADES),
  assistMethod: v.picklist(limits.ASSIST_METHODS),
  weightStepKg: v.nullable(defineNumber(limits.WEIGHT_STEP_KG)),
  reminderTime: v.nullable(v.pipe(v.string(), v.isoTime())),
  isRestReminderEnabled: v.boolean(),
  wasNotificationDenied: v.boolean(),
  isSoundEnabled: v.boolean(),
  createdAt: timestamp,
});
