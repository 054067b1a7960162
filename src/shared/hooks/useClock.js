import { toLocalDate } from '@bowball/domain';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { useServices } from '#shared/services';

/** The current instant, refreshed every minute and on return to the foreground. */
export function useNow() {
  const { clock } = useServices();
  const [now, setNow] = useState(clock.now);
  useEffect(() => clock.subscribe(() => setNow(clock.now())), [clock]);
  return now;
}

/** Today's local date. The component renders again only when the date changes. */
export function useToday() {
  const { clock } = useServices();
  return useSyncExternalStore(clock.subscribe, () => toLocalDate(clock.now()));
}
