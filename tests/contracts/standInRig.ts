import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';

import { createStandInControls } from '../../dev/stand-ins/controls';
import { startStandIns } from '../../dev/stand-ins/startStandIns';

const cleanUps = [];

afterEach(async () => {
  for (const cleanUp of cleanUps.splice(0).reverse()) await cleanUp();
});

/** Takes the place of the functions' events address until the test ends. */
export async function startWebhookSink(nextStatus = async () => 200) {
  const webhooks = [];

  const server = createServer(async (request, response) => {
    webhooks.push({ body: await buffer(request), headers: request.headers });
    response.writeHead(await nextStatus()).end();
  });

  await once(server.listen(0, '127.0.0.1'), 'listening');
  cleanUps.push(() => server.close().closeAllConnections());

  return { url: `http://127.0.0.1:${server.address().port}`, webhooks };
}

/** A stand-in server with no data, which stops when the test ends. */
export async function startStandInRig(nextWebhookStatus?) {
  const { url, webhooks } = await startWebhookSink(nextWebhookStatus);
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'farline-stand-ins-'));
  const start = (port) => startStandIns({ port, carrierEventsUrl: url, dataDirectory });

  let server = await start(0);
  const { origin } = server;

  cleanUps.push(async () => {
    await server.stop();
    await rm(dataDirectory, { recursive: true });
  });

  async function restart() {
    await server.stop();
    server = await start(Number(new URL(origin).port));
  }

  return { origin, controls: createStandInControls(origin), webhooks, restart };
}
