// Form fields hold text. These schemas parse it, then apply a value schema from `fieldSchemas`.
// Blank text gives null, or the `requiredMessage` option as an error.
import { parseDistance, parseDuration } from '@bowball/domain';
import { z } from 'zod';

function createTextSchema(parseText, valueSchema, { requiredMessage, ...parseOptions } = {}) {
  return z
    .string()
    .transform((text, context) => {
      const { value, error } = parseText(text, parseOptions);
      const message = value === null ? requiredMessage : error;
      if (!message) return value;
      context.addIssue({ code: 'custom', message });
      return z.NEVER;
    })
    .pipe(valueSchema.nullable());
}

function parseInteger(text) {
  const digits = text.trim();
  if (digits === '') return { value: null };
  return /^\d+([.,]0)?$/.test(digits) ? { value: parseInt(digits, 10) } : { error: 'Type a whole number' };
}

export function createDurationTextSchema(valueSchema, options) {
  return createTextSchema(parseDuration, valueSchema, options);
}

export function createDistanceTextSchema(valueSchema, options) {
  return createTextSchema(parseDistance, valueSchema, options);
}

export function createIntegerTextSchema(valueSchema, options) {
  return createTextSchema(parseInteger, valueSchema, options);
}
