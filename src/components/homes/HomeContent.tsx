import type { ReactNode } from 'react';

import { useHomes } from '../../hooks/useHomes';
import type { Home } from '../../types/api';
import { EmptyState, QueryContent } from '../common';

interface HomeContentProps {
  homeId: string;
  skeleton?: ReactNode;
  children: (home: Home) => ReactNode;
}

/** Renders one home, or else its loading, error or no-longer-accessible state. */
export function HomeContent({ homeId, skeleton, children }: HomeContentProps) {
  return (
    <QueryContent query={useHomes()} skeleton={skeleton}>
      {homes => {
        const home = homes.find(({ id }) => id === homeId);
        return home ? (
          children(home)
        ) : (
          <EmptyState
            icon="home-off-outline"
            tone="neutral"
            title="This home is gone"
            message="It was deleted, or is no longer shared with you."
          />
        );
      }}
    </QueryContent>
  );
}
