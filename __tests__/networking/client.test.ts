import { REQUEST_TIMEOUT_MS } from '../../src/networking/client';
import { fetchServerInfo } from '../../src/networking/server';
import { fetchUser } from '../../src/networking/user';
import { setSessionToken, useSessionStore } from '../../src/store/sessionStore';
import { createErrorResponse, server } from '../support';

const UNAUTHORIZED = { code: 'unauthorized', message: 'Sign in again.' };

beforeEach(() => {
  useSessionStore.setState({
    token: 'first-token',
    defaultServerUrl: 'https://airnook.test',
  });
});

test('sends the token as a bearer header', async () => {
  await fetchUser();

  expect(server.requests[0].authorization).toBe('Bearer first-token');
});

test('sends no token to an address that is being tried', async () => {
  await fetchServerInfo('https://other.test');

  expect(server.requests[0].authorization).toBeNull();
});

test('rejects with the message and the field errors of a refusal', async () => {
  const body = {
    code: 'invalid_input',
    message: 'Enter a name.',
    fieldErrors: { name: 'Enter a name.' },
  };
  server.on('GET /me', () => createErrorResponse(422, body));

  await expect(fetchUser()).rejects.toMatchObject({ status: 422, ...body });
});

test.each([
  ['1', 'Too many attempts. Try again in 1 second.'],
  ['45', 'Too many attempts. Try again in 45 seconds.'],
  ['61', 'Too many attempts. Try again in 2 minutes.'],
])('words a 429 with Retry-After %s', async (retryAfter, message) => {
  const body = { code: 'rate_limited', message: 'Too many attempts.' };
  server.on('GET /me', () =>
    createErrorResponse(429, body, { 'Retry-After': retryAfter }),
  );

  await expect(fetchUser()).rejects.toMatchObject({ message });
});

test('does not show the HTML of a proxy’s error page', async () => {
  server.on(
    'GET /me',
    () => new Response('<h1>Bad Gateway</h1>', { status: 502 }),
  );

  await expect(fetchUser()).rejects.toMatchObject({
    code: 'unexpected_response',
  });
});

test('reports an unreachable server as no network', async () => {
  server.state = 'down';

  await expect(fetchUser()).rejects.toMatchObject({ code: 'no_network' });
});

test('aborts a request at the timeout', async () => {
  server.state = 'silent';

  const failure = fetchUser().catch(error => error);
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect(await failure).toMatchObject({ code: 'no_network' });
});

test('ends the session on a 401', async () => {
  server.on('GET /me', () => createErrorResponse(401, UNAUTHORIZED));

  await fetchUser().catch(() => {});

  expect(useSessionStore.getState().token).toBeNull();
});

test('keeps the session on a 401 for an earlier token', async () => {
  server.on('GET /me', () => {
    setSessionToken('second-token');
    return createErrorResponse(401, UNAUTHORIZED);
  });

  await fetchUser().catch(() => {});

  expect(useSessionStore.getState().token).toBe('second-token');
});
