import { Linking, Platform } from 'react-native';

import { launchLink } from '../../../tests/support/native/ownModules';
import { settle } from '../../../tests/support/native/settle';
import { phoneLinks } from './phoneLinks';

const LINK = 'farline://r/0123456789abcdefghijkl';

function launchWith(url) {
  if (Platform.OS === 'ios') launchLink.url = url;
  else jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(url);
}

function openWhileRunning(url) {
  const [, report] = jest.mocked(Linking.addEventListener).mock.lastCall;

  report({ url });
}

test('reports the link that launched the app', async () => {
  const listener = jest.fn();
  launchWith(LINK);

  phoneLinks.watch(listener);
  await settle();

  expect(listener.mock.calls).toEqual([[LINK]]);
});

test('reports a link opened later', async () => {
  const listener = jest.fn();
  phoneLinks.watch(listener);
  await settle();

  openWhileRunning(LINK);

  expect(listener.mock.calls).toEqual([[LINK]]);
});

test("ignores the voicemail player's own link", () => {
  const listener = jest.fn();
  phoneLinks.watch(listener);

  openWhileRunning('trackplayer://notification.click');

  expect(listener).not.toHaveBeenCalled();
});

test('reports nothing once cancelled', async () => {
  const listener = jest.fn();
  launchWith(LINK);
  const cancel = phoneLinks.watch(listener);

  cancel();
  await settle();

  expect(listener).not.toHaveBeenCalled();
});
