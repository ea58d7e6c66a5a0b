import type { Device, DeviceMode } from '../../../types/api';
import { DEVICE_MODES } from '../../../utils/deviceKinds';
import { formatCount, joinDetails } from '../../../utils/formatText';

interface GroupState {
  /** "3 devices · 1 on · 1 offline". */
  summary: string;
  supportsPower: boolean;
  /** The modes that at least one device has. */
  supportedModes: DeviceMode[];
  /** The mode that all online devices with modes are in, if there is one. */
  commonMode: DeviceMode | null;
}

export function getGroupState(devices: Device[]): GroupState {
  const onlineDevices = devices.filter(device => device.online);
  const poweredCount = onlineDevices.filter(device => device.power).length;
  const offlineCount = devices.length - onlineDevices.length;
  const [firstMode = null, ...otherModes] = new Set(
    onlineDevices.flatMap(device => device.mode ?? []),
  );

  return {
    summary: joinDetails(
      devices.length > 0 ? formatCount(devices.length, 'device') : 'No devices',
      poweredCount > 0 && `${poweredCount} on`,
      offlineCount > 0 && `${offlineCount} offline`,
    ),
    supportsPower: devices.some(device =>
      device.supportedCommands.includes('power'),
    ),
    supportedModes: (Object.keys(DEVICE_MODES) as DeviceMode[]).filter(mode =>
      devices.some(device => device.supportedModes.includes(mode)),
    ),
    commonMode: otherModes.length === 0 ? firstMode : null,
  };
}
