import type { Home } from '../types/api';
import { useHomes, useSelectedHome } from './useHomes';

/**
 * The home whose groups and scenarios the user manages: `preferredHomeId`, else
 * the selected home, else the first one, among the homes that the user owns.
 */
export function useOwnedHome(preferredHomeId?: string): {
  home: Home | undefined;
  ownedHomes: Home[];
} {
  const { data: homes = [] } = useHomes();
  const selectedHome = useSelectedHome();
  const ownedHomes = homes.filter(({ role }) => role === 'owner');
  const findHome = (homeId: string | undefined) =>
    ownedHomes.find(({ id }) => id === homeId);
  const home =
    findHome(preferredHomeId) ?? findHome(selectedHome?.id) ?? ownedHomes[0];
  return { home, ownedHomes };
}
