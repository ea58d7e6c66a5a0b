import { FlatList } from 'react-native';

import {
  EmptyState,
  QueryContent,
  SkeletonList,
  useRefreshControl,
  useScreenContentStyle,
} from '../../../components/common';
import { OwnedHomeScreen } from '../../../components/household/OwnedHomeScreen';
import { useDevices } from '../../../hooks/useDevices';
import { useGroups } from '../../../hooks/useGroups';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { MainStackProps } from '../../../routes/types';
import { combineQueries } from '../../../utils/combineQueries';
import { GroupCard } from './GroupCard';

function GroupList({
  homeId,
  openEditor,
}: {
  homeId: string;
  openEditor: (groupId?: string) => void;
}) {
  const isOnline = useIsOnline();
  const query = combineQueries({
    groups: useGroups(homeId),
    devices: useDevices(),
  });
  const { groups = [], devices = [] } = query.data ?? {};

  return (
    <FlatList
      data={groups}
      extraData={devices}
      contentContainerStyle={useScreenContentStyle()}
      refreshControl={useRefreshControl(query.refetch)}
      renderItem={({ item: group }) => (
        <GroupCard
          group={group}
          devices={devices.filter(device => device.groupId === group.id)}
          onEdit={() => openEditor(group.id)}
        />
      )}
      ListEmptyComponent={
        <QueryContent
          query={query}
          skeleton={<SkeletonList count={2} height={220} />}
        >
          {() => (
            <EmptyState
              icon="shape-outline"
              orbitIcons={['air-purifier', 'air-humidifier', 'power']}
              title="No groups yet"
              message="Put devices in a group, such as Upstairs, to control them together."
              action={{
                label: 'Create a group',
                icon: 'plus',
                disabled: !isOnline,
                onPress: () => openEditor(),
              }}
            />
          )}
        </QueryContent>
      }
    />
  );
}

export function GroupsScreen({ navigation }: MainStackProps<'Groups'>) {
  function openEditor(homeId: string, groupId?: string): void {
    navigation.navigate('GroupEditor', { homeId, groupId });
  }

  return (
    <OwnedHomeScreen
      title="Groups"
      addLabel="New group"
      onAdd={home => openEditor(home.id)}
    >
      {home => (
        <GroupList
          homeId={home.id}
          openEditor={groupId => openEditor(home.id, groupId)}
        />
      )}
    </OwnedHomeScreen>
  );
}
