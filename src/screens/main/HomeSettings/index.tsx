import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import {
  Badge,
  Button,
  HeroCard,
  IconTile,
  ListRow,
  Notice,
  Row,
  RowGroup,
  Screen,
  Stack,
  Typography,
} from '../../../components/common';
import { HomeContent } from '../../../components/homes/HomeContent';
import { DeleteButton } from '../../../components/household/DeleteButton';
import { HomeNameSheet } from '../../../components/household/HomeNameSheet';
import { selectHome, useHomes, useSelectedHome } from '../../../hooks/useHomes';
import { useDeleteHome, useUpdateHome } from '../../../hooks/useHomeSettings';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { MainStackProps } from '../../../routes/types';
import type { Home } from '../../../types/api';
import { describeHome, formatHomeLocation } from '../Homes/describeHome';
import { SensitiveSection } from './SensitiveSection';
import { formatTimeZone } from './timeZoneNames';
import { TimeZoneSheet } from './TimeZoneSheet';

function HomeHero({ home }: { home: Home }) {
  const navigation = useNavigation();
  const isSelected = useSelectedHome()?.id === home.id;

  function switchHome(): void {
    selectHome(home.id);
    navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
  }

  return (
    <HeroCard variant={isSelected ? 'good' : 'neutral'}>
      <Row justify="space-between" align="flex-start">
        <IconTile icon="home-variant-outline" size={48} />
        {isSelected && <Badge label="Current home" tone="good" />}
      </Row>
      <Stack gap="none">
        <Typography variant="title">{home.name}</Typography>
        <Typography color="secondary">{describeHome(home)}</Typography>
      </Stack>
      {!isSelected && (
        <Button compact label="Switch to this home" onPress={switchHome} />
      )}
    </HeroCard>
  );
}

function HomeSettings({ home }: { home: Home }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const updateHome = useUpdateHome(home.id);
  const deleteHome = useDeleteHome();
  const [openSheet, setOpenSheet] = useState<'name' | 'timeZone'>();
  const closeSheet = () => setOpenSheet(undefined);
  const isOwner = home.role === 'owner';

  function getEditProps(onPress: () => void) {
    return isOwner ? { onPress, disabled: !isOnline } : {};
  }

  return (
    <>
      <HomeHero home={home} />
      {!isOwner && (
        <Notice
          tone="info"
          message={`Only ${home.ownerName} can change this home.`}
        />
      )}
      <RowGroup>
        <ListRow
          icon="rename-outline"
          title="Name"
          subtitle={home.name}
          {...getEditProps(() => setOpenSheet('name'))}
        />
        <ListRow
          icon="map-marker-outline"
          title="Location"
          subtitle={formatHomeLocation(home)}
          {...getEditProps(() =>
            navigation.navigate('HomeLocation', { homeId: home.id }),
          )}
        />
        <ListRow
          icon="clock-outline"
          title="Time zone"
          subtitle={formatTimeZone(home.timeZone)}
          {...getEditProps(() => setOpenSheet('timeZone'))}
        />
      </RowGroup>
      <SensitiveSection home={home} />
      {isOwner && (
        <DeleteButton
          label="Delete home"
          target={home}
          message="Its groups and scenarios are deleted with it. This can’t be undone."
          blockedReason={
            home.deviceCount > 0
              ? 'Move or delete this home’s devices first.'
              : undefined
          }
          mutation={deleteHome}
        />
      )}
      {openSheet === 'name' && (
        <HomeNameSheet
          title="Rename home"
          confirmLabel="Save"
          initialName={home.name}
          onSave={name => updateHome.mutateAsync({ name })}
          onClose={closeSheet}
        />
      )}
      <TimeZoneSheet
        visible={openSheet === 'timeZone'}
        home={home}
        onClose={closeSheet}
      />
    </>
  );
}

export function HomeSettingsScreen({
  navigation,
  route,
}: MainStackProps<'HomeSettings'>) {
  const homesQuery = useHomes();
  return (
    <Screen
      title="Home settings"
      onBack={navigation.goBack}
      onRefresh={homesQuery.refetch}
    >
      <HomeContent homeId={route.params.homeId}>
        {home => <HomeSettings home={home} />}
      </HomeContent>
    </Screen>
  );
}
