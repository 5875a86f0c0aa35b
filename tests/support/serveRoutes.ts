import { once } from 'node:events';

const listeners = [];

afterEach(() => {
  for (const listener of listeners.splice(0)) listener.close().closeAllConnections();
});

/** Serves an Express app on loopback until the test ends, and returns its origin. */
export async function serveRoutes(app) {
  const listener = app.listen(0, '127.0.0.1');
  listeners.push(listener);
  await once(listener, 'listening');

  return `http://127.0.0.1:${listener.address().port}`;
}
