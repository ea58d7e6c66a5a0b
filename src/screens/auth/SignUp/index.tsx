import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { object, string } from 'yup';

import { Button, FormTextField, Notice } from '../../../components/common';
import { UnsavedChangesGuard } from '../../../components/forms/UnsavedChangesGuard';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useServerInfo } from '../../../hooks/useServerInfo';
import { useSignUp } from '../../../hooks/useSession';
import type { AuthStackProps } from '../../../routes/types';
import {
  emailSchema,
  newPasswordSchema,
  optionalNameSchema,
} from '../../../utils/validation';
import { AuthFormScreen } from '../AuthFormScreen';
import {
  CODE_FIELD_PROPS,
  EMAIL_FIELD_PROPS,
  NEW_PASSWORD_FIELD_PROPS,
  NEXT_FIELD_PROPS,
} from '../fields';

const signUpSchema = object({
  displayName: optionalNameSchema,
  email: emailSchema,
  password: newPasswordSchema,
  invitationCode: string()
    .trim()
    .defined()
    .when('$isCodeRequired', {
      is: true,
      then: code => code.required('Enter the code from your invitation.'),
    }),
});

export function SignUpScreen({ navigation }: AuthStackProps<'SignUp'>) {
  const isCodeRequired = useServerInfo().data?.signupOpen === false;
  const signUp = useSignUp();
  const form = useForm({
    resolver: yupResolver(signUpSchema),
    context: { isCodeRequired } as unknown,
    defaultValues: {
      displayName: '',
      email: '',
      password: '',
      invitationCode: '',
    },
  });
  const { errors, isSubmitting } = form.formState;
  const submit = useFormSubmit(form, values =>
    signUp.mutateAsync({
      ...values,
      displayName: values.displayName || undefined,
      invitationCode: values.invitationCode || undefined,
    }),
  );

  return (
    <AuthFormScreen
      icon="account-plus-outline"
      title="Create an account"
      introduction={
        isCodeRequired
          ? 'This server is by invitation. Ask someone who uses it to share a device with you.'
          : 'See your home’s air from anywhere, and hear when it needs you.'
      }
      onBack={navigation.goBack}
    >
      <FormTextField
        {...NEXT_FIELD_PROPS}
        control={form.control}
        name="displayName"
        label="Your name (optional)"
        icon="account-outline"
        autoComplete="name"
        autoCapitalize="words"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <FormTextField
        {...EMAIL_FIELD_PROPS}
        {...NEXT_FIELD_PROPS}
        control={form.control}
        name="email"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        {...NEW_PASSWORD_FIELD_PROPS}
        {...NEXT_FIELD_PROPS}
        control={form.control}
        name="password"
        label="Password"
        onSubmitEditing={() => form.setFocus('invitationCode')}
      />
      <FormTextField
        {...CODE_FIELD_PROPS}
        control={form.control}
        name="invitationCode"
        label={
          isCodeRequired ? 'Invitation code' : 'Invitation code (optional)'
        }
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <Notice message={errors.root?.message} />
      <Button label="Create account" loading={isSubmitting} onPress={submit} />
      <UnsavedChangesGuard control={form.control} />
    </AuthFormScreen>
  );
}
