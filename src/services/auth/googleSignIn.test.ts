import { NativeModules, Platform } from 'react-native';

const authorize = jest.fn();
NativeModules.RNAppAuth = { authorize };

const getIdToken = jest.requireActual('./googleSignIn').createGoogleSignIn({
  android: '1-android.apps.googleusercontent.com',
  ios: '1-ios.apps.googleusercontent.com',
});

const failWith = (code, message) =>
  authorize.mockRejectedValue(Object.assign(new Error(message), { code }));

beforeEach(() => authorize.mockResolvedValue({ idToken: 'id-token', accessToken: 'access-token' }));

test("gives Google's ID token", async () => {
  expect(await getIdToken()).toBe('id-token');
});

test("asks Google as this platform's client, for the user's email and name", async () => {
  await getIdToken();

  const [issuer, redirectUrl, clientId, , scopes] = authorize.mock.lastCall;
  expect({ issuer, redirectUrl, clientId, scopes }).toEqual({
    issuer: 'https://accounts.google.com',
    redirectUrl: `com.googleusercontent.apps.1-${Platform.OS}:/oauth2redirect`,
    clientId: `1-${Platform.OS}.apps.googleusercontent.com`,
    scopes: ['openid', 'email', 'profile'],
  });
});

test.each([
  ['authentication_error', 'User cancelled flow'],
  [
    'authentication_failed',
    'The operation couldn’t be completed. (org.openid.appauth.general error -3.)',
  ],
  [
    'authentication_failed',
    'Der Vorgang konnte nicht abgeschlossen werden. (org.openid.appauth.general-Fehler -3.)',
  ],
  ['access_denied', 'access_denied'],
])('takes %s with "%s" for a cancel', async (code, message) => {
  failWith(code, message);

  expect(await getIdToken()).toBeNull();
});

test.each([
  ['service_configuration_fetch_error', 'offline'],
  ['invalid_client', 'unknown'],
])('refuses %s as %s', async (failure, code) => {
  failWith(failure, 'It failed');

  await expect(getIdToken()).rejects.toMatchObject({ name: 'Refusal', code });
});
