import { countCachedScansLeft } from '@bowball/domain';
import { useSelector } from 'react-redux';
import { useNow } from '#shared/hooks';
import { selectAccount } from '#shared/state';
import { formatCount } from '#shared/utils';

/** Infinity for trial and Pro. The server makes the final decision. */
export function useScansLeft() {
  return countCachedScansLeft(useSelector(selectAccount), useNow());
}

export function useScanAllowanceLabel() {
  const scansLeft = useScansLeft();
  return scansLeft === Infinity ? 'Unlimited' : `${formatCount(scansLeft, 'scan')} left`;
}
