import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { object } from 'yup';

import {
  FormTextField,
  ListRow,
  QueryContent,
  RowGroup,
  Screen,
  showToast,
  Stack,
} from '../../../components/common';
import { FormFooter } from '../../../components/forms/FormFooter';
import { UnsavedChangesGuard } from '../../../components/forms/UnsavedChangesGuard';
import { Avatar } from '../../../components/household/Avatar';
import { useUpdateUser } from '../../../hooks/useAccount';
import { useCloseScreen } from '../../../hooks/useCloseScreen';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useUser } from '../../../hooks/useUser';
import type { MainStackProps } from '../../../routes/types';
import type { User } from '../../../types/api';
import { formatDate } from '../../../utils/dates';
import { createNameSchema } from '../../../utils/validation';

const schema = object({ displayName: createNameSchema() });

function ProfileForm({ user }: { user: User }) {
  const closeScreen = useCloseScreen();
  const updateUser = useUpdateUser();
  const form = useForm({
    resolver: yupResolver(schema),
    defaultValues: { displayName: user.displayName },
  });
  const submit = useFormSubmit(form, async values => {
    await updateUser.mutateAsync(values);
    showToast({ title: 'Profile saved' });
    closeScreen();
  });

  return (
    <Stack gap="lg">
      <Stack align="center">
        <Avatar
          size={96}
          name={form.watch('displayName').trim() || user.displayName}
        />
      </Stack>
      <FormTextField
        control={form.control}
        name="displayName"
        label="Name"
        icon="account-outline"
        hint="People you share a device with see this name."
        autoCapitalize="words"
        autoComplete="name"
        returnKeyType="done"
        onSubmitEditing={submit}
      />
      <RowGroup>
        <ListRow icon="email-outline" title="E-mail" subtitle={user.email} />
        <ListRow
          icon="calendar-outline"
          title="Joined"
          subtitle={formatDate(user.createdAt)}
        />
      </RowGroup>
      <FormFooter control={form.control} onSubmit={submit} />
      <UnsavedChangesGuard control={form.control} />
    </Stack>
  );
}

export function ProfileScreen({ navigation }: MainStackProps<'Profile'>) {
  const userQuery = useUser();
  return (
    <Screen title="Profile" onBack={navigation.goBack}>
      <QueryContent query={userQuery}>
        {user => <ProfileForm user={user} />}
      </QueryContent>
    </Screen>
  );
}
