import { focusManager } from '@tanstack/react-query';
import {
  act,
  cleanup,
  fireEvent,
  render,
  screen,
} from '@testing-library/react-native';

import App from '../../App';
import { createFakeServices, type FakeServices } from '../../dev/standIns';
import { stopRuntime } from '../../src/runtime';
import { queryClient } from '../../src/store/queryClient';
import { FakeServer } from './FakeServer';

export * from './builders';
export * from './FakeServer';

export const STORED_TOKEN = 'stored-token';

/** The current test's server and phone services. */
export let server: FakeServer;
export let services: FakeServices;

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  server = new FakeServer();
  services = createFakeServices();
});

afterEach(() => {
  cleanup();
  stopRuntime();
  queryClient.clear();
  focusManager.setFocused(undefined);
  jest.clearAllTimers();
  jest.mocked(fetch).mockRestore();
});

/** Runs the timers and promises that are due within `durationMs`. */
export async function advanceTime(durationMs = 500): Promise<void> {
  // React renders when an `act` ends, and a render can start further requests.
  const stepCount = 5;
  for (let step = 0; step < stepCount; step++) {
    await act(() => jest.advanceTimersByTimeAsync(durationMs / stepCount));
  }
}

/** Starts the app with whatever the phone has stored. */
export async function launchApp(): Promise<void> {
  render(<App services={services} />);
  await advanceTime();
}

export async function launchSignedInApp(): Promise<void> {
  await services.tokenStorage.setToken(STORED_TOKEN);
  await launchApp();
}

/** Ends the app's process: only its storage remains. */
export function killApp(): void {
  screen.unmount();
  stopRuntime();
  queryClient.clear();
}

export async function setAppFocused(isFocused: boolean): Promise<void> {
  act(() => focusManager.setFocused(isFocused));
  await advanceTime();
}

export async function pressControl(
  name: string | RegExp,
  role: 'button' | 'tab' | 'radio' | 'switch' = 'button',
): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export function typeText(label: string, text: string): void {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

export async function emitEvent(
  ...event: Parameters<FakeServer['emit']>
): Promise<void> {
  act(() => server.emit(...event));
  await advanceTime();
}
