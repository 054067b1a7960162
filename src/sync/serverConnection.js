import { ERROR_REASONS } from '@bowball/domain';

const INITIAL_SERVER_STATE = { account: null, serverOffsetMs: 0 };

/** Calls functions on behalf of `uid`, and caches the account and server time of each reply. */
export function createServerConnection({
  services: { backend, clock },
  uid,
  storedState = INITIAL_SERVER_STATE,
  writer,
  onStatusChange,
  onAccountDeleted,
}) {
  let serverState = storedState;

  async function sendRequest(name, data, timeoutMs) {
    try {
      return await backend.callFunction(name, { ...data, uid }, { timeoutMs });
    } catch (error) {
      if (isAccountDeletedError(error)) onAccountDeleted();
      throw error;
    }
  }

  /** `onReply(reply)` is awaited before the reply's account is published. */
  async function callServer(name, data, { timeoutMs, onReply } = {}) {
    const stateAtRequest = serverState;
    const reply = await sendRequest(name, data, timeoutMs);
    const serverOffsetMs = Math.round(reply.serverTime - clock.now());
    await onReply?.(reply);

    // Replies to concurrent calls can arrive out of order.
    const isStale = serverState !== stateAtRequest && serverState.account?.checkedAt > reply.serverTime;
    if (!isStale) {
      serverState = { account: reply.account, serverOffsetMs };
      onStatusChange({ account: reply.account });
      await writer.writeCache((storage) => storage.writeServerState(serverState));
    }
    return reply;
  }

  return { callServer, estimateServerTime: () => Math.round(clock.now()) + serverState.serverOffsetMs };
}

export function isAccountDeletedError(error) {
  return error.details?.reason === ERROR_REASONS.accountDeleted;
}
