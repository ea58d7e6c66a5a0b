import type { DeviceKind, DeviceMode } from '../types/api';
import type { IconName } from '../types/icons';

interface Presentation {
  label: string;
  icon: IconName;
}

export const DEVICE_KINDS: Record<DeviceKind, Presentation> = {
  purifier: { label: 'Air purifier', icon: 'air-purifier' },
  sensor: { label: 'Air sensor', icon: 'smoke-detector-variant' },
  humidifier: { label: 'Humidifier', icon: 'air-humidifier' },
  protection: { label: 'Protection device', icon: 'face-mask' },
};

export const DEVICE_MODES: Record<DeviceMode, Presentation> = {
  auto: { label: 'Auto', icon: 'auto-fix' },
  sleep: { label: 'Sleep', icon: 'weather-night' },
  manual: { label: 'Manual', icon: 'tune-variant' },
};
