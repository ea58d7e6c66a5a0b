import { useState } from 'react';

import {
  Badge,
  Card,
  CircleButton,
  EmptyState,
  Icon,
  IconTile,
  QueryContent,
  Row,
  Screen,
  SectionHeading,
  SkeletonList,
  Stack,
  Typography,
} from '../../../components/common';
import { HomeNameSheet } from '../../../components/household/HomeNameSheet';
import { useHomes, useSelectedHome } from '../../../hooks/useHomes';
import { useCreateHome } from '../../../hooks/useHomeSettings';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { MainStackProps } from '../../../routes/types';
import type { Home } from '../../../types/api';
import { joinDetails } from '../../../utils/formatText';
import { describeHome } from './describeHome';

function HomeCard({ home, onPress }: { home: Home; onPress: () => void }) {
  const isSelected = useSelectedHome()?.id === home.id;
  const isOwned = home.role === 'owner';
  const details = describeHome(home);

  return (
    <Card
      label={joinDetails(home.name, details, isSelected && 'Current home')}
      onPress={onPress}
    >
      <Row>
        <IconTile
          icon={isOwned ? 'home-variant-outline' : 'home-account'}
          tone={isOwned ? 'good' : 'info'}
        />
        <Stack grow gap="none">
          <Row wrap gap="sm">
            <Typography variant="strong">{home.name}</Typography>
            {isSelected && <Badge label="Current" tone="good" />}
          </Row>
          <Typography variant="caption" color="secondary">
            {details}
          </Typography>
        </Stack>
        <Icon name="chevron-right" color="secondary" />
      </Row>
    </Card>
  );
}

export function HomesScreen({ navigation }: MainStackProps<'Homes'>) {
  const isOnline = useIsOnline();
  const homesQuery = useHomes();
  const createHome = useCreateHome();
  const [isAdding, setIsAdding] = useState(false);
  const addAction = {
    label: 'Add home',
    icon: 'plus',
    disabled: !isOnline,
    onPress: () => setIsAdding(true),
  } as const;

  function openSettings({ id }: Home): void {
    navigation.navigate('HomeSettings', { homeId: id });
  }

  function renderSection(title: string, homes: Home[]) {
    return (
      homes.length > 0 && (
        <>
          <SectionHeading title={title} />
          {homes.map(home => (
            <HomeCard
              key={home.id}
              home={home}
              onPress={() => openSettings(home)}
            />
          ))}
        </>
      )
    );
  }

  return (
    <Screen
      title="Homes"
      onBack={navigation.goBack}
      onRefresh={homesQuery.refetch}
      action={<CircleButton {...addAction} />}
    >
      <QueryContent query={homesQuery} skeleton={<SkeletonList height={74} />}>
        {homes =>
          homes.length === 0 ? (
            <EmptyState
              icon="home-variant-outline"
              title="No homes yet"
              message="A home keeps the devices of one place together."
              action={{ ...addAction, label: 'Create a home' }}
            />
          ) : (
            <>
              {renderSection(
                'Your homes',
                homes.filter(({ role }) => role === 'owner'),
              )}
              {renderSection(
                'Shared with you',
                homes.filter(({ role }) => role !== 'owner'),
              )}
            </>
          )
        }
      </QueryContent>
      {isAdding && (
        <HomeNameSheet
          title="New home"
          confirmLabel="Create home"
          onSave={name => createHome.mutateAsync(name).then(openSettings)}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Screen>
  );
}
