import { fieldSchemas, formatDuration } from '@bowball/domain';
import { z } from 'zod';
import { createDurationTextSchema } from '#shared/utils';

export const profileFormSchema = z.object({
  displayName: z.string().trim().pipe(fieldSchemas.displayName),
  baseline2kSec: createDurationTextSchema(fieldSchemas.baseline2kSec, { bareUnit: 'minutes' }),
});

export function toProfileFormValues({ displayName, baseline2kSec }) {
  return {
    displayName: displayName ?? '',
    baseline2kSec: baseline2kSec ? formatDuration(baseline2kSec) : '',
  };
}
