import { PillButton, PillRow } from '../../../components/common';
import { useActiveRun } from '../../../hooks/useActiveRun';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { runScenario } from '../../../hooks/useScenarios';
import type { Scenario } from '../../../types/api';
import { joinDetails } from '../../../utils/formatText';
import { formatRunProgress } from '../../../utils/runs';
import { SCENARIO_ICONS } from './scenarioIcons';

function ScenarioPill({ scenario }: { scenario: Scenario }) {
  const isOnline = useIsOnline();
  const activeRun = useActiveRun(scenario.id);
  const label = joinDetails(
    scenario.name,
    activeRun?.run && formatRunProgress(activeRun.run),
  );

  return (
    <PillButton
      label={label}
      aria-label={`${activeRun ? 'Running' : 'Run'} ${label}`}
      icon={SCENARIO_ICONS[scenario.icon].icon}
      loading={activeRun !== undefined}
      disabled={!isOnline}
      onPress={() => runScenario(scenario)}
    />
  );
}

/** One pill for each enabled scenario that has an action. */
export function ScenarioStrip({ scenarios }: { scenarios: Scenario[] }) {
  const runnableScenarios = scenarios.filter(
    scenario => scenario.enabled && scenario.actions.length > 0,
  );
  if (runnableScenarios.length === 0) {
    return null;
  }
  return (
    <PillRow testID="scenario-strip">
      {runnableScenarios.map(scenario => (
        <ScenarioPill key={scenario.id} scenario={scenario} />
      ))}
    </PillRow>
  );
}
