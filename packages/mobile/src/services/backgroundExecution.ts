// Shares the one foreground service among the features that run with the screen locked.
import type { ForegroundService, ServiceNotification } from '../devices/system';

export interface BackgroundExecution {
  /** Keeps the app running until the returned function is called. */
  acquireLease: (notification: ServiceNotification) => () => void;
}

export function createBackgroundExecution(
  service: ForegroundService
): BackgroundExecution {
  const leases = new Set<ServiceNotification>();

  function updateService(): void {
    if (leases.size === 0) {
      service.stopService();
      return;
    }
    // Repeat and Stop must stay on the lock screen whatever else is running.
    const notifications = [...leases];
    service.startService(
      notifications.find(({ actions }) => actions.length > 0) ??
        notifications[0]
    );
  }

  return {
    acquireLease: notification => {
      const lease = { ...notification };
      leases.add(lease);
      updateService();
      return () => {
        if (leases.delete(lease)) updateService();
      };
    },
  };
}
