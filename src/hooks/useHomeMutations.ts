import { useMutation } from '@tanstack/react-query';

import { updateHome } from '../networking/homes';
import { invalidateResources } from '../store/queryClient';
import type { Schemas } from '../types/api';

export function useUpdateHome() {
  return useMutation({
    mutationFn: (update: { homeId: string; changes: Schemas['HomePatch'] }) =>
      updateHome(update.homeId, update.changes),
    onSuccess: () => invalidateResources('homes', 'devices'),
  });
}
