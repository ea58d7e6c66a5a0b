import { openSocket, subscribeToSocketState } from '../networking/socket';
import { fetchUser } from '../networking/user';
import type { Services, Unsubscribe } from '../services';
import { getServerUrl, useSessionStore } from '../store/sessionStore';
import { startLiveUpdates } from './liveUpdates';
import { startPushNotifications } from './pushNotifications';
import { followStayConnectedSetting } from './stayConnected';
import { keepTokenRenewed } from './tokenRenewal';

/** The request gets a 401, which signs out, if the session was revoked. */
function verifySessionAfterRefusal(): Unsubscribe {
  return subscribeToSocketState(state => {
    if (state === 'refused') {
      fetchUser().catch(() => undefined);
    }
  });
}

/** Runs the socket, and everything that depends on it, during each session. */
export function connectWhileSignedIn(services: Services): Unsubscribe {
  let subscriptions: Unsubscribe[] = [];

  function closeSubscriptions(): void {
    subscriptions.forEach(unsubscribe => unsubscribe());
    subscriptions = [];
  }

  const unsubscribeFromSession = useSessionStore.subscribe(({ token }) => {
    const serverUrl = getServerUrl();
    if (token === null || serverUrl === null) {
      closeSubscriptions();
    } else if (subscriptions.length === 0) {
      subscriptions = [
        startLiveUpdates(),
        startPushNotifications(services.pushGateway),
        keepTokenRenewed(),
        verifySessionAfterRefusal(),
        followStayConnectedSetting(services.backgroundConnection),
        openSocket(serverUrl),
      ];
    }
  });

  return () => {
    unsubscribeFromSession();
    closeSubscriptions();
  };
}
