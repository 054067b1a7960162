import {
  completeWork,
  fieldSchemas,
  formatDistance,
  formatDuration,
  formatNumber,
  formatShortDuration,
  getResultField,
  parsePieceKey,
  RANGES,
} from '@bowball/domain';
import { z } from 'zod';
import {
  createDistanceTextSchema,
  createDurationTextSchema,
  createIntegerTextSchema,
  formatDistanceValue,
} from '#shared/utils';
import { describeGoal, hasCustomTitle } from './goalFormat.js';

const WEEKLY_RANGES = { metres: { min: 1000, max: 1_000_000 }, minutes: { min: 10, max: 5000 } };

// The form keeps a subject for each kind and a target for each subject type, so that switching
// kinds neither loses what was typed nor reads a time as metres.
const BLANK_VALUES = {
  title: '',
  kind: 'distancePb',
  subjects: { distancePb: 'dist:2000', timePb: 'time:1800', weeklyVolume: 'metres' },
  targets: { distancePb: '', timePb: '', metres: '', minutes: '' },
};

/** The key in the form's `targets` for a kind and its subject (a piece key or a volume unit). */
export function getTargetName(kind, subject) {
  return kind === 'weeklyVolume' ? subject : kind;
}

/** The values of `GoalFields` for an existing `goal`, or blank ones without it. */
export function toGoalFormValues(goal, distanceUnit) {
  if (!goal) return BLANK_VALUES;
  const subject = goal.pieceKey ?? goal.volumeUnit;
  return {
    title: hasCustomTitle(goal) ? goal.title : '',
    kind: goal.kind,
    subjects: { ...BLANK_VALUES.subjects, [goal.kind]: subject },
    targets: {
      ...BLANK_VALUES.targets,
      [getTargetName(goal.kind, subject)]: formatTarget(goal, distanceUnit),
    },
  };
}

function formatTarget({ kind, volumeUnit, targetValue }, distanceUnit) {
  if (kind === 'distancePb') return formatDuration(targetValue);
  return volumeUnit === 'minutes' ? String(targetValue) : formatDistanceValue(targetValue, distanceUnit);
}

/**
 * Parses the values of `GoalFields` into `{ title, kind, pieceKey, volumeUnit, targetValue }`.
 * With `isOptional`, a goal with neither a target nor a title gives null.
 */
export function createGoalFormSchema({ distanceUnit = 'm', isOptional = false } = {}) {
  const textsSchema = z.record(z.string(), z.string().trim());
  return z
    .object({
      title: fieldSchemas.title.trim(),
      kind: z.string(),
      subjects: textsSchema,
      targets: textsSchema,
    })
    .transform(({ title, kind, subjects, targets }, context) => {
      const subject = subjects[kind];
      const targetName = getTargetName(kind, subject);
      if (isOptional && title === '' && targets[targetName] === '') return null;

      const { data, error } = createTargetSchema(kind, subject, distanceUnit).safeParse(targets[targetName]);
      if (error) {
        context.addIssue({ code: 'custom', path: ['targets', targetName], message: error.issues[0].message });
        return z.NEVER;
      }
      const isWeekly = kind === 'weeklyVolume';
      const goal = {
        kind,
        pieceKey: isWeekly ? null : subject,
        volumeUnit: isWeekly ? subject : null,
        targetValue: data,
      };
      return { ...goal, title: title || describeGoal(goal) };
    });
}

function createTargetSchema(kind, subject, distanceUnit) {
  const requiredMessage = 'Enter a target';
  if (kind === 'distancePb') {
    const schema = createRangeSchema(computeResultRange(subject), formatShortDuration);
    return createDurationTextSchema(schema, { requiredMessage, bareUnit: 'minutes' });
  }
  if (subject === 'minutes') {
    return createIntegerTextSchema(createRangeSchema(WEEKLY_RANGES.minutes, formatNumber), {
      requiredMessage,
    });
  }
  const range = kind === 'timePb' ? computeResultRange(subject) : WEEKLY_RANGES.metres;
  const schema = createRangeSchema(range, (metres) => formatDistance(metres, distanceUnit));
  return createDistanceTextSchema(schema, { requiredMessage, bareUnit: distanceUnit });
}

// A target is possible when its split is within the limits of a logged session.
function computeResultRange(pieceKey) {
  const results = Object.values(RANGES.splitSec).map(
    (splitSec) => completeWork({ ...parsePieceKey(pieceKey), splitSec })[getResultField(pieceKey)],
  );
  return { min: Math.min(...results), max: Math.max(...results) };
}

function createRangeSchema({ min, max }, formatValue) {
  const message = `The target must be between ${formatValue(min)} and ${formatValue(max)}`;
  return z.number().min(min, message).max(max, message);
}

/** A deadline that has passed since it was saved stays valid, so the goal can still be edited. */
export function createDeadlineSchema(today, savedDeadline) {
  return fieldSchemas.localDate
    .refine((deadline) => deadline >= today || deadline === savedDeadline, 'Choose today or a later date')
    .nullable();
}
