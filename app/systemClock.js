import { MS_PER_MINUTE } from '@bowball/domain';
import { AppState } from 'react-native';

/** @type {import('../src/shared/services/Clock.js').Clock} */
export const systemClock = {
  now: () => Date.now(),

  subscribe(listener) {
    let timeoutId;
    function scheduleTick() {
      timeoutId = setTimeout(handleTick, MS_PER_MINUTE - (Date.now() % MS_PER_MINUTE));
    }
    function handleTick() {
      scheduleTick();
      listener();
    }
    scheduleTick();

    // Timers do not run while the app is in the background.
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') listener();
    });
    return () => {
      clearTimeout(timeoutId);
      appStateSubscription.remove();
    };
  },
};
