import { Screen } from '../../../components/common';
import { HomeContent } from '../../../components/homes/HomeContent';
import { useHomes } from '../../../hooks/useHomes';
import type { MainStackProps } from '../../../routes/types';
import { LocationForm, TITLE } from './LocationForm';

export function HomeLocationScreen({
  navigation,
  route,
}: MainStackProps<'HomeLocation'>) {
  const { homeId } = route.params;
  const home = useHomes().data?.find(({ id }) => id === homeId);

  if (home) {
    return <LocationForm home={home} />;
  }
  return (
    <Screen title={TITLE} onBack={navigation.goBack}>
      <HomeContent homeId={homeId}>{() => null}</HomeContent>
    </Screen>
  );
}
