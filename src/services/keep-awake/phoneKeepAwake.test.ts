import { settle } from '../../../tests/support/native/settle';
import { createPhoneKeepAwake } from './phoneKeepAwake';

const mockTags = new Set();

jest.mock('expo-modules-core', () => ({
  requireNativeModule: () => ({
    activate: (tag) => mockTags.add(tag),
    deactivate: (tag) => mockTags.delete(tag),
  }),
}));

const screenStaysOn = () => settle().then(() => mockTags.size > 0);

afterEach(() => mockTags.clear());

test('the screen may sleep once the hold is cancelled', async () => {
  const cancel = createPhoneKeepAwake()();

  cancel();

  expect(await screenStaysOn()).toBe(false);
});

test('the screen stays on while another hold remains', async () => {
  const keepAwake = createPhoneKeepAwake();
  const cancelFirst = keepAwake();
  keepAwake();

  cancelFirst();

  expect(await screenStaysOn()).toBe(true);
});
