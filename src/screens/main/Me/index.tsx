import {
  CircleButton,
  ListRow,
  QueryContent,
  Row,
  RowGroup,
  Screen,
  SkeletonBlock,
  Stack,
  Typography,
} from '../../../components/common';
import { Avatar } from '../../../components/household/Avatar';
import { useGroups } from '../../../hooks/useGroups';
import { useHomes } from '../../../hooks/useHomes';
import { useOwnedHome } from '../../../hooks/useOwnedHome';
import { useScenarios } from '../../../hooks/useScenarios';
import { useUser } from '../../../hooks/useUser';
import type { TabProps } from '../../../routes/types';
import { combineQueries } from '../../../utils/combineQueries';
import { formatNumber } from '../../../utils/numbers';
import { AccountSection } from './AccountSection';
import { DeliverySection } from './DeliverySection';
import { DisplaySection } from './DisplaySection';
import { NotificationSection } from './NotificationSection';

function formatItemCount(items: unknown[] | undefined): string | undefined {
  return items && formatNumber(items.length);
}

export function MeScreen({ navigation }: TabProps<'Me'>) {
  const { home } = useOwnedHome();
  const queries = {
    user: useUser(),
    homes: useHomes(),
    groups: useGroups(home?.id),
    scenarios: useScenarios(home?.id),
  };
  const user = queries.user.data;

  return (
    <Screen
      testID="me-screen"
      title={user ? undefined : 'Me'}
      onRefresh={combineQueries(queries).refetch}
      header={
        user && (
          <Row>
            <Avatar name={user.displayName} size={56} />
            <Stack grow gap="none">
              <Typography role="heading" variant="reading" numberOfLines={1}>
                {user.displayName}
              </Typography>
              <Typography variant="caption" color="secondary" numberOfLines={1}>
                {user.email}
              </Typography>
            </Stack>
            <CircleButton
              icon="pencil-outline"
              label="Edit profile"
              onPress={() => navigation.navigate('Profile')}
            />
          </Row>
        )
      }
    >
      <RowGroup>
        <ListRow
          icon="home-variant-outline"
          title="Homes"
          value={formatItemCount(queries.homes.data)}
          onPress={() => navigation.navigate('Homes')}
        />
        <ListRow
          icon="shape-outline"
          title="Groups"
          value={formatItemCount(queries.groups.data)}
          onPress={() => navigation.navigate('Groups')}
        />
        <ListRow
          icon="auto-fix"
          title="Scenarios"
          value={formatItemCount(queries.scenarios.data)}
          onPress={() => navigation.navigate('Scenarios')}
        />
      </RowGroup>
      <QueryContent
        query={queries.user}
        skeleton={
          <>
            <SkeletonBlock height={270} />
            <SkeletonBlock height={110} />
          </>
        }
      >
        {loadedUser => (
          <>
            <NotificationSection user={loadedUser} />
            <DisplaySection user={loadedUser} />
            <DeliverySection />
          </>
        )}
      </QueryContent>
      <AccountSection />
    </Screen>
  );
}
