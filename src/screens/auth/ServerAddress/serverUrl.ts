import { object, string } from 'yup';

// React Native's URL class does not validate.
const SERVER_URL_PATTERN =
  /^https?:\/\/([^\s/:?#@[\]]+|\[[\da-f:]+\])(:\d{1,5})?(\/[^\s?#]*)?$/i;

/** Defaults the scheme to https and removes trailing slashes. */
export function normalizeServerUrl(text: string): string {
  const address = text.trim().replace(/\/+$/, '');
  return address === '' || address.includes('://')
    ? address.replace(/^\w+:/, scheme => scheme.toLowerCase())
    : `https://${address}`;
}

export function getServerHost(serverUrl: string): string {
  return serverUrl.split('/')[2] ?? '';
}

export function createServerSchema(isHttpAllowed: boolean) {
  return object({
    address: string()
      .transform(normalizeServerUrl)
      .required('Enter your server’s address.')
      .matches(SERVER_URL_PATTERN, {
        message: 'Enter an address like air.example.com.',
        excludeEmptyString: true,
      })
      .test(
        'isSecure',
        'Use an https:// address, so that your password stays private.',
        url => isHttpAllowed || !url.startsWith('http://'),
      ),
  });
}
