import type { Activity, DeviceMode } from '../../../types/api';
import type { IconName } from '../../../types/icons';
import { DEVICE_MODES } from '../../../utils/deviceKinds';

export function describeCommand({ command, value }: Activity): {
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
      return {
        icon: 'fan',
        title: value === '0' ? 'Turn the fan off' : `Set fan to ${value}`,
      };
  }
}

/** Who or what sent a command. The server withholds names from some members. */
export function describeSender({
  source,
  sourceName,
  sentByCaller,
}: Activity): string {
  if (source === 'scenario' || source === 'group') {
    return sourceName ? `By the ${source} “${sourceName}”` : `By a ${source}`;
  }
  return `By ${sentByCaller ? 'you' : (sourceName ?? 'someone else')}`;
}
