import type { components } from '../networking/generated/api';

export type Schemas = components['schemas'];

export type ServerInfo = Schemas['ServerOut'];
export type User = Schemas['UserOut'];
export type TemperatureUnit = User['temperatureUnit'];
export type Home = Schemas['HomeOut'];
export type Group = Schemas['GroupOut'];
export type Scenario = Schemas['ScenarioOut'];
export type ScenarioAction = Scenario['actions'][number];
export type Run = Schemas['RunOut'];
export type Share = Schemas['ShareOut'];

export type Overview = Schemas['OverviewOut'];
export type Summary = Overview['summary'];
export type Advice = NonNullable<Summary['advice']>;

export type Device = Schemas['DeviceOut'];
export type DeviceStatus = Schemas['DeviceStatusOut'];
export type DeviceKind = Device['kind'];
export type DeviceMode = NonNullable<Device['mode']>;
export type Consumable = Schemas['ConsumableOut'];
export type Command = Schemas['CommandOut'];
export type CommandName = Command['command'];
export type Activity = Schemas['ActivityOut'];

export type LatestReading = Schemas['LatestReadingOut'];
export type Metric = LatestReading['metric'];
export type Level = NonNullable<LatestReading['level']>;
export type MetricDefinition = Schemas['MetricOut'];

export type AlarmRule = Schemas['AlarmRuleOut'];
export type Direction = AlarmRule['direction'];
export type Alert = Schemas['AlertOut'];
export type AlertType = Alert['type'];

export type SocketEvents = Schemas['SocketEvents'];
export type Resource = SocketEvents['resourcesChanged']['resources'][number];
