import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { object, string } from 'yup';

import { ConfirmSheet, FormTextField } from '../../../components/common';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useRedeemInvitationCode } from '../../../hooks/useInvitations';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { CODE_FIELD_PROPS } from '../../auth/fields';

const codeSchema = object({
  code: string().trim().required('Enter the code from your invitation.'),
});

export function InvitationCodeSheet({ onClose }: { onClose: () => void }) {
  const isOnline = useIsOnline();
  const redeemCode = useRedeemInvitationCode();
  const form = useForm({
    resolver: yupResolver(codeSchema),
    defaultValues: { code: '' },
  });
  const { errors, isSubmitting } = form.formState;
  const submit = useFormSubmit(form, async ({ code }) => {
    await redeemCode.mutateAsync(code);
    onClose();
  });

  return (
    <ConfirmSheet
      visible
      title="Enter an invitation code"
      message="It’s in your invitation e-mail. The person who invited you can also copy it from their Share screen."
      confirmLabel="Find invitation"
      loading={isSubmitting}
      disabled={!isOnline}
      error={errors.root?.message}
      onConfirm={submit}
      onClose={onClose}
    >
      <FormTextField
        {...CODE_FIELD_PROPS}
        control={form.control}
        name="code"
        label="Invitation code"
        autoFocus
        returnKeyType="go"
        onSubmitEditing={submit}
      />
    </ConfirmSheet>
  );
}
