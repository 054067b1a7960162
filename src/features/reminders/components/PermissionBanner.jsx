import { Banner } from '#shared/components';
import { useServices } from '#shared/services';

export function PermissionBanner({ permission, hasEnabledReminder }) {
  const { notifier, systemSettings } = useServices();

  if (permission === 'denied') {
    return (
      <Banner
        tone="warning"
        title="Notifications are off"
        message="Allow notifications for Bowball in your phone's settings to get reminders."
        actionLabel="Open settings"
        onAction={systemSettings.open}
      />
    );
  }
  // Reminders that were enabled on another phone arrive by sync, before this phone has prompted.
  if (permission === 'undetermined' && hasEnabledReminder) {
    return (
      <Banner
        message="Allow notifications to get your reminders on this phone."
        actionLabel="Allow notifications"
        onAction={notifier.requestPermission}
      />
    );
  }
  return null;
}
