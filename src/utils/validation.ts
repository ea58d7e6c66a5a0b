import { string } from 'yup';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_NAME_LENGTH = 30;

/** Counts code points, as the server does: most emoji are two UTF-16 units. */
function countCharacters(text: string): number {
  return [...text].length;
}

function createTextSchema(maxLength: number) {
  return string()
    .trim()
    .defined()
    .test(
      'maxLength',
      `Use at most ${maxLength} characters.`,
      text => countCharacters(text) <= maxLength,
    );
}

export function createNameSchema(maxLength = MAX_NAME_LENGTH) {
  return createTextSchema(maxLength).required('Enter a name.');
}

export const optionalNameSchema = createTextSchema(MAX_NAME_LENGTH);

/** Checks the outline only; the server accepts international addresses. */
export const emailSchema = string()
  .trim()
  .required('Enter an e-mail address.')
  .matches(/^\S+@\S+$/, {
    message: 'Enter an e-mail address like name@example.com.',
    excludeEmptyString: true,
  });

export const currentPasswordSchema = string().required('Enter your password.');

export const newPasswordSchema = string()
  .defined()
  .test(
    'minLength',
    `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
    text => countCharacters(text) >= MIN_PASSWORD_LENGTH,
  );
