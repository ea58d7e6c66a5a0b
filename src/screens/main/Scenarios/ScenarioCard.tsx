import { StyleSheet } from 'react-native';

import {
  Button,
  Card,
  Divider,
  IconTile,
  ListRow,
  Notice,
  Row,
  Toggle,
  Typography,
} from '../../../components/common';
import { useActiveRun } from '../../../hooks/useActiveRun';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useIsOnline } from '../../../hooks/useIsOnline';
import {
  runScenario,
  useSetScenarioEnabled,
} from '../../../hooks/useScenarios';
import { useTemperatureUnit } from '../../../hooks/useUser';
import { spacing } from '../../../theme';
import type { Device, Scenario } from '../../../types/api';
import { formatAge } from '../../../utils/dates';
import { formatCount, joinDetails } from '../../../utils/formatText';
import { formatRunProgress } from '../../../utils/runs';
import { SCENARIO_ICONS } from './scenarioIcons';
import { describeProblem, describeTrigger } from './scenarioText';

interface ScenarioCardProps {
  scenario: Scenario;
  devices: Device[];
  onEdit: () => void;
}

export function ScenarioCard({ scenario, devices, onEdit }: ScenarioCardProps) {
  const now = useCurrentTime();
  const isOnline = useIsOnline();
  const unit = useTemperatureUnit();
  const activeRun = useActiveRun(scenario.id);
  const setEnabled = useSetScenarioEnabled(scenario);
  const { name, enabled, actions, lastRun } = scenario;
  const problem = describeProblem(scenario, now);

  return (
    <Card testID="scenario-card" style={styles.card}>
      <ListRow
        leading={
          <IconTile
            icon={SCENARIO_ICONS[scenario.icon].icon}
            tone={enabled ? 'good' : 'neutral'}
          />
        }
        title={name}
        subtitle={joinDetails(
          !enabled && 'Off',
          describeTrigger(scenario, devices, unit),
        )}
        onPress={onEdit}
        trailing={
          <Toggle
            label={`Enable ${name}`}
            value={setEnabled.isPending ? setEnabled.variables : enabled}
            disabled={!isOnline}
            onChange={setEnabled.mutate}
          />
        }
      />
      {problem ? <Notice tone="moderate" message={problem} /> : <Divider />}
      <Row justify="space-between">
        <Typography variant="caption" color="secondary">
          {joinDetails(
            formatCount(actions.length, 'action'),
            lastRun && !problem && `Ran ${formatAge(lastRun.startedAt, now)}`,
          )}
        </Typography>
        <Button
          variant="text"
          icon="play"
          label={activeRun?.run ? formatRunProgress(activeRun.run) : 'Run now'}
          spokenLabel={`Run ${name} now`}
          loading={activeRun !== undefined}
          disabled={!isOnline || actions.length === 0}
          onPress={() => runScenario(scenario)}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.xs },
});
