import { completeWork } from '@bowball/domain';

export const WORK_FIELDS = ['durationSec', 'distanceM', 'splitSec'];

/**
 * Chooses which of time, distance and split to compute after the user edits `editedField`.
 * Only a blank field or the one computed before is chosen, so typed text is never overwritten.
 */
export function chooseComputedField({ texts, editedField, previousComputedField }) {
  if (previousComputedField && previousComputedField !== editedField) return previousComputedField;
  const blankFields = WORK_FIELDS.filter((field) => field !== editedField && texts[field] === '');
  return blankFields.length === 1 ? blankFields[0] : null;
}

/** The value of `field` that the other two values of `work` give, or null. */
export function computeField(work, field) {
  return completeWork({ ...work, [field]: null })[field];
}
