import type { Weather } from '../types/weather';
import { callApi } from './client';

export function fetchWeather(lat: number, lon: number): Promise<Weather> {
  return callApi(api =>
    api.GET('/weather', { params: { query: { lat, lon } } }),
  );
}
