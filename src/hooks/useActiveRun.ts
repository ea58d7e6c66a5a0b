import { create } from 'zustand';

import { showToast } from '../components/common';
import { executeRun } from '../networking/runs';
import { invalidateResources } from '../store/queryClient';
import type { Run } from '../types/api';
import { describeRunResult } from '../utils/runs';

interface ActiveRun {
  /** Undefined until the server has accepted the run. */
  run?: Run;
  /** The command value of a group action. */
  requestedValue?: string;
}

/** The runs that this phone started, by scenario id or group id. */
const useActiveRunStore = create<Record<string, ActiveRun | undefined>>(
  () => ({}),
);

export function useActiveRun(sourceId: string | undefined) {
  return useActiveRunStore(runs => (sourceId ? runs[sourceId] : undefined));
}

/**
 * Starts and follows one run at a time for `source`, a scenario or a group.
 * `useActiveRun` has its progress on every screen, and its result is a toast.
 */
export async function trackRun(
  source: { id: string; name: string },
  startRun: () => Promise<Run>,
  requestedValue?: string,
): Promise<void> {
  const getActiveRun = () => useActiveRunStore.getState()[source.id];
  const setActiveRun = (activeRun: ActiveRun | undefined) =>
    useActiveRunStore.setState({ [source.id]: activeRun });

  if (getActiveRun()) {
    return;
  }
  setActiveRun({ requestedValue });
  try {
    const finalRun = await executeRun(startRun, run =>
      setActiveRun({ run, requestedValue }),
    );
    await invalidateResources('devices', 'scenarios');
    showToast(describeRunResult(finalRun));
  } catch (error) {
    // An accepted run continues on the server when the connection is lost.
    const acceptedRun = getActiveRun()?.run;
    showToast(
      acceptedRun
        ? describeRunResult(acceptedRun)
        : {
            tone: 'poor',
            title: `Couldn’t start ${source.name}`,
            message: (error as Error).message,
          },
    );
  } finally {
    setActiveRun(undefined);
  }
}
