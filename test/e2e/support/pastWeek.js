// A fixed week in the past, so that tests of days and weeks give the same result on any date.
import { createRower, openApp, setClock } from './app.js';

export const MONDAY = '2026-05-11';
export const NEXT_MONDAY = '2026-05-18';

/**
 * Opens Home at noon on `MONDAY` for a new Pro account. `seedOptions` are those of `seedAccount`.
 * The profile has a later timestamp than this clock, so an edit to it would lose on sync.
 */
export async function openLogOnMonday(page, seedOptions) {
  await openApp(page, await createRower({ tier: 'pro', ...seedOptions }));
  await setClock(page, `${MONDAY}T12:00:00Z`);
}
