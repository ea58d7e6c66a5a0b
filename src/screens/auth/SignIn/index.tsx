import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { object } from 'yup';

import {
  Button,
  FormTextField,
  Icon,
  Logo,
  Notice,
  Screen,
  Stack,
  Touchable,
  Typography,
} from '../../../components/common';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useServerUrl } from '../../../hooks/useServerInfo';
import { useSignIn } from '../../../hooks/useSession';
import type { AuthStackProps } from '../../../routes/types';
import { useSessionStore } from '../../../store/sessionStore';
import { sizes, spacing } from '../../../theme';
import { currentPasswordSchema, emailSchema } from '../../../utils/validation';
import { EMAIL_FIELD_PROPS, NEXT_FIELD_PROPS } from '../fields';
import { getServerHost } from '../ServerAddress/serverUrl';

const signInSchema = object({
  email: emailSchema,
  password: currentPasswordSchema,
});

export function SignInScreen({ navigation }: AuthStackProps<'SignIn'>) {
  const serverHost = getServerHost(useServerUrl() ?? '');
  const hasExpired = useSessionStore(session => session.hasExpired);
  const signIn = useSignIn();
  const form = useForm({
    resolver: yupResolver(signInSchema),
    defaultValues: { email: '', password: '' },
  });
  const { errors, isSubmitting, submitCount } = form.formState;
  const submit = useFormSubmit(form, values => signIn.mutateAsync(values));

  return (
    <Screen showsOfflineBanner={false} contentStyle={styles.content}>
      <Stack justify="center" gap="xs" style={styles.form}>
        <Stack align="center" gap="xs" style={styles.brand}>
          <Logo />
          <Typography role="heading" variant="hero" style={styles.name}>
            Airnook
          </Typography>
          <Typography color="secondary" align="center">
            Know the air in every room.
          </Typography>
        </Stack>
        <Stack>
          {hasExpired && submitCount === 0 && (
            <Notice
              tone="info"
              message="You were signed out. Sign in again to continue."
            />
          )}
          <FormTextField
            {...EMAIL_FIELD_PROPS}
            {...NEXT_FIELD_PROPS}
            control={form.control}
            name="email"
            onSubmitEditing={() => form.setFocus('password')}
          />
          <FormTextField
            control={form.control}
            name="password"
            label="Password"
            icon="lock-outline"
            secureTextEntry
            autoComplete="current-password"
            returnKeyType="go"
            onSubmitEditing={submit}
          />
          <Notice message={errors.root?.message} />
        </Stack>
        <Touchable
          onPress={() =>
            navigation.navigate('ForgotPassword', {
              email: form.getValues('email'),
            })
          }
          style={[styles.link, styles.trailingLink]}
        >
          <Typography variant="label" color="good">
            Forgot password?
          </Typography>
        </Touchable>
        <Button label="Sign in" loading={isSubmitting} onPress={submit} />
        <Touchable
          aria-label="Create an account"
          onPress={() => navigation.navigate('SignUp')}
          style={[styles.link, styles.signUpLink]}
        >
          <Typography color="secondary" align="center">
            {'New here? '}
            <Typography variant="strong" color="good">
              Create an account
            </Typography>
          </Typography>
        </Touchable>
      </Stack>
      <Touchable
        aria-label={`Change server, now ${serverHost}`}
        onPress={() => navigation.navigate('ServerAddress')}
        style={styles.link}
      >
        <Icon name="server-network-outline" size={16} color="secondary" />
        <Typography variant="caption" color="secondary" numberOfLines={1}>
          {serverHost}
        </Typography>
        <Typography variant="captionStrong" color="good" style={styles.change}>
          Change
        </Typography>
      </Touchable>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.xl },
  form: { flexGrow: 1 },
  brand: { paddingBottom: spacing.xl },
  name: { marginTop: spacing.md },
  link: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  trailingLink: { alignSelf: 'flex-end' },
  signUpLink: { marginTop: spacing.sm },
  change: { flexShrink: 0 },
});
