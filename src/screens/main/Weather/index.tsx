import {
  CircleButton,
  EmptyState,
  QueryContent,
  Screen,
  SkeletonBlock,
} from '../../../components/common';
import { HomeContent } from '../../../components/homes/HomeContent';
import { useHomes } from '../../../hooks/useHomes';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useWeather } from '../../../hooks/useWeather';
import type { MainStackProps } from '../../../routes/types';
import type { Home } from '../../../types/api';
import { formatTimestamp } from '../../../utils/dates';
import { joinDetails } from '../../../utils/formatText';
import { Forecast } from './Forecast';
import { presentMissingWeather } from './weatherStatuses';

const skeleton = (
  <>
    <SkeletonBlock height={190} radius="hero" />
    <SkeletonBlock height={160} />
    <SkeletonBlock height={280} />
  </>
);

export function WeatherScreen({
  navigation,
  route,
}: MainStackProps<'Weather'>) {
  const { homeId } = route.params;
  const home = useHomes().data?.find(({ id }) => id === homeId);
  const weatherQuery = useWeather(home);
  const isOnline = useIsOnline();
  const isStale = !isOnline || weatherQuery.data?.stale === true;
  const updatedAt = weatherQuery.data?.updatedAt;
  const hasLocation = home !== undefined && home.lat !== null;
  const isOwner = home?.role === 'owner';
  const editLocation = () => navigation.navigate('HomeLocation', { homeId });

  const renderWeather = (loadedHome: Home) => (
    <QueryContent query={weatherQuery} skeleton={skeleton}>
      {weather =>
        weather.status === 'ready' ? (
          <Forecast
            weather={weather}
            timeZone={loadedHome.timeZone}
            isStale={isStale}
          />
        ) : (
          <EmptyState
            {...presentMissingWeather(weather.status, loadedHome)}
            action={
              weather.status === 'unavailable'
                ? {
                    label: 'Retry',
                    icon: 'refresh',
                    loading: weatherQuery.isFetching,
                    disabled: !isOnline,
                    onPress: () => weatherQuery.refetch(),
                  }
                : undefined
            }
          />
        )
      }
    </QueryContent>
  );

  const renderMissingLocation = (loadedHome: Home) => (
    <EmptyState
      {...presentMissingWeather('noLocation', loadedHome)}
      action={
        isOwner ? { label: 'Set location', onPress: editLocation } : undefined
      }
    />
  );

  return (
    <Screen
      testID="weather-screen"
      title="Weather"
      subtitle={joinDetails(
        home?.name,
        updatedAt && `updated ${formatTimestamp(updatedAt)}`,
      )}
      onBack={navigation.goBack}
      showsOfflineBanner={isStale}
      onRefresh={hasLocation ? weatherQuery.refetch : undefined}
      action={
        isOwner &&
        hasLocation && (
          <CircleButton
            icon="map-marker-outline"
            label="Change home location"
            onPress={editLocation}
          />
        )
      }
    >
      <HomeContent homeId={homeId} skeleton={skeleton}>
        {hasLocation ? renderWeather : renderMissingLocation}
      </HomeContent>
    </Screen>
  );
}
