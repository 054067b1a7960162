import { shallowEqual, useSelector } from 'react-redux';
import { selectBests } from '#shared/state';

/** The piece keys for which the session set a personal best. */
export function usePbKeys(sessionId) {
  return useSelector((state) => selectBests(state).pbKeysBySessionId[sessionId] ?? [], shallowEqual);
}
