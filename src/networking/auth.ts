import type { Schemas } from '../types/api';
import { callApi, type RequestTarget } from './client';
import { sendWithPhoneTimeZone } from './sendWithPhoneTimeZone';

export function logIn(body: Schemas['LoginIn']) {
  return callApi(api => api.POST('/auth/login', { body }));
}

export function signUp(body: Schemas['SignupIn']) {
  return sendWithPhoneTimeZone(timeZone =>
    callApi(api => api.POST('/auth/signup', { body: { ...body, timeZone } })),
  );
}

export function logOut(target: RequestTarget) {
  return callApi(api => api.POST('/auth/logout'), { target });
}

export function renewToken() {
  return callApi(api => api.POST('/auth/refresh'));
}

export function requestPasswordReset(email: string) {
  return callApi(api => api.POST('/auth/reset-codes', { body: { email } }));
}

export function resetPassword(body: Schemas['PasswordResetIn']) {
  return callApi(api => api.POST('/auth/password-reset', { body }));
}
