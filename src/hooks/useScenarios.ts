import { useMutation, useQuery } from '@tanstack/react-query';

import { showToast } from '../components/common';
import {
  createScenario,
  deleteScenario,
  fetchScenarios,
  replaceScenario,
  setScenarioEnabled,
  startScenarioRun,
} from '../networking/scenarios';
import { invalidateResources } from '../store/queryClient';
import type { Scenario, Schemas } from '../types/api';
import { trackRun } from './useActiveRun';

/** Empty for a shared home, and while `homeId` is undefined. */
export function useScenarios(homeId: string | undefined) {
  return useQuery({
    queryKey: ['scenarios'],
    queryFn: fetchScenarios,
    select: scenarios =>
      scenarios.filter(scenario => scenario.homeId === homeId),
  });
}

function refetchScenarios(): Promise<void> {
  return invalidateResources('scenarios');
}

/** Creates a scenario if `scenarioId` is undefined. */
export function useSaveScenario(scenarioId: string | undefined) {
  return useMutation({
    mutationFn: (fields: Schemas['ScenarioIn']) =>
      scenarioId ? replaceScenario(scenarioId, fields) : createScenario(fields),
    onSuccess: refetchScenarios,
  });
}

export function useSetScenarioEnabled({ id, name }: Scenario) {
  return useMutation({
    mutationFn: (enabled: boolean) => setScenarioEnabled(id, enabled),
    onSuccess: refetchScenarios,
    onError: ({ message }) =>
      showToast({ tone: 'poor', title: `Couldn’t change ${name}`, message }),
  });
}

export function useDeleteScenario() {
  return useMutation({
    mutationFn: deleteScenario,
    onSuccess: () => {
      refetchScenarios();
    },
  });
}

export function runScenario(scenario: Scenario): Promise<void> {
  return trackRun(scenario, () => startScenarioRun(scenario.id));
}
