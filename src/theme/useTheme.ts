import { createContext, useContext } from 'react';

import { useSettingsStore } from '../store/settingsStore';
import { useSystemSchemeStore } from '../store/systemSchemeStore';
import {
  darkHeroTheme,
  darkTheme,
  lightHeroTheme,
  lightTheme,
  type Theme,
} from './themes';

/** True for descendants of a hero card, which get the on-gradient theme. */
export const IsOnHeroContext = createContext(false);

export function useTheme(): Theme {
  const systemScheme = useSystemSchemeStore(system => system.colorScheme);
  const appearance = useSettingsStore(settings => settings.appearance);
  const isOnHero = useContext(IsOnHeroContext);

  const scheme = appearance === 'system' ? systemScheme : appearance;
  if (scheme === 'dark') {
    return isOnHero ? darkHeroTheme : darkTheme;
  }
  return isOnHero ? lightHeroTheme : lightTheme;
}
