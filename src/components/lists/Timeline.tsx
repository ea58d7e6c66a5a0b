import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { useCurrentTime } from '../../hooks/useCurrentTime';
import {
  Notice,
  QueryContent,
  SectionHeading,
  SkeletonList,
  Spinner,
  Stack,
  useRefreshControl,
  useScreenContentStyle,
} from '../common';
import { buildDayRows } from './dayRows';

interface TimelineProps<Item> {
  query: UseInfiniteQueryResult<Item[]>;
  getTime: (item: Item) => string;
  renderItem: (item: Item, now: number) => ReactElement;
  emptyState: ReactElement;
  /** Follows the last page of a list that has items. */
  footer?: ReactElement;
}

/** A paged list under day headings, for a `Screen` that is not `scrollable`. */
export function Timeline<Item extends { id: string }>({
  query,
  getTime,
  renderItem,
  emptyState,
  footer,
}: TimelineProps<Item>) {
  const now = useCurrentTime();
  const contentStyle = useScreenContentStyle();
  const refreshControl = useRefreshControl(query.refetch);
  const rows = buildDayRows(query.data ?? [], getTime, now);
  const loadNextPage = () => query.fetchNextPage({ cancelRefetch: false });

  return (
    <FlatList
      data={rows}
      renderItem={({ item: row }) =>
        'heading' in row ? (
          <SectionHeading title={row.heading} />
        ) : (
          renderItem(row.item, now)
        )
      }
      onEndReached={() => query.hasNextPage && loadNextPage()}
      contentContainerStyle={contentStyle}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      ListEmptyComponent={
        <Stack style={styles.emptyState}>
          <QueryContent
            query={query}
            skeleton={<SkeletonList count={5} height={80} />}
          >
            {() => emptyState}
          </QueryContent>
        </Stack>
      }
      ListFooterComponent={
        rows.length > 0 ? (
          <Stack>
            {query.isFetchingNextPage && <Spinner />}
            {query.isFetchNextPageError && (
              <Notice
                message={query.error.message}
                action={{ label: 'Retry', onPress: loadNextPage }}
              />
            )}
            {!query.hasNextPage && footer}
          </Stack>
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({ emptyState: { flexGrow: 1 } });
