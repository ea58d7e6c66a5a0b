import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Divider, ListRow, OptionSheet } from '../../../components/common';
import { selectHome } from '../../../hooks/useHomes';
import type { Home } from '../../../types/api';
import { formatCount, joinDetails } from '../../../utils/formatText';

interface HomeSwitcherProps {
  visible: boolean;
  homes: Home[];
  selectedHomeId: string;
  onClose: () => void;
}

export function HomeSwitcher({
  homes,
  selectedHomeId,
  ...sheetProps
}: HomeSwitcherProps) {
  const navigation = useNavigation();
  return (
    <OptionSheet
      {...sheetProps}
      title="Switch home"
      value={selectedHomeId}
      onSelect={selectHome}
      options={homes.map(home => ({
        value: home.id,
        label: home.name,
        icon: home.role === 'owner' ? 'home-outline' : 'home-account',
        description: joinDetails(
          formatCount(home.deviceCount, 'device'),
          home.role !== 'owner' && `Shared by ${home.ownerName}`,
        ),
      }))}
      footer={
        <View>
          <Divider />
          <ListRow
            icon="cog-outline"
            title="Manage homes"
            onPress={() => {
              sheetProps.onClose();
              navigation.navigate('Homes');
            }}
          />
        </View>
      }
    />
  );
}
