import type { Scenario } from '../../../types/api';
import type { IconName } from '../../../types/icons';

export const SCENARIO_ICONS: Record<
  Scenario['icon'],
  { label: string; icon: IconName }
> = {
  magic: { label: 'Wand', icon: 'auto-fix' },
  sleep: { label: 'Night', icon: 'weather-night' },
  morning: { label: 'Dawn', icon: 'weather-sunset-up' },
  away: { label: 'Away', icon: 'run' },
  home: { label: 'Home', icon: 'home-variant-outline' },
  cooking: { label: 'Stove', icon: 'stove' },
  clean: { label: 'Fan', icon: 'fan' },
  work: { label: 'Work', icon: 'laptop' },
  pets: { label: 'Pets', icon: 'paw' },
  baby: { label: 'Baby', icon: 'baby-face-outline' },
};
