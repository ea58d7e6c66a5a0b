import { useInfiniteQuery } from '@tanstack/react-query';

import { fetchActivityPage } from '../networking/commands';
import { PAGING_OPTIONS } from './paging';

/** The commands that a device was sent, newest first. */
export function useActivity(deviceId: string) {
  return useInfiniteQuery({
    ...PAGING_OPTIONS,
    queryKey: ['activity', deviceId],
    queryFn: ({ pageParam }) =>
      fetchActivityPage(deviceId, pageParam ?? undefined),
    select: ({ pages }) => pages.flatMap(page => page.items),
  });
}
