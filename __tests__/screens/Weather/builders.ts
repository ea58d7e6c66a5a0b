import type { Weather, WeatherHour } from '../../../src/types/weather';

export const START_TIME = Date.parse('2027-01-10T09:00:00Z');

export const getHourTime = (index: number) =>
  new Date(START_TIME + index * 3_600_000).toISOString();

export function buildHour(fields: Partial<WeatherHour> = {}): WeatherHour {
  return {
    at: getHourTime(0),
    condition: 'partlyCloudy',
    isDay: true,
    temperature: 18,
    humidity: 54,
    windSpeed: 3,
    precipitationProbability: 0,
    pm25: 4,
    air: { aqi: 24, category: 'good', level: 'good' },
    ...fields,
  };
}

export function buildWeather(fields: Partial<Weather> = {}): Weather {
  const hours = Array.from({ length: 24 }, (_, index) =>
    buildHour({ at: getHourTime(index) }),
  );
  return {
    status: 'ready',
    updatedAt: getHourTime(0),
    stale: false,
    current: hours[0],
    hours,
    ventilationPeriods: [],
    upcomingAqiPeak: null,
    ...fields,
  };
}
