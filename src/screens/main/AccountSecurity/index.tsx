import { useState } from 'react';

import {
  ListRow,
  RowGroup,
  Screen,
  SectionHeading,
} from '../../../components/common';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useUser } from '../../../hooks/useUser';
import type { MainStackProps } from '../../../routes/types';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { PasswordForm } from './PasswordForm';

export function AccountSecurityScreen({
  navigation,
}: MainStackProps<'AccountSecurity'>) {
  const isOnline = useIsOnline();
  const { data: user } = useUser();
  const [isDeleting, setIsDeleting] = useState(false);

  return (
    <Screen
      title="Account and security"
      subtitle={user?.email}
      onBack={navigation.goBack}
    >
      <SectionHeading title="Password" />
      <PasswordForm />
      <SectionHeading title="Leave Airnook" />
      <RowGroup>
        <ListRow
          danger
          icon="account-remove-outline"
          title="Delete account"
          subtitle="Removes your homes, devices and all their data."
          disabled={!isOnline}
          onPress={() => setIsDeleting(true)}
        />
      </RowGroup>
      {isDeleting && (
        <DeleteAccountSheet onClose={() => setIsDeleting(false)} />
      )}
    </Screen>
  );
}
