import type { Run, Scenario, Schemas } from '../types/api';
import { callApi } from './client';

export function fetchScenarios(): Promise<Scenario[]> {
  return callApi(api => api.GET('/scenarios'));
}

export function createScenario(body: Schemas['ScenarioIn']): Promise<Scenario> {
  return callApi(api => api.POST('/scenarios', { body }));
}

export function replaceScenario(
  scenarioId: string,
  body: Schemas['ScenarioIn'],
): Promise<Scenario> {
  const params = { path: { scenario_id: scenarioId } };
  return callApi(api => api.PUT('/scenarios/{scenario_id}', { params, body }));
}

export function setScenarioEnabled(
  scenarioId: string,
  enabled: boolean,
): Promise<Scenario> {
  const params = { path: { scenario_id: scenarioId } };
  return callApi(api =>
    api.PATCH('/scenarios/{scenario_id}', { params, body: { enabled } }),
  );
}

export function deleteScenario(scenarioId: string) {
  const params = { path: { scenario_id: scenarioId } };
  return callApi(api => api.DELETE('/scenarios/{scenario_id}', { params }));
}

export function startScenarioRun(scenarioId: string): Promise<Run> {
  const params = { path: { scenario_id: scenarioId } };
  return callApi(api => api.POST('/scenarios/{scenario_id}/runs', { params }));
}
