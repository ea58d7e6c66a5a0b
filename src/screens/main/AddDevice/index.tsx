import { QueryContent, Screen } from '../../../components/common';
import { useHomes, useSelectedHome } from '../../../hooks/useHomes';
import type { MainStackProps } from '../../../routes/types';
import { NoHomeState } from '../Home/NoHomeState';
import { ClaimForm } from './ClaimForm';

export function AddDeviceScreen({
  navigation,
  route,
}: MainStackProps<'AddDevice'>) {
  const homesQuery = useHomes();
  const selectedHome = useSelectedHome();
  const preferredHomeId = route.params?.homeId ?? selectedHome?.id;
  const ownedHomes =
    homesQuery.data?.filter(({ role }) => role === 'owner') ?? [];
  const home =
    ownedHomes.find(({ id }) => id === preferredHomeId) ?? ownedHomes[0];

  if (home) {
    return <ClaimForm home={home} />;
  }
  return (
    <Screen title="Add device" onBack={navigation.goBack}>
      <QueryContent query={homesQuery}>
        {() => (
          <NoHomeState
            title="Create a home first"
            message="A device belongs to a home of your own."
          />
        )}
      </QueryContent>
    </Screen>
  );
}
