import {
  RowGroup,
  SectionHeading,
  Typography,
} from '../../../components/common';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import type { Weather } from '../../../types/weather';
import { CurrentWeatherCard } from './CurrentWeatherCard';
import { HourRow } from './HourRow';
import { OutdoorAirCard } from './OutdoorAirCard';
import { formatHourLabel, isCurrentHour } from './weatherPresentation';

interface ForecastProps {
  /** Has at least one hour. */
  weather: Weather;
  timeZone: string;
  isStale: boolean;
}

export function Forecast({ weather, timeZone, isStale }: ForecastProps) {
  const now = useCurrentTime();
  const { hours } = weather;
  const currentHour = hours.find(hour => isCurrentHour(hour, now)) ?? hours[0];

  return (
    <>
      <CurrentWeatherCard hour={currentHour} isStale={isStale} />
      <OutdoorAirCard
        weather={weather}
        currentAir={currentHour.air}
        isStale={isStale}
        timeZone={timeZone}
        now={now}
      />
      <SectionHeading
        title={isStale ? 'Last known forecast' : 'Next 24 hours'}
      />
      <RowGroup>
        {hours.map(hour => (
          <HourRow
            key={hour.at}
            hour={hour}
            label={formatHourLabel(hour, timeZone, now)}
          />
        ))}
      </RowGroup>
      <Typography variant="caption" color="secondary" align="center">
        Data by Open-Meteo, CC BY 4.0. AQI is the US Air Quality Index, which
        uses other limits than the indoor levels.
      </Typography>
    </>
  );
}
