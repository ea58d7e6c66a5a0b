import { Appearance } from 'react-native';
import { create } from 'zustand';

import type { Unsubscribe } from '../services';

/** One copy of the phone's colour scheme, so that all components switch together. */
export const useSystemSchemeStore = create(() => ({
  colorScheme: Appearance.getColorScheme(),
}));

export function followSystemScheme(): Unsubscribe {
  useSystemSchemeStore.setState({ colorScheme: Appearance.getColorScheme() });
  const subscription = Appearance.addChangeListener(({ colorScheme }) =>
    useSystemSchemeStore.setState({ colorScheme }),
  );
  return () => subscription.remove();
}
