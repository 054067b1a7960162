import { useSelector } from 'react-redux';
import { useTier } from '#features/subscription';
import { useToday } from '#shared/hooks';
import { selectDistanceUnit } from '#shared/state';
import { selectTargetReference } from '../selectors.js';

/** `reference` is the result that targets come from. It is null without one, or while `isLocked`. */
export function useTargets() {
  const today = useToday();
  const isLocked = useTier() === 'free';
  const reference = useSelector((state) => (isLocked ? null : selectTargetReference(state, today)));
  return { isLocked, reference, distanceUnit: useSelector(selectDistanceUnit) };
}
