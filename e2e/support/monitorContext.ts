import type { BrowserContext } from '@playwright/test';

const IGNORED_MESSAGES = [
  // Chromium logs each refused or failed request, which tests cause on purpose.
  /^Failed to load resource/,
  /^WebSocket connection to .* failed/,
  // react-native-web warns about props and options that are right on a phone.
  /^props\.pointerEvents is deprecated/,
  /^Animated: `useNativeDriver` is not supported/,
  /^\[Reanimated\] Reduced motion setting is enabled/,
];

/**
 * Appends the context's uncaught errors, console errors and warnings to
 * `problems`, and aborts requests to other hosts unless a test routes them.
 */
export async function monitorContext(
  context: BrowserContext,
  problems: string[],
): Promise<void> {
  context.on('weberror', event => problems.push(String(event.error().stack)));
  context.on('console', message => {
    const isProblem = ['error', 'warning'].includes(message.type());
    const text = message.text();
    if (isProblem && !IGNORED_MESSAGES.some(pattern => pattern.test(text))) {
      problems.push(text);
    }
  });
  await context.route(/^https?:\/\/(?!127\.0\.0\.1:)/, route => route.abort());
}
