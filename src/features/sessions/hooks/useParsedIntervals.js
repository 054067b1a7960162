import { useWatch } from 'react-hook-form';
import { parseIntervalValues } from '../utils/formSchema.js';

/** The form's rows as intervals. Empty while any row is invalid. */
export function useParsedIntervals() {
  const [type, structure, intervals] = useWatch({ name: ['type', 'structure', 'intervals'] });
  return parseIntervalValues({ type, structure, intervals });
}
