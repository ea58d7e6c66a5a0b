import type { Tone } from '../../../theme';
import type { Home } from '../../../types/api';
import type { IconName } from '../../../types/icons';
import type { Outdoor } from '../../../types/weather';

interface StatusPresentation {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
}

/** Explains why `home` has no weather to show. */
export function presentMissingWeather(
  status: Outdoor['status'],
  home: Home,
): StatusPresentation {
  switch (status) {
    case 'noLocation':
      return {
        icon: 'map-marker-outline',
        tone: 'info',
        ...(home.role === 'owner'
          ? {
              title: 'Set home location',
              message: 'See the weather and the air outside',
            }
          : {
              title: 'No home location',
              message: `Ask ${home.ownerName} to set it to see the weather`,
            }),
      };
    case 'notConfigured':
      return {
        icon: 'weather-cloudy-alert',
        tone: 'neutral',
        title: 'Weather is not set up',
        message: 'Whoever runs your Airnook server can add a weather source',
      };
    case 'pending':
      return {
        icon: 'weather-cloudy-clock',
        tone: 'info',
        title: 'Getting the weather',
        message: 'The first forecast takes a few seconds',
      };
    default:
      return {
        icon: 'weather-cloudy-alert',
        tone: 'moderate',
        title: 'Weather is unavailable',
        message: 'The weather source isn’t answering right now',
      };
  }
}
