import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import {
  Badge,
  Card,
  DataAge,
  Icon,
  LinkCard,
  Row,
  SkeletonBlock,
  Stack,
  Typography,
} from '../../../components/common';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useOverviewPart } from '../../../hooks/useOverview';
import { useTemperatureUnit } from '../../../hooks/useUser';
import { useWeather } from '../../../hooks/useWeather';
import { spacing } from '../../../theme';
import type { Home, Overview } from '../../../types/api';
import { formatPercent } from '../../../utils/numbers';
import { IconCaption } from './IconCaption';
import {
  describeHour,
  formatAir,
  formatTemperature,
  presentCondition,
  presentWind,
} from './weatherPresentation';
import { presentMissingWeather } from './weatherStatuses';

const selectOutdoor = (overview: Overview) => overview.outdoor;

export function OutdoorCard({ home }: { home: Home }) {
  const navigation = useNavigation();
  const unit = useTemperatureUnit();
  const isOnline = useIsOnline();
  const overviewOutdoor = useOverviewPart(home.id, selectOutdoor);
  // Fetching the full forecast here makes the Weather screen available offline.
  const outdoor = useWeather(home).data ?? overviewOutdoor;
  const params = { homeId: home.id };

  if (!outdoor) {
    return <SkeletonBlock height={66} />;
  }
  if (!outdoor.current) {
    const canSetLocation =
      outdoor.status === 'noLocation' && home.role === 'owner';
    const destination = canSetLocation ? 'HomeLocation' : 'Weather';
    return (
      <LinkCard
        testID="outdoor-card"
        {...presentMissingWeather(outdoor.status, home)}
        onPress={() => navigation.navigate(destination, params)}
      />
    );
  }

  const { current, updatedAt } = outdoor;
  const isStale = outdoor.stale || !isOnline;
  const condition = presentCondition(current);
  const wind = presentWind(current.windSpeed, unit);
  return (
    <Card
      dense
      testID="outdoor-card"
      label={`Weather: ${describeHour(current, unit)}`}
      onPress={() => navigation.navigate('Weather', params)}
    >
      <Row wrap gap="sm" justify="space-between">
        <Row gap="sm" style={styles.conditions}>
          <Icon
            name={condition.icon}
            size={32}
            color={isStale ? 'neutral' : condition.color}
          />
          <Typography
            variant="reading"
            color={isStale ? 'secondary' : 'primary'}
            style={styles.temperature}
          >
            {formatTemperature(current.temperature, unit)}
          </Typography>
          <Stack gap="none" style={styles.conditions}>
            <Typography variant="label">{condition.label}</Typography>
            <Row wrap gap="xs">
              <IconCaption
                icon="water-percent"
                text={formatPercent(current.humidity)}
              />
              <IconCaption
                icon="weather-windy"
                text={`${wind.value} ${wind.unit}`}
              />
            </Row>
          </Stack>
        </Row>
        {current.air && (
          <Badge
            label={formatAir(current.air)}
            tone={isStale ? 'neutral' : current.air.level}
          />
        )}
        {isStale && updatedAt && <DataAge prefix="Updated" at={updatedAt} />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  conditions: { flexShrink: 1 },
  temperature: { flexShrink: 0, marginRight: spacing.xs / 2 },
});
