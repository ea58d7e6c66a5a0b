import type { ContentColor } from '../../../theme';
import type { TemperatureUnit } from '../../../types/api';
import type { IconName } from '../../../types/icons';
import type { OutdoorAir, Weather, WeatherHour } from '../../../types/weather';
import { formatTime, HOUR_MS } from '../../../utils/dates';
import {
  formatNumber,
  formatPercent,
  MISSING_VALUE,
} from '../../../utils/numbers';
import { convertFromCelsius } from '../../../utils/units';

interface ConditionPresentation {
  label: string;
  icon: IconName;
  color: ContentColor;
  nightIcon?: IconName;
}

const CONDITIONS: Record<WeatherHour['condition'], ConditionPresentation> = {
  clear: {
    label: 'Clear',
    icon: 'weather-sunny',
    nightIcon: 'weather-night',
    color: 'sun',
  },
  mostlyClear: {
    label: 'Mostly clear',
    icon: 'weather-sunny',
    nightIcon: 'weather-night',
    color: 'sun',
  },
  partlyCloudy: {
    label: 'Partly cloudy',
    icon: 'weather-partly-cloudy',
    nightIcon: 'weather-night-partly-cloudy',
    color: 'sun',
  },
  overcast: { label: 'Overcast', icon: 'weather-cloudy', color: 'neutral' },
  fog: { label: 'Fog', icon: 'weather-fog', color: 'neutral' },
  drizzle: { label: 'Drizzle', icon: 'weather-rainy', color: 'info' },
  rain: { label: 'Rain', icon: 'weather-pouring', color: 'info' },
  freezingRain: {
    label: 'Freezing rain',
    icon: 'weather-snowy-rainy',
    color: 'info',
  },
  showers: { label: 'Showers', icon: 'weather-rainy', color: 'info' },
  snow: { label: 'Snow', icon: 'weather-snowy', color: 'info' },
  thunderstorm: {
    label: 'Thunderstorm',
    icon: 'weather-lightning-rainy',
    color: 'info',
  },
  unknown: { label: 'Outdoors', icon: 'thermometer', color: 'neutral' },
};

export const AQI_CATEGORY_LABELS: Record<OutdoorAir['category'], string> = {
  good: 'Good',
  moderate: 'Moderate',
  unhealthyForSensitiveGroups: 'Unhealthy for some',
  unhealthy: 'Unhealthy',
  veryUnhealthy: 'Very unhealthy',
  hazardous: 'Hazardous',
};

// Users of °F expect miles per hour. The factors convert from m/s.
const WIND_UNITS: Record<TemperatureUnit, { unit: string; factor: number }> = {
  celsius: { unit: 'km/h', factor: 3.6 },
  fahrenheit: { unit: 'mph', factor: 2.23694 },
};

const MAX_LISTED_PERIOD_COUNT = 2;

export function presentCondition({ condition, isDay }: WeatherHour) {
  const { label, icon, color, nightIcon } = CONDITIONS[condition];
  return !isDay && nightIcon
    ? { label, icon: nightIcon, color: 'info' as const }
    : { label, icon, color };
}

export function formatOptionalNumber(value: number | null): string {
  return value === null ? MISSING_VALUE : formatNumber(value);
}

export function formatTemperature(
  celsius: number | null,
  unit: TemperatureUnit,
): string {
  return celsius === null
    ? MISSING_VALUE
    : `${formatNumber(convertFromCelsius(celsius, unit))}°`;
}

export function presentWind(
  metersPerSecond: number | null,
  temperatureUnit: TemperatureUnit,
) {
  const { unit, factor } = WIND_UNITS[temperatureUnit];
  const speed = metersPerSecond === null ? null : metersPerSecond * factor;
  return { value: formatOptionalNumber(speed), unit };
}

/** "AQI 24 · Good". */
export function formatAir({ aqi, category }: OutdoorAir): string {
  return `AQI ${formatNumber(aqi)} · ${AQI_CATEGORY_LABELS[category]}`;
}

export function isCurrentHour(hour: WeatherHour, now: number): boolean {
  const elapsedMs = now - Date.parse(hour.at);
  return elapsedMs >= 0 && elapsedMs < HOUR_MS;
}

export function formatHourLabel(
  hour: WeatherHour,
  timeZone: string,
  now: number,
): string {
  return isCurrentHour(hour, now) ? 'Now' : formatTime(hour.at, timeZone);
}

/** The spoken form of an hour's values; it omits the missing ones. */
export function describeHour(hour: WeatherHour, unit: TemperatureUnit): string {
  const wind = presentWind(hour.windSpeed, unit);
  return [
    presentCondition(hour).label,
    hour.temperature !== null && formatTemperature(hour.temperature, unit),
    hour.humidity !== null && `humidity ${formatPercent(hour.humidity)}`,
    hour.windSpeed !== null && `wind ${wind.value} ${wind.unit}`,
    hour.air && formatAir(hour.air),
  ]
    .filter(Boolean)
    .join(', ');
}

/** When to open the windows, or null if the forecast does not tell. */
export function describeVentilation(
  { hours, ventilationPeriods }: Weather,
  timeZone: string,
  now: number,
): string | null {
  const hasAirForecast = hours.some(
    hour => hour.air && Date.parse(hour.at) > now,
  );
  if (!hasAirForecast) {
    return null;
  }

  const periods = ventilationPeriods
    .map(({ startsAt, endsAt }) => ({
      start: Date.parse(startsAt),
      end: Date.parse(endsAt),
    }))
    .filter(({ end }) => end > now);
  if (periods.length === 0) {
    return 'No good time to open the windows in this forecast';
  }

  const lastHourStart = Date.parse(hours[hours.length - 1].at);
  if (periods[0].start <= now && periods[0].end > lastHourStart) {
    return 'Any time is a good time to open the windows';
  }

  const periodTexts = periods
    .slice(0, MAX_LISTED_PERIOD_COUNT)
    .map(({ start, end }) => {
      const startText = start <= now ? 'now' : formatTime(start, timeZone);
      return end > lastHourStart
        ? `from ${startText}`
        : `${startText} until ${formatTime(end, timeZone)}`;
    });
  return `Best time to open the windows: ${periodTexts.join(', then ')}`;
}
