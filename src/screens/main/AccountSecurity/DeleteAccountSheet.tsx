import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { object } from 'yup';

import { ConfirmSheet, FormTextField } from '../../../components/common';
import { useDeleteAccount } from '../../../hooks/useAccount';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { currentPasswordSchema } from '../../../utils/validation';

const schema = object({ password: currentPasswordSchema });

/** Visible while mounted, so that the typed password does not outlive it. */
export function DeleteAccountSheet({ onClose }: { onClose: () => void }) {
  const isOnline = useIsOnline();
  const deleteAccount = useDeleteAccount();
  const form = useForm({
    resolver: yupResolver(schema),
    defaultValues: { password: '' },
  });
  const submit = useFormSubmit(form, deleteAccount.mutateAsync);

  return (
    <ConfirmSheet
      visible
      danger
      title="Delete your account?"
      message="Your homes, devices, readings, groups and scenarios are deleted for good, and everyone you share with loses access."
      confirmLabel="Delete account"
      error={form.formState.errors.root?.message}
      loading={form.formState.isSubmitting}
      disabled={!isOnline}
      onConfirm={submit}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="password"
        label="Password"
        icon="lock-outline"
        secureTextEntry
        autoComplete="current-password"
        returnKeyType="done"
      />
    </ConfirmSheet>
  );
}
