import type { ComponentProps } from 'react';

import type { TextField } from '../../components/common';
import { MIN_PASSWORD_LENGTH } from '../../utils/validation';

type FieldProps = Omit<ComponentProps<typeof TextField>, 'ref'>;

/** Moves the focus on Return without closing the keyboard in between. */
export const NEXT_FIELD_PROPS = {
  returnKeyType: 'next',
  submitBehavior: 'submit',
} satisfies Partial<FieldProps>;

export const EMAIL_FIELD_PROPS = {
  label: 'E-mail',
  icon: 'email-outline',
  placeholder: 'name@example.com',
  inputMode: 'email',
  autoComplete: 'email',
  textContentType: 'username',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies FieldProps;

export const NEW_PASSWORD_FIELD_PROPS = {
  icon: 'lock-outline',
  hint: `At least ${MIN_PASSWORD_LENGTH} characters.`,
  secureTextEntry: true,
  autoComplete: 'new-password',
} satisfies Partial<FieldProps>;

export const CODE_FIELD_PROPS = {
  icon: 'key-outline',
  autoCapitalize: 'characters',
  autoComplete: 'one-time-code',
  autoCorrect: false,
} satisfies Partial<FieldProps>;
