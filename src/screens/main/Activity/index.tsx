import {
  Badge,
  Card,
  EmptyState,
  IconTile,
  Row,
  Screen,
  Stack,
  Typography,
} from '../../../components/common';
import { Timeline } from '../../../components/lists/Timeline';
import { useActivity } from '../../../hooks/useActivity';
import { useDevice } from '../../../hooks/useDevices';
import type { MainStackProps } from '../../../routes/types';
import type { Tone } from '../../../theme';
import type { Activity } from '../../../types/api';
import { describeCommand } from '../../../utils/commands';
import { formatTime } from '../../../utils/dates';
import { describeSender } from './activityText';

const RESULTS: Record<Activity['status'], { label: string; tone: Tone }> = {
  pending: { label: 'Waiting', tone: 'info' },
  done: { label: 'Done', tone: 'good' },
  failed: { label: 'No response', tone: 'poor' },
};

function ActivityCard({ activity }: { activity: Activity }) {
  const { icon, title } = describeCommand(activity);
  const result = RESULTS[activity.status];
  const sender = describeSender(activity);
  const time = formatTime(activity.sentAt);

  return (
    <Card label={[title, sender, time, result.label].join(', ')}>
      <Row>
        <IconTile icon={icon} tone={result.tone} />
        <Stack grow gap="none">
          <Typography variant="strong">{title}</Typography>
          <Typography variant="caption" color="secondary">
            {sender}
          </Typography>
        </Stack>
        <Stack gap="xs" align="flex-end">
          <Typography variant="caption" color="secondary">
            {time}
          </Typography>
          <Badge {...result} />
        </Stack>
      </Row>
    </Card>
  );
}

export function ActivityScreen({
  navigation,
  route,
}: MainStackProps<'Activity'>) {
  const { deviceId } = route.params;
  const { data: device } = useDevice(deviceId);
  const query = useActivity(deviceId);

  return (
    <Screen
      scrollable={false}
      title="Activity"
      subtitle={device?.name}
      onBack={navigation.goBack}
    >
      <Timeline
        query={query}
        getTime={activity => activity.sentAt}
        renderItem={activity => <ActivityCard activity={activity} />}
        emptyState={
          <EmptyState
            icon="history"
            title="No activity yet"
            message="Each change made through Airnook shows here, with who made it."
            action={{ label: 'Go to the controls', onPress: navigation.goBack }}
          />
        }
      />
    </Screen>
  );
}
