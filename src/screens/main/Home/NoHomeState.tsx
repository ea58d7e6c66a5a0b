import { useNavigation } from '@react-navigation/native';

import { EmptyState } from '../../../components/common';

export function NoHomeState(text: { title: string; message: string }) {
  const navigation = useNavigation();
  return (
    <EmptyState
      {...text}
      icon="home-plus-outline"
      action={{
        label: 'Create a home',
        icon: 'plus',
        onPress: () => navigation.navigate('Homes'),
      }}
    />
  );
}
