import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import {
  ConfirmSheet,
  ListRow,
  RowGroup,
  SectionHeading,
} from '../../../components/common';
import { useServerUrl } from '../../../hooks/useServerInfo';
import { signOut } from '../../../hooks/useSession';

export function AccountSection() {
  const navigation = useNavigation();
  const serverUrl = useServerUrl();
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);

  return (
    <>
      <SectionHeading title="Account" />
      <RowGroup>
        <ListRow
          icon="shield-lock-outline"
          title="Account and security"
          onPress={() => navigation.navigate('AccountSecurity')}
        />
        {serverUrl && (
          <ListRow icon="server-outline" title="Server" subtitle={serverUrl} />
        )}
        <ListRow
          danger
          icon="logout"
          title="Sign out"
          onPress={() => setIsConfirmingSignOut(true)}
        />
      </RowGroup>
      <ConfirmSheet
        danger
        visible={isConfirmingSignOut}
        title="Sign out?"
        message="This phone will stop getting notifications. Your devices and scenarios keep running."
        confirmLabel="Sign out"
        onConfirm={signOut}
        onClose={() => setIsConfirmingSignOut(false)}
      />
    </>
  );
}
