import { EditorFallbackScreen } from '../../../components/household/EditorFallbackScreen';
import { useHomes } from '../../../hooks/useHomes';
import type { MainStackProps } from '../../../routes/types';
import { createTemplates } from '../Scenarios/templates';
import { useScenarioData } from '../Scenarios/useScenarioData';
import { ScenarioForm } from './ScenarioForm';

export function ScenarioEditorScreen({
  route,
}: MainStackProps<'ScenarioEditor'>) {
  const { homeId, scenarioId, templateId } = route.params;
  const title = scenarioId ? 'Edit scenario' : 'New scenario';
  const query = useScenarioData(homeId);
  const home = useHomes().data?.find(({ id }) => id === homeId);
  const scenario = query.data?.scenarios.find(({ id }) => id === scenarioId);

  if (!query.data || !home || (scenarioId && !scenario)) {
    return (
      <EditorFallbackScreen
        title={title}
        query={query}
        missingTitle="This scenario has been deleted"
      />
    );
  }

  const { definitions } = query.data;
  // A device stays in its scenarios when it moves to another home.
  const usedDeviceIds = [
    scenario?.triggerDeviceId,
    ...(scenario?.actions.map(action => action.deviceId) ?? []),
  ];
  const devices = query.data.devices.filter(
    device => device.homeId === homeId || usedDeviceIds.includes(device.id),
  );
  const templates = createTemplates(devices, definitions);
  const template = templates.find(({ id }) => id === templateId);

  return (
    <ScenarioForm
      title={title}
      home={home}
      scenario={scenario}
      initialDraft={scenario ?? template?.draft ?? {}}
      templates={templates}
      devices={devices}
      definitions={definitions}
    />
  );
}
