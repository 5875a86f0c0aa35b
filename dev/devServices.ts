import type { Auth } from 'firebase/auth';

import { createFirebaseAuth } from '@/services/auth/firebaseAuth';
import { createFirebaseBackend } from '@/services/backend/firebaseBackend';
import type { DeviceServices, Services } from '@/services/services';

import { version } from '../package.json';
import { originOf, type Ports } from './addresses';
import { connectEmulators } from './connectEmulators';
import { createDevPush } from './push/devPush';
import { createDevBilling } from './store/devBilling';

// The Auth emulator takes a Google token's claims in place of the token.
const GOOGLE_ID_TOKEN = JSON.stringify({
  sub: 'google-test-user',
  name: 'Google tester',
  email: 'google@example.com',
  email_verified: true,
});

/** Everything that the app reaches over the network, aimed at the emulators and stand-ins. */
export function createDevServices(
  auth: Auth,
  ports: Ports,
  deviceName: string
): Omit<Services, keyof DeviceServices> {
  const webOrigin = originOf(ports.web);

  return {
    config: { webOrigin, version },
    auth: createFirebaseAuth(connectEmulators(auth, ports), () => Promise.resolve(GOOGLE_ID_TOKEN)),
    backend: createFirebaseBackend(auth.app, webOrigin),
    billing: createDevBilling(originOf(ports.standIns), deviceName),
    push: createDevPush(originOf(ports.standIns), deviceName),
  };
}
