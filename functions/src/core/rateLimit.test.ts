import { createTestServer, refusal } from '../../../tests/support/testServer';
import { enforceRateLimit } from './rateLimit';

const ONCE_A_MINUTE = { name: 'test', most: 1, windowMs: 60_000 };

test('a use past the limit is refused', async () => {
  const { deps } = createTestServer();
  await enforceRateLimit(deps, ONCE_A_MINUTE, { subject: 'a' });

  const second = enforceRateLimit(deps, ONCE_A_MINUTE, { subject: 'a' });

  await expect(second).rejects.toEqual(refusal('too-many-requests'));
});

test('each subject has a limit of its own', async () => {
  const { deps } = createTestServer();
  await enforceRateLimit(deps, ONCE_A_MINUTE, { subject: 'a' });

  const other = enforceRateLimit(deps, ONCE_A_MINUTE, { subject: 'b' });

  await expect(other).resolves.toBeUndefined();
});

test('the limit starts again in the next window', async () => {
  const { deps, advance } = createTestServer();
  await enforceRateLimit(deps, ONCE_A_MINUTE, { subject: 'a' });
  await advance(60_000);

  const later = enforceRateLimit(deps, ONCE_A_MINUTE, { subject: 'a' });

  await expect(later).resolves.toBeUndefined();
});
