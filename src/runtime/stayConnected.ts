import { focusManager } from '@tanstack/react-query';

import type { BackgroundConnection, Unsubscribe } from '../services';
import { useSettingsStore } from '../store/settingsStore';

/** Runs `connection` while the "Stay connected" setting is on. */
export function followStayConnectedSetting(
  connection: BackgroundConnection,
): Unsubscribe {
  // Android starts a foreground service only for an app in the foreground.
  function startIfEnabled(): void {
    if (
      useSettingsStore.getState().staysConnected &&
      focusManager.isFocused()
    ) {
      connection.start();
    }
  }

  startIfEnabled();
  const unsubscribeFromFocus = focusManager.subscribe(startIfEnabled);
  const unsubscribeFromSettings = useSettingsStore.subscribe(
    ({ staysConnected }, previous) => {
      if (staysConnected && !previous.staysConnected) {
        startIfEnabled();
      } else if (!staysConnected && previous.staysConnected) {
        connection.stop();
      }
    },
  );

  return () => {
    unsubscribeFromFocus();
    unsubscribeFromSettings();
    connection.stop();
  };
}
