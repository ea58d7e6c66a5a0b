import { queryOptions, useQuery } from '@tanstack/react-query';

import { fetchUser } from '../networking/user';
import type { TemperatureUnit, User } from '../types/api';

export const userQuery = queryOptions({
  queryKey: ['user'],
  queryFn: fetchUser,
  // Socket events invalidate it.
  staleTime: Infinity,
});

export function useUser() {
  return useQuery(userQuery);
}

const selectTemperatureUnit = (user: User) => user.temperatureUnit;

export function useTemperatureUnit(): TemperatureUnit {
  const { data } = useQuery({ ...userQuery, select: selectTemperatureUnit });
  return data ?? 'celsius';
}
