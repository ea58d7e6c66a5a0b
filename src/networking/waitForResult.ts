import type { Subscribe } from '../services';

const POLL_INTERVAL_MS = 2000;

interface Operation<Result> {
  start: () => Promise<Result>;
  /** Reports the operation's updates from the socket. */
  subscribe: Subscribe<Result>;
  /** Fetches the operation's state, in case a socket event is lost. */
  poll: (latest: Result) => Promise<Result>;
  isFinished: (result: Result) => boolean;
  timeoutMs: number;
}

/**
 * Starts a server-side operation and resolves with its finished state, or with
 * its latest state once `timeoutMs` has passed.
 */
export async function waitForResult<Result>({
  start,
  subscribe,
  poll,
  isFinished,
  timeoutMs,
}: Operation<Result>): Promise<Result> {
  const deadline = Date.now() + timeoutMs;
  let finishedResult: Result | undefined;
  let interruptDelay = () => {};

  function waitForNextPoll(): Promise<void> {
    return new Promise(resolve => {
      const delayMs = Math.min(POLL_INTERVAL_MS, deadline - Date.now());
      const timer = setTimeout(resolve, delayMs);
      interruptDelay = () => {
        clearTimeout(timer);
        resolve();
      };
    });
  }

  // The event can arrive before the response to `start`.
  const unsubscribe = subscribe(result => {
    if (isFinished(result)) {
      finishedResult = result;
      interruptDelay();
    }
  });

  try {
    let latest: Result = await start();
    while (!finishedResult && !isFinished(latest) && Date.now() < deadline) {
      await waitForNextPoll();
      latest = finishedResult ?? (await poll(latest));
    }
    return finishedResult ?? latest;
  } finally {
    unsubscribe();
  }
}
