import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';

import { Button, FormTextField } from '../../../components/common';
import { UnsavedChangesGuard } from '../../../components/forms/UnsavedChangesGuard';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useChangeServer, useServerUrl } from '../../../hooks/useServerInfo';
import type { AuthStackProps } from '../../../routes/types';
import { useServices } from '../../../services';
import { AuthFormScreen } from '../AuthFormScreen';
import { createServerSchema, getServerHost } from './serverUrl';

export function ServerAddressScreen({
  navigation,
}: AuthStackProps<'ServerAddress'>) {
  const { defaultUrl, isHttpAllowed } = useServices().serverConfiguration;
  const serverUrl = useServerUrl();
  const changeServer = useChangeServer();
  const form = useForm({
    resolver: yupResolver(createServerSchema(isHttpAllowed)),
    defaultValues: { address: serverUrl ?? '' },
  });
  const submit = useFormSubmit(form, async ({ address }) => {
    await changeServer.mutateAsync(address);
    navigation.popTo('SignIn');
  });

  return (
    <AuthFormScreen
      icon="server-network-outline"
      title="Your Airnook server"
      introduction="Airnook keeps your home’s data on a server that you, or someone you trust, runs. Enter its address."
      onBack={navigation.canGoBack() ? navigation.goBack : undefined}
    >
      <FormTextField
        control={form.control}
        name="address"
        label="Server address"
        icon="web"
        placeholder="air.example.com"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <Button
        label="Connect"
        loading={form.formState.isSubmitting}
        onPress={submit}
      />
      {defaultUrl !== null && defaultUrl !== serverUrl && (
        <Button
          label={`Use ${getServerHost(defaultUrl)}`}
          variant="text"
          onPress={() => {
            form.setValue('address', defaultUrl);
            return submit();
          }}
        />
      )}
      <UnsavedChangesGuard control={form.control} />
    </AuthFormScreen>
  );
}
