import { useEffect, useState } from 'react';
import { useServices } from '#shared/services';

export function useIsOnline() {
  const { connectivity } = useServices();
  const [isOnline, setIsOnline] = useState(true);
  useEffect(() => {
    connectivity.isOnline().then(setIsOnline);
    return connectivity.subscribe(setIsOnline);
  }, [connectivity]);
  return isOnline;
}
