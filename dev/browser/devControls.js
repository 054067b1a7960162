/** Adds `window.bowballDev`, through which tests and the browser console control the stand-ins. */
export function exposeDevControls({ backend, billing, clock, idTokenProvider, notifier }) {
  let uid;
  backend.subscribeToUser((user) => {
    uid = user?.uid;
  });

  window.bowballDev = {
    billing,
    idTokenProvider,
    notifier,

    /** Moves the app's clock, and the server's clock for the signed-in user, to `dateTime`. */
    async setClock(dateTime) {
      const offsetMs = new Date(dateTime).getTime() - Date.now();
      if (uid) await backend.callFunction('setDevClock', { uid, timeZone: 'UTC', offsetMs });
      clock.setOffset(offsetMs);
    },
  };
}
