import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { useHomes } from '../../hooks/useHomes';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useOwnedHome } from '../../hooks/useOwnedHome';
import type { Home } from '../../types/api';
import {
  CircleButton,
  EmptyState,
  PillSelector,
  QueryContent,
  Screen,
} from '../common';

interface OwnedHomeScreenProps {
  title: string;
  /** Spoken text of the header's plus button. */
  addLabel: string;
  onAdd: (home: Home) => void;
  /** Renders a list that scrolls by itself. */
  children: (home: Home) => ReactNode;
}

/** A list screen for one of the user's own homes, with a pill for each of them. */
export function OwnedHomeScreen({
  title,
  addLabel,
  onAdd,
  children,
}: OwnedHomeScreenProps) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const homesQuery = useHomes();
  const [preferredHomeId, setPreferredHomeId] = useState<string>();
  const { home, ownedHomes } = useOwnedHome(preferredHomeId);

  if (!home) {
    return (
      <Screen title={title} onBack={navigation.goBack}>
        <QueryContent query={homesQuery}>
          {() => (
            <EmptyState
              icon="home-plus-outline"
              title="No home of your own yet"
              message={`${title} belong to a home that you own.`}
              action={{
                label: 'Go to Homes',
                onPress: () => navigation.navigate('Homes'),
              }}
            />
          )}
        </QueryContent>
      </Screen>
    );
  }

  const hasHomeChoice = ownedHomes.length > 1;
  return (
    <Screen
      scrollable={false}
      title={title}
      subtitle={hasHomeChoice ? undefined : home.name}
      onBack={navigation.goBack}
      action={
        <CircleButton
          icon="plus"
          label={addLabel}
          disabled={!isOnline}
          onPress={() => onAdd(home)}
        />
      }
      header={
        hasHomeChoice && (
          <PillSelector
            label="Home"
            options={ownedHomes.map(({ id, name }) => ({
              value: id,
              label: name,
            }))}
            value={home.id}
            onChange={setPreferredHomeId}
          />
        )
      }
    >
      {children(home)}
    </Screen>
  );
}
