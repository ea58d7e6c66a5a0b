import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { object, string } from 'yup';

import {
  Button,
  FormTextField,
  Notice,
  showToast,
} from '../../../components/common';
import { UnsavedChangesGuard } from '../../../components/forms/UnsavedChangesGuard';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import {
  useRequestPasswordReset,
  useResetPassword,
} from '../../../hooks/useSession';
import { newPasswordSchema } from '../../../utils/validation';
import {
  CODE_FIELD_PROPS,
  NEW_PASSWORD_FIELD_PROPS,
  NEXT_FIELD_PROPS,
} from '../fields';

const resetSchema = object({
  code: string().trim().required('Enter the code from the e-mail.'),
  password: newPasswordSchema,
});

export function NewPasswordForm({ email }: { email: string }) {
  const requestReset = useRequestPasswordReset();
  const resetPassword = useResetPassword();
  const form = useForm({
    resolver: yupResolver(resetSchema),
    defaultValues: { code: '', password: '' },
  });
  const { errors, isSubmitting } = form.formState;
  const submit = useFormSubmit(form, async values => {
    await resetPassword.mutateAsync({ ...values, email });
    showToast({ title: 'Password changed' });
  });

  return (
    <>
      <FormTextField
        {...CODE_FIELD_PROPS}
        {...NEXT_FIELD_PROPS}
        control={form.control}
        name="code"
        label="Code"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        {...NEW_PASSWORD_FIELD_PROPS}
        control={form.control}
        name="password"
        label="New password"
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <Notice message={errors.root?.message ?? requestReset.error?.message} />
      <Button label="Change password" loading={isSubmitting} onPress={submit} />
      <Button
        label="Send a new code"
        variant="text"
        loading={requestReset.isPending}
        onPress={() =>
          requestReset.mutate(email, {
            onSuccess: () => showToast({ title: 'A new code is on its way' }),
          })
        }
      />
      <UnsavedChangesGuard control={form.control} />
    </>
  );
}
