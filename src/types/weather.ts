import type { Schemas } from './api';

export type Weather = Schemas['WeatherOut'];
export type Outdoor = Schemas['OutdoorOut'];
export type WeatherHour = Schemas['WeatherHourOut'];
export type OutdoorAir = Schemas['OutdoorAirOut'];
