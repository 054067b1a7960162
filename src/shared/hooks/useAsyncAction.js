import { useRef, useState } from 'react';

/** Wraps an async `action` as `{ run, isRunning, error }`. Calls to `run` during a run are ignored. */
export function useAsyncAction(action) {
  // A ref, because a second tap can arrive before the state update renders.
  const isRunningRef = useRef(false);
  const [status, setStatus] = useState({ isRunning: false, error: null });

  async function run(...args) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setStatus({ isRunning: true, error: null });
    try {
      await action(...args);
      setStatus({ isRunning: false, error: null });
    } catch (error) {
      setStatus({ isRunning: false, error });
    } finally {
      isRunningRef.current = false;
    }
  }

  return { run, ...status };
}
