import type { ReactNode } from 'react';

import { useIsOnline } from '../../hooks/useIsOnline';
import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { SkeletonList } from './SkeletonBlock';
import { Stack } from './Stack';

interface QueryContentProps<Data> {
  query: {
    data: Data | undefined;
    error: Error | null;
    refetch: () => unknown;
  };
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, cached data included, or else the reason it has none. */
export function QueryContent<Data>({
  query,
  skeleton = <SkeletonList />,
  children,
}: QueryContentProps<Data>) {
  const isOnline = useIsOnline();

  if (query.data !== undefined) {
    return children(query.data);
  }
  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        tone="neutral"
        title="Not saved on this phone yet"
        message="This will load as soon as you are back online."
      />
    );
  }
  if (query.error) {
    return (
      <ErrorState
        message={query.error.message}
        onRetry={() => query.refetch()}
      />
    );
  }
  return (
    <Stack accessible role="progressbar" aria-label="Loading">
      {skeleton}
    </Stack>
  );
}
