/** A network that applies `callFaults` in turn. Assign `interceptCall` to each phone. */
export function createFaultyNetwork(callFaults) {
  const releaseCallbacks = [];
  let callCount = 0;

  const waitForRelease = () => new Promise((resolve) => releaseCallbacks.push(resolve));
  const failCall = () => Promise.reject(new Error('Simulated network failure.'));

  const faultHandlers = {
    none: (sendRequest) => sendRequest(),
    lostRequest: failCall,
    lostReply: (sendRequest) => sendRequest().then(failCall),
    repeated: (sendRequest) => sendRequest().then(sendRequest),
    delayedRequest: (sendRequest) => waitForRelease().then(sendRequest),
    delayedReply: (sendRequest) => sendRequest().finally(waitForRelease),
  };

  return {
    interceptCall: (sendRequest) => faultHandlers[callFaults[callCount++ % callFaults.length]](sendRequest),
    releaseCall: (index) => releaseCallbacks.splice(index % releaseCallbacks.length, 1)[0]?.(),
    releaseAllCalls: () => releaseCallbacks.splice(0).forEach((release) => release()),
  };
}

/** Lets `writeCount` more writes succeed on `phone`, then runs `injectFault` in place of the next. */
function scheduleWriteFault(phone, writeCount, injectFault) {
  let remainingCount = writeCount;
  phone.beforeStorageAccess = ({ operation }) => {
    if (operation === 'get' || remainingCount-- > 0) return undefined;
    phone.beforeStorageAccess = null;
    return injectFault();
  };
}

export function scheduleCrash(phone, writeCount) {
  scheduleWriteFault(phone, writeCount, () => {
    phone.restart();
    return new Promise(() => {});
  });
}

export function scheduleWriteFailure(phone, writeCount) {
  scheduleWriteFault(phone, writeCount, () => Promise.reject(new Error('Simulated full disk.')));
}
