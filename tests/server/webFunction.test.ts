import { originOf } from '../../dev/addresses';
import { ports } from '../support/runningStack';

const get = (path, headers = {}) => fetch(originOf(ports.web) + path, { headers });

const post = (name, data) =>
  fetch(`${originOf(ports.web)}/api/${name}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ data }),
  });

test('the join page, form included, fits in 14 kB', async () => {
  const { headers } = await get('/r/any', { 'Accept-Encoding': 'br' });

  expect(parseInt(headers.get('content-length'))).toBeLessThan(14_000);
});

test.each([
  ['pt-BR,pt;q=0.9,en;q=0.8', 'pt'],
  ['nl,de;q=0.5', 'de'],
  ['ja', 'en'],
])('a browser that accepts %s gets the page in %s', async (accepted, language) => {
  const page = await get('/r/any', { 'Accept-Language': accepted });

  expect(await page.text()).toContain(`<html lang="${language}">`);
});

test('a room’s link is not passed on to other sites', async () => {
  const { headers } = await get('/r/any');

  expect(headers.get('referrer-policy')).toBe('strict-origin');
});

test('a script from an earlier release is not found', async () => {
  expect((await get('/assets/join-OLD.js')).status).toBe(404);
});

test.each(['assetlinks.json', 'apple-app-site-association'])('%s names the app', async (file) => {
  const response = await get(`/.well-known/${file}`);

  expect(await response.text()).toContain('app.farline');
});

test('a malformed request is refused with the field at fault', async () => {
  const response = await post('describeRoom', { slug: 7 });

  expect(await response.json()).toMatchObject({
    error: { details: 'invalid-input', message: expect.stringContaining('slug') },
  });
});

test('a request that needs a user is refused without an ID token', async () => {
  const response = await post('markCallsSeen', {});

  expect(response.status).toBe(401);
});
