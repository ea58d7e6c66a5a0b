import type { Schemas } from './api';

export type Statistics = Schemas['StatisticsOut'];
export type StatisticsRange = Schemas['StatisticsRange'];
export type ChartPoint = Schemas['ChartPointOut'];
export type Bands = Schemas['BandsOut'];
