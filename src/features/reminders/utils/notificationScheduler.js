import { planNotifications } from './planNotifications.js';

/** Keeps the notifier's pending notifications equal to the plan, and touches only those that differ. */
export function createNotificationScheduler({ notifier, clock }) {
  // Empty at launch on purpose: after a force stop, Android still lists the notifications whose
  // alarms it has removed, so each launch schedules all of them again.
  const scheduledJsonById = new Map();
  let lastUpdate = Promise.resolve();

  async function scheduleNotification(notification) {
    await notifier.schedule(notification);
    scheduledJsonById.set(notification.id, JSON.stringify(notification));
  }

  async function applyPlan({ reminders, sessions }) {
    const isGranted = (await notifier.permission()) === 'granted';
    const pendingIds = await notifier.listPendingIds();
    const plan = isGranted ? planNotifications({ reminders, sessions, now: clock.now() }) : [];

    const staleIds = pendingIds.filter((id) => !plan.some((notification) => notification.id === id));
    const changedNotifications = plan.filter(
      (notification) =>
        !pendingIds.includes(notification.id) ||
        scheduledJsonById.get(notification.id) !== JSON.stringify(notification),
    );
    await Promise.all(staleIds.map((id) => notifier.cancel(id)));
    await Promise.all(changedNotifications.map(scheduleNotification));
  }

  return {
    /** Updates run one at a time, in order. The next update repairs one that failed. */
    updateSchedule(records) {
      const runUpdate = () => applyPlan(records);
      lastUpdate = lastUpdate.then(runUpdate, runUpdate);
      return lastUpdate;
    },
  };
}
