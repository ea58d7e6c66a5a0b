import { useDevices } from '../../../hooks/useDevices';
import { useMetrics } from '../../../hooks/useMetrics';
import { useScenarios } from '../../../hooks/useScenarios';
import { combineQueries } from '../../../utils/combineQueries';

/** What the list and the editor need. `devices` are the owned ones of all homes. */
export function useScenarioData(homeId: string) {
  const devicesQuery = useDevices();
  return combineQueries({
    scenarios: useScenarios(homeId),
    definitions: useMetrics(),
    devices: {
      data: devicesQuery.data?.filter(({ role }) => role === 'owner'),
      error: devicesQuery.error,
      refetch: devicesQuery.refetch,
    },
  });
}
