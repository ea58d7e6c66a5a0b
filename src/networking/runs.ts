import type { Run } from '../types/api';
import { MINUTE_MS } from '../utils/dates';
import { callApi } from './client';
import { subscribeToSocketEvent } from './socket';
import { waitForResult } from './waitForResult';

// Longer than the longest scenario with every action timing out.
const RUN_TIMEOUT_MS = 20 * MINUTE_MS;

function fetchRun(runId: string): Promise<Run> {
  const params = { path: { run_id: runId } };
  return callApi(api => api.GET('/scenario-runs/{run_id}', { params }));
}

/** Resolves with the run, which is still running if the timeout passed. */
export function executeRun(
  startRun: () => Promise<Run>,
  onProgress: (run: Run) => void,
): Promise<Run> {
  let runId: string | undefined;

  function reportProgress(run: Run): Run {
    runId = run.id;
    onProgress(run);
    return run;
  }

  return waitForResult<Run>({
    timeoutMs: RUN_TIMEOUT_MS,
    isFinished: ({ status }) => status === 'finished',
    start: () => startRun().then(reportProgress),
    poll: ({ id }) => fetchRun(id).then(reportProgress),
    subscribe: listener =>
      subscribeToSocketEvent('scenarioRun', run => {
        if (run.id === runId) {
          listener(reportProgress(run));
        }
      }),
  });
}
