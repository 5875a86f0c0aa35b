import { Refusal } from '@farline/common/api/errors';
import { Platform } from 'react-native';
import { type AppAuthError, authorize } from 'react-native-app-auth';

import type { GetGoogleIdToken } from './auth';
import { redirectSchemeOf } from './redirectScheme';

const isAppAuthError = (error: unknown): error is AppAuthError =>
  error instanceof Error && 'code' in error;

/** The library has no code for a closed browser, so that is read from AppAuth's message. */
function wasCancelled({ code, message }: AppAuthError): boolean {
  const closedOnAndroid = message === 'User cancelled flow';
  // iOS translates the sentence around the error's domain and number.
  const closedOnIos = message.includes('org.openid.appauth.general') && /-3\b/.test(message);

  return code === 'access_denied' || closedOnAndroid || closedOnIos;
}

export function createGoogleSignIn(clientIds: { android: string; ios: string }): GetGoogleIdToken {
  const clientId = Platform.OS === 'ios' ? clientIds.ios : clientIds.android;

  return async () => {
    try {
      const { idToken } = await authorize({
        issuer: 'https://accounts.google.com',
        clientId,
        redirectUrl: `${redirectSchemeOf(clientId)}:/oauth2redirect`,
        scopes: ['openid', 'email', 'profile'],
      });

      return idToken;
    } catch (error) {
      if (!isAppAuthError(error)) throw error;
      if (wasCancelled(error)) return null;

      const offline = error.code === 'service_configuration_fetch_error';
      throw new Refusal(offline ? 'offline' : 'unknown', error.message);
    }
  };
}
