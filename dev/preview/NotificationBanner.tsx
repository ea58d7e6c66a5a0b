import { useSyncExternalStore } from 'react';

import type { FakePushGateway } from '../standIns/FakePushGateway';

interface NotificationBannerProps {
  pushGateway: FakePushGateway;
}

/** Shows the newest notification in the way that a phone's system does. */
export function NotificationBanner({ pushGateway }: NotificationBannerProps) {
  const notification = useSyncExternalStore(
    pushGateway.subscribeToDisplayChanges,
    () => pushGateway.displayedNotifications.at(-1),
  );
  if (!notification) {
    return null;
  }
  return (
    <div className="notification" key={notification.id}>
      <button
        className="notification-content"
        data-testid="push-notification"
        onClick={() => pushGateway.pressNotification(notification)}
      >
        <img src="/icon.svg" alt="" />
        <span>
          <strong>{notification.title}</strong>
          {notification.body}
        </span>
      </button>
      <button
        className="notification-dismiss"
        aria-label="Dismiss notification"
        onClick={() => pushGateway.clearNotifications()}
      >
        ×
      </button>
    </div>
  );
}
