import type { DeviceMode, ScenarioAction } from '../types/api';
import type { IconName } from '../types/icons';
import { DEVICE_MODES } from './deviceKinds';

export function describeCommand({
  command,
  value,
}: Pick<ScenarioAction, 'command' | 'value'>): {
  icon: IconName;
  title: string;
} {
  switch (command) {
    case 'power':
      return {
        icon: 'power',
        title: value === 'true' ? 'Turn on' : 'Turn off',
      };
    case 'mode': {
      const { icon, label } = DEVICE_MODES[value as DeviceMode];
      return { icon, title: `Set mode to ${label}` };
    }
    case 'fanSpeed':
      return value === '0'
        ? { icon: 'fan-off', title: 'Turn the fan off' }
        : { icon: 'fan', title: `Set fan to ${value}` };
  }
}
