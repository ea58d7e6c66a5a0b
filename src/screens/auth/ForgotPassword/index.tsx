import { useState } from 'react';

import { Button } from '../../../components/common';
import { useServerInfo } from '../../../hooks/useServerInfo';
import type { AuthStackProps } from '../../../routes/types';
import { AuthFormScreen } from '../AuthFormScreen';
import { NewPasswordForm } from './NewPasswordForm';
import { RequestCodeForm } from './RequestCodeForm';

export function ForgotPasswordScreen({
  navigation,
  route,
}: AuthStackProps<'ForgotPassword'>) {
  const { data: server } = useServerInfo();
  const [recipient, setRecipient] = useState<string>();

  if (server?.mailEnabled === false) {
    return (
      <AuthFormScreen
        icon="email-off-outline"
        title="Forgot your password?"
        introduction="This server can’t send e-mail, so it can’t send you a reset code. Ask the person who runs it to set up e-mail."
        onBack={navigation.goBack}
      >
        <Button
          label="Back to sign in"
          variant="secondary"
          onPress={navigation.goBack}
        />
      </AuthFormScreen>
    );
  }
  if (recipient === undefined) {
    return (
      <AuthFormScreen
        icon="lock-reset"
        title="Forgot your password?"
        introduction="We’ll e-mail you a code to choose a new one."
        onBack={navigation.goBack}
      >
        <RequestCodeForm
          initialEmail={route.params.email}
          onSent={setRecipient}
        />
      </AuthFormScreen>
    );
  }
  return (
    <AuthFormScreen
      icon="email-check-outline"
      title="Check your e-mail"
      introduction={`If ${recipient} has an account, a code is on its way. It works for 30 minutes.`}
      onBack={navigation.goBack}
    >
      <NewPasswordForm email={recipient} />
    </AuthFormScreen>
  );
}
