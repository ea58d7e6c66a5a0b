import { useNavigation } from '@react-navigation/native';

import { LinkCard } from '../../../components/common';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useWeather } from '../../../hooks/useWeather';
import type { Home } from '../../../types/api';
import { formatTimestamp } from '../../../utils/dates';
import { formatNumber } from '../../../utils/numbers';
import { AQI_CATEGORY_LABELS } from '../Weather/weatherPresentation';
import { presentMissingWeather } from '../Weather/weatherStatuses';
import { describeAirTrend } from './protectionPresentation';

/** The outdoor air at `home`, which tells whether a mask is worth wearing. */
export function OutdoorAirLink({ home }: { home: Home }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { data: weather } = useWeather(home);
  const params = { homeId: home.id };

  if (home.lat === null && home.role === 'owner') {
    return (
      <LinkCard
        {...presentMissingWeather('noLocation', home)}
        onPress={() => navigation.navigate('HomeLocation', params)}
      />
    );
  }

  const air = weather?.current?.air;
  if (!air || !weather.updatedAt) {
    return null;
  }
  const category = AQI_CATEGORY_LABELS[air.category];
  const content =
    weather.stale || !isOnline
      ? {
          tone: 'neutral' as const,
          title: `Outdoor air was ${category}`,
          message: `AQI ${formatNumber(air.aqi)}, updated ${formatTimestamp(weather.updatedAt)}`,
        }
      : {
          tone: air.level,
          title: `Outdoor air is ${category}`,
          message: describeAirTrend(
            air.aqi,
            weather.upcomingAqiPeak,
            home.timeZone,
          ),
        };
  return (
    <LinkCard
      {...content}
      icon="weather-hazy"
      onPress={() => navigation.navigate('Weather', params)}
    />
  );
}
