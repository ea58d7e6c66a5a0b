import type { Option } from '../../../components/common';
import type { Device } from '../../../types/api';
import { DEVICE_KINDS } from '../../../utils/deviceKinds';
import { joinDetails } from '../../../utils/formatText';

export function createDeviceOption(device: Device): Option<string> {
  const { icon, label } = DEVICE_KINDS[device.kind];
  return {
    value: device.id,
    label: device.name,
    description: joinDetails(label, device.room, !device.online && 'Offline'),
    icon,
  };
}
