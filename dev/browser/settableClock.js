import { systemClock } from '../../app/systemClock.js';

const OFFSET_KEY = 'dev:clockOffsetMs';

/** A running `Clock` whose offset from the system time can be set, and survives a reload. */
export function createSettableClock() {
  const changeEvents = new EventTarget();
  let offsetMs = Number(localStorage.getItem(OFFSET_KEY));

  return {
    now: () => systemClock.now() + offsetMs,

    subscribe(listener) {
      const unsubscribeFromSystem = systemClock.subscribe(listener);
      changeEvents.addEventListener('change', listener);
      return () => {
        unsubscribeFromSystem();
        changeEvents.removeEventListener('change', listener);
      };
    },

    setOffset(newOffsetMs) {
      offsetMs = newOffsetMs;
      localStorage.setItem(OFFSET_KEY, String(offsetMs));
      changeEvents.dispatchEvent(new Event('change'));
    },
  };
}
