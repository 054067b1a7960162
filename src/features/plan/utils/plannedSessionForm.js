import { fieldSchemas, LIMITS, SESSION_TYPES } from '@bowball/domain';
import { z } from 'zod';
import { SESSION_TYPE_LABELS } from '#shared/copy';
import { createIntegerTextSchema } from '#shared/utils';

/** `minimumDate` is the earliest date that Plan shows. */
export function createPlannedSessionFormSchema(minimumDate) {
  return z
    .object({
      date: fieldSchemas.localDate.refine(
        (date) => date >= minimumDate,
        'Choose a date from last week onwards',
      ),
      type: z.enum(SESSION_TYPES),
      title: fieldSchemas.title.trim(),
      intervalOutline: fieldSchemas.shortText.trim(),
      plannedMin: createIntegerTextSchema(fieldSchemas.plannedMin, {
        requiredMessage: 'Enter the planned minutes',
      }),
      plannedRpe: fieldSchemas.rpe,
      notes: fieldSchemas.notes,
    })
    .transform((values) => ({ ...values, title: values.title || getDefaultTitle(values) }));
}

/** The title of a planned session that the rower did not name. */
function getDefaultTitle({ type, intervalOutline }) {
  const isOutlineUsable = intervalOutline !== '' && intervalOutline.length <= LIMITS.titleLength;
  return isOutlineUsable ? intervalOutline : `${SESSION_TYPE_LABELS[type]} session`;
}

/** `fields` is a planned session, or only its `date` for a new one. */
export function toPlannedSessionFormValues(fields) {
  const {
    date,
    type = 'erg',
    title = '',
    intervalOutline = '',
    plannedMin = '',
    plannedRpe = null,
    notes = '',
  } = fields;
  // A default title is shown blank, so that it follows a change of outline or type.
  const customTitle = title === getDefaultTitle({ type, intervalOutline }) ? '' : title;
  return {
    date,
    type,
    title: customTitle,
    intervalOutline,
    plannedMin: String(plannedMin),
    plannedRpe,
    notes,
  };
}
