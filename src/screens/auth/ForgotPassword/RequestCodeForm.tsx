import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { object } from 'yup';

import { Button, FormTextField, Notice } from '../../../components/common';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useRequestPasswordReset } from '../../../hooks/useSession';
import { emailSchema } from '../../../utils/validation';
import { EMAIL_FIELD_PROPS } from '../fields';

const requestSchema = object({ email: emailSchema });

interface RequestCodeFormProps {
  initialEmail: string;
  onSent: (email: string) => void;
}

export function RequestCodeForm({
  initialEmail,
  onSent,
}: RequestCodeFormProps) {
  const requestReset = useRequestPasswordReset();
  const form = useForm({
    resolver: yupResolver(requestSchema),
    defaultValues: { email: initialEmail },
  });
  const { errors, isSubmitting } = form.formState;
  const submit = useFormSubmit(form, async ({ email }) => {
    await requestReset.mutateAsync(email);
    onSent(email);
  });

  return (
    <>
      <FormTextField
        {...EMAIL_FIELD_PROPS}
        control={form.control}
        name="email"
        returnKeyType="send"
        onSubmitEditing={submit}
      />
      <Notice message={errors.root?.message} />
      <Button label="Send code" loading={isSubmitting} onPress={submit} />
    </>
  );
}
