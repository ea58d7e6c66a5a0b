import { useState } from 'react';

import { CircleButton, QueryContent, Screen } from '../../../components/common';
import { useHomes, useSelectedHome } from '../../../hooks/useHomes';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { TabProps } from '../../../routes/types';
import { HomeOverview } from './HomeOverview';
import { HomeSkeleton } from './HomeSkeleton';
import { HomeSwitcher } from './HomeSwitcher';
import { NoHomeState } from './NoHomeState';

export function HomeScreen({ navigation }: TabProps<'Home'>) {
  const isOnline = useIsOnline();
  const homesQuery = useHomes();
  const home = useSelectedHome();
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);

  if (!home) {
    return (
      <Screen title="Home" onRefresh={homesQuery.refetch}>
        <QueryContent query={homesQuery} skeleton={<HomeSkeleton />}>
          {() => (
            <NoHomeState
              title="No home yet"
              message="Create a home for your devices, or accept an invitation in Alerts."
            />
          )}
        </QueryContent>
      </Screen>
    );
  }

  return (
    <Screen
      testID="home-screen"
      scrollable={false}
      title={home.name}
      subtitle={
        home.role === 'owner' ? undefined : `Shared by ${home.ownerName}`
      }
      titleLabel={`${home.name}, switch home`}
      onTitlePress={() => setIsSwitcherOpen(true)}
      action={
        <CircleButton
          icon="plus"
          label="Add a device"
          disabled={!isOnline}
          onPress={() => navigation.navigate('AddDevice')}
        />
      }
    >
      <HomeOverview key={home.id} home={home} />
      <HomeSwitcher
        visible={isSwitcherOpen}
        homes={homesQuery.data ?? []}
        selectedHomeId={home.id}
        onClose={() => setIsSwitcherOpen(false)}
      />
    </Screen>
  );
}
