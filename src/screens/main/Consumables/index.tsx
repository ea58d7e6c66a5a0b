import {
  EmptyState,
  QueryContent,
  Screen,
  SkeletonList,
} from '../../../components/common';
import { useDevice } from '../../../hooks/useDevices';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { MainStackProps } from '../../../routes/types';
import { sortByRemainingLife } from '../../../utils/consumables';
import { formatTimestamp } from '../../../utils/dates';
import { joinDetails } from '../../../utils/formatText';
import { ConsumableCard } from './ConsumableCard';

export function ConsumablesScreen({
  navigation,
  route,
}: MainStackProps<'Consumables'>) {
  const deviceQuery = useDevice(route.params.deviceId);
  const isOnline = useIsOnline();
  const lastSeenAt = deviceQuery.data?.lastSeenAt;

  return (
    <Screen
      testID="consumables-screen"
      title="Consumables"
      subtitle={joinDetails(
        deviceQuery.data?.name,
        !isOnline && lastSeenAt && `as of ${formatTimestamp(lastSeenAt)}`,
      )}
      onBack={navigation.goBack}
      onRefresh={deviceQuery.refetch}
    >
      <QueryContent
        query={deviceQuery}
        skeleton={<SkeletonList count={2} height={164} />}
      >
        {({ consumables, role }) =>
          consumables.length === 0 ? (
            <EmptyState
              icon="air-filter"
              title="Nothing to replace"
              message="This device has no filters or other parts that wear out."
            />
          ) : (
            sortByRemainingLife(consumables).map(consumable => (
              <ConsumableCard
                key={consumable.id}
                consumable={consumable}
                isOwner={role === 'owner'}
              />
            ))
          )
        }
      </QueryContent>
    </Screen>
  );
}
