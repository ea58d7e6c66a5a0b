import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { object } from 'yup';

import { Card, FormTextField, showToast } from '../../../components/common';
import { FormFooter } from '../../../components/forms/FormFooter';
import { UnsavedChangesGuard } from '../../../components/forms/UnsavedChangesGuard';
import { useChangePassword } from '../../../hooks/useAccount';
import { useCloseScreen } from '../../../hooks/useCloseScreen';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import {
  currentPasswordSchema,
  MIN_PASSWORD_LENGTH,
  newPasswordSchema,
} from '../../../utils/validation';
import { NEXT_FIELD_PROPS } from '../../auth/fields';

const schema = object({
  currentPassword: currentPasswordSchema,
  newPassword: newPasswordSchema,
});

export function PasswordForm() {
  const closeScreen = useCloseScreen();
  const changePassword = useChangePassword();
  const form = useForm({
    resolver: yupResolver(schema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const submit = useFormSubmit(form, async values => {
    await changePassword.mutateAsync(values);
    showToast({
      title: 'Password changed',
      message: 'Your other phones have been signed out.',
    });
    closeScreen();
  });

  return (
    <Card>
      <FormTextField
        control={form.control}
        name="currentPassword"
        label="Current password"
        icon="lock-outline"
        secureTextEntry
        autoComplete="current-password"
        {...NEXT_FIELD_PROPS}
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <FormTextField
        control={form.control}
        name="newPassword"
        label="New password"
        icon="lock-reset"
        hint={`At least ${MIN_PASSWORD_LENGTH} characters. Changing it signs out your other phones.`}
        secureTextEntry
        autoComplete="new-password"
        returnKeyType="done"
        onSubmitEditing={submit}
      />
      <FormFooter
        control={form.control}
        label="Change password"
        onSubmit={submit}
      />
      <UnsavedChangesGuard control={form.control} />
    </Card>
  );
}
