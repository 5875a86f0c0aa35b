import { once } from 'node:events';
import { createServer } from 'node:http';

import { createProxyServer } from 'http-proxy-3';

import { functionUrl, type Ports } from '../addresses';
import { onStop } from './services';

/** Gives the web function a root address, as it has when deployed. */
export async function startFrontDoor(ports: Ports): Promise<void> {
  const proxy = createProxyServer({ target: functionUrl(ports, 'web') });

  const server = createServer((request, response) => {
    // Every local client has one address, which the per-address limits would take for one abuser.
    const headers = { 'x-forwarded-for': `127.0.0.1:${request.socket.remotePort}` };

    proxy.web(request, response, { headers }, () => response.destroy());
  });

  await once(server.listen(ports.web, '127.0.0.1'), 'listening');
  onStop(() => server.close());
}
