import { fireEvent, render, screen } from '@testing-library/react-native';
import { Linking, NativeModules } from 'react-native';

const shouldStartLoadWithLockIdentifier = jest.fn();
NativeModules.RNCWebViewModule = { shouldStartLoadWithLockIdentifier };

const { PhoneWebPage } = jest.requireActual('./PhoneWebPage');

const PAGE = 'https://farline.example/r/0123456789abcdefghijkl';

function showPage() {
  const reports = [];

  render(
    <PhoneWebPage
      url={PAGE}
      onLoad={() => reports.push('loaded')}
      onError={() => reports.push('failed')}
    />
  );

  return reports;
}

function emit(event, url = PAGE) {
  const nativeEvent = { url, lockIdentifier: 1 };

  fireEvent(screen.UNSAFE_getByType('RNCWebView'), event, {
    nativeEvent,
    persist() {},
    isDefaultPrevented: () => false,
  });
}

test.each([
  ['a loaded page', ['loadingFinish'], ['loaded']],
  ['an unreachable server', ['loadingError'], ['failed']],
  ["a server's error page", ['httpError', 'loadingFinish'], ['failed']],
])('reports %s', (_title, events, expected) => {
  const reports = showPage();

  events.forEach((event) => emit(event));

  expect(reports).toEqual(expected);
});

test.each([
  [PAGE, true],
  ['https://elsewhere.example/', false],
])('may load %s: %s', (url, allowed) => {
  showPage();

  emit('shouldStartLoadWithRequest', url);

  expect(shouldStartLoadWithLockIdentifier).toHaveBeenLastCalledWith(allowed, 1);
});

test('hands no link to the system', () => {
  showPage();

  emit('shouldStartLoadWithRequest', 'farline://r/0123456789abcdefghijkl');

  expect(Linking.canOpenURL).not.toHaveBeenCalled();
});
