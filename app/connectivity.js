import NetInfo from '@react-native-community/netinfo';

// An unknown state counts as online: a failed request is retried, but a skipped one is not sent.
function isStateOnline({ isConnected }) {
  return isConnected !== false;
}

/** The `Connectivity` service. */
export function createConnectivity() {
  // The reachability probe contacts a third party, and only `isConnected` is used.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // `fetch` returns a cached state, which iOS does not update while the app is in the background.
    isOnline: async () => isStateOnline(await NetInfo.refresh()),
    subscribe(listener) {
      // NetInfo also reports its first state and changes of detail, such as signal strength.
      let wasOnline = true;
      return NetInfo.addEventListener((state) => {
        const isOnline = isStateOnline(state);
        if (isOnline === wasOnline) return;
        wasOnline = isOnline;
        listener(isOnline);
      });
    },
  };
}
