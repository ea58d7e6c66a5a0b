import { Screen } from '../../../components/common';
import { HomeContent } from '../../../components/homes/HomeContent';
import { useHomes } from '../../../hooks/useHomes';
import type { MainStackProps } from '../../../routes/types';
import { LocationForm } from './LocationForm';

export function HomeLocationScreen({
  navigation,
  route,
}: MainStackProps<'HomeLocation'>) {
  const { homeId } = route.params;
  const homeName = useHomes().data?.find(({ id }) => id === homeId)?.name;

  return (
    <Screen
      testID="home-location-screen"
      title="Home location"
      subtitle={homeName}
      onBack={navigation.goBack}
    >
      <HomeContent homeId={homeId}>
        {home => <LocationForm home={home} />}
      </HomeContent>
    </Screen>
  );
}
