import {
  formatDuration,
  hasSplitMismatch,
  isRowingType,
  parseDistance,
  parseDuration,
} from '@bowball/domain';
import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { formatDistanceValue } from '#shared/utils';
import { chooseComputedField, computeField, WORK_FIELDS } from '../utils/workAutofill.js';

function toWorkTexts([durationSec = '', distanceM = '', splitSec = '']) {
  return { durationSec, distanceM, splitSec };
}

/**
 * Lets any two of time, distance and split fill in the third. `names` maps `WORK_FIELDS` to form paths.
 * Returns the parsed `work`, `handleEdit(field)` to call after each edit by the user, and `recomputeField`.
 */
export function useWorkAutofill(names, { durationUnit, distanceUnit = 'm' } = {}) {
  const { getValues, setValue, clearErrors } = useFormContext();
  const paths = WORK_FIELDS.map((field) => names[field]);

  function parseWork(texts) {
    return {
      durationSec: parseDuration(texts.durationSec, { bareUnit: durationUnit }).value,
      distanceM: parseDistance(texts.distanceM, { bareUnit: distanceUnit }).value,
      splitSec: parseDuration(texts.splitSec).value,
    };
  }

  const work = parseWork(toWorkTexts(useWatch({ name: paths })));
  // A prefilled split that agrees with time and distance follows them when they are corrected.
  const isSplitDerived = Object.values(work).every(Boolean) && !hasSplitMismatch(work);
  const [previousComputedField, setComputedField] = useState(isSplitDerived ? 'splitSec' : null);

  function recomputeField(field) {
    const value = computeField(parseWork(toWorkTexts(getValues(paths))), field);
    const formatValue = field === 'distanceM' ? formatDistanceValue : formatDuration;
    setValue(names[field], value ? formatValue(value, distanceUnit) : '', { shouldDirty: true });
    clearErrors(names[field]);
    setComputedField(field);
  }

  function handleEdit(editedField) {
    const texts = toWorkTexts(getValues(paths));
    // While the split is hidden it must not change the visible fields.
    const isSplitVisible = isRowingType(getValues('type'));
    const field = isSplitVisible
      ? chooseComputedField({ texts, editedField, previousComputedField })
      : 'splitSec';
    if (field) recomputeField(field);
    else setComputedField(null);
  }

  return { work, handleEdit, recomputeField };
}
