import { renewToken } from '../networking/auth';
import { subscribeToSocketState } from '../networking/socket';
import type { Unsubscribe } from '../services';
import { setSessionToken, useSessionStore } from '../store/sessionStore';
import { DAY_MS, HOUR_MS } from '../utils/dates';

/** Renews the token after each start, and daily while the app keeps running. */
export function keepTokenRenewed(): Unsubscribe {
  let renewalTime = 0;

  async function renewIfDue(): Promise<void> {
    if (Date.now() - renewalTime < DAY_MS) {
      return;
    }
    const previousToken = useSessionStore.getState().token;
    const renewal = await renewToken().catch(() => null);
    // The user may have signed out during the request.
    if (renewal && useSessionStore.getState().token === previousToken) {
      renewalTime = Date.now();
      setSessionToken(renewal.token);
    }
  }

  const timer = setInterval(renewIfDue, HOUR_MS);
  const unsubscribe = subscribeToSocketState(
    state => state === 'connected' && renewIfDue(),
  );
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}
