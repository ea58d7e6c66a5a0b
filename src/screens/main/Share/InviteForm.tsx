import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { object } from 'yup';

import {
  FormTextField,
  IconTile,
  Notice,
  Row,
  showToast,
  Stack,
  Typography,
} from '../../../components/common';
import { FormFooter } from '../../../components/forms/FormFooter';
import { UnsavedChangesGuard } from '../../../components/forms/UnsavedChangesGuard';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useServerInfo } from '../../../hooks/useServerInfo';
import { useCreateShare } from '../../../hooks/useShares';
import { emailSchema } from '../../../utils/validation';

const schema = object({ inviteeEmail: emailSchema });

export function InviteForm({ deviceId }: { deviceId: string }) {
  const { data: serverInfo } = useServerInfo();
  const createShare = useCreateShare(deviceId);
  const form = useForm({
    resolver: yupResolver(schema),
    defaultValues: { inviteeEmail: '' },
  });
  const submit = useFormSubmit(form, async ({ inviteeEmail }) => {
    const share = await createShare.mutateAsync(inviteeEmail);
    form.resetField('inviteeEmail');
    Keyboard.dismiss();
    showToast({ title: `Invited ${share.inviteeEmail}` });
  });

  return (
    <>
      <Row>
        <IconTile icon="account-plus-outline" tone="info" />
        <Stack grow gap="none">
          <Typography role="heading" variant="strong">
            Invite someone
          </Typography>
          <Typography variant="caption" color="secondary">
            They can see and control this device. Only you manage it.
          </Typography>
        </Stack>
      </Row>
      <FormTextField
        control={form.control}
        name="inviteeEmail"
        label="E-mail"
        icon="email-outline"
        placeholder="name@example.com"
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
        returnKeyType="send"
        onSubmitEditing={submit}
      />
      {serverInfo?.mailEnabled === false && (
        <Notice
          tone="info"
          icon="email-off-outline"
          message="This server can’t send e-mail. People with an account see the invitation in Alerts; give anyone else its code."
        />
      )}
      <FormFooter
        control={form.control}
        label="Send invitation"
        onSubmit={submit}
      />
      <UnsavedChangesGuard control={form.control} />
    </>
  );
}
