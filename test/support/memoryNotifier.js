import { addDays, getWeekday, toInstant, toLocalDate } from '@bowball/domain';

/** The first instant after `afterInstant` at which `trigger` fires, or Infinity if there is none. */
function getNextInstant(trigger, afterInstant) {
  if (trigger.type === 'once') return trigger.instant > afterInstant ? trigger.instant : Infinity;
  for (let date = toLocalDate(afterInstant); ; date = addDays(date, 1)) {
    const instant = toInstant(date, trigger.time);
    const isMatchingDay = trigger.type === 'daily' || trigger.weekday === getWeekday(date);
    if (isMatchingDay && instant > afterInstant) return instant;
  }
}

function addListener(listeners, listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/**
 * An in-memory Notifier that delivers notifications as `clock` passes their triggers.
 * Tests control it with setPermission, setPromptResponse, listPending, listDelivered and tapNotification.
 */
export function createMemoryNotifier({ clock }) {
  const entriesById = new Map();
  const deliveredNotifications = [];
  const tapListeners = new Set();
  const permissionListeners = new Set();
  let permission = 'undetermined';
  let promptResponse = 'granted';

  // Runs before every read and write, so that a notification that is already due cannot be cancelled.
  function deliverDueNotifications() {
    for (const [id, entry] of entriesById) {
      while (entry.nextInstant <= clock.now()) {
        if (permission === 'granted') {
          deliveredNotifications.push({ ...entry.notification, deliveredAt: entry.nextInstant });
        }
        entry.nextInstant = getNextInstant(entry.notification.trigger, entry.nextInstant);
      }
      if (entry.nextInstant === Infinity) entriesById.delete(id);
    }
  }

  function listPending() {
    deliverDueNotifications();
    return [...entriesById.values()].map((entry) => entry.notification);
  }

  function setPermission(nextPermission) {
    deliverDueNotifications();
    permission = nextPermission;
    permissionListeners.forEach((listener) => listener());
  }

  return {
    async schedule(notification) {
      deliverDueNotifications();
      const nextInstant = getNextInstant(notification.trigger, clock.now());
      entriesById.set(notification.id, { notification, nextInstant });
    },
    async cancel(id) {
      deliverDueNotifications();
      entriesById.delete(id);
    },
    listPendingIds: async () => listPending().map(({ id }) => id),
    permission: async () => permission,
    async requestPermission() {
      if (permission === 'undetermined') setPermission(promptResponse);
      return permission;
    },
    subscribeToPermission: (listener) => addListener(permissionListeners, listener),
    subscribeToTaps: (listener) => addListener(tapListeners, listener),

    setPermission,
    setPromptResponse(response) {
      promptResponse = response;
    },
    listPending,
    listDelivered() {
      deliverDueNotifications();
      return [...deliveredNotifications].sort((first, second) => first.deliveredAt - second.deliveredAt);
    },
    tapNotification(id) {
      tapListeners.forEach((listener) => listener(id));
    },
  };
}
