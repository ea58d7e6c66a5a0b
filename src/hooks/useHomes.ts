import { useQuery } from '@tanstack/react-query';

import { fetchHomes } from '../networking/homes';
import { updateSettings, useSettingsStore } from '../store/settingsStore';
import type { Home } from '../types/api';

export function useHomes() {
  return useQuery({ queryKey: ['homes'], queryFn: fetchHomes });
}

export function selectHome(homeId: string): void {
  updateSettings({ selectedHomeId: homeId });
}

/** Undefined until the homes have loaded, and for an account without a home. */
export function useSelectedHome(): Home | undefined {
  const homeId = useSettingsStore(settings => settings.selectedHomeId);
  const { data: homes } = useHomes();
  return homes?.find(home => home.id === homeId) ?? homes?.[0];
}
