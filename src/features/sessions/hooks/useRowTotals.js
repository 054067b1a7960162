import { useWatch } from 'react-hook-form';
import { sumIntervalValues } from '../utils/formSchema.js';

/** The total work of the form's interval rows, and their `rowCount`. */
export function useRowTotals() {
  const [type, structure, intervals] = useWatch({ name: ['type', 'structure', 'intervals'] });
  return { ...sumIntervalValues({ type, structure, intervals }), rowCount: intervals.length };
}
