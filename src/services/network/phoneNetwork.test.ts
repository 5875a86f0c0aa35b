import NetInfo from '@react-native-community/netinfo';

import { createPhoneNetwork } from './phoneNetwork';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock')
);

const UNKNOWN = { type: 'unknown', isConnected: null, details: null };
const NONE = { type: 'none', isConnected: false, details: null };
const CELLULAR = { type: 'cellular', isConnected: true, details: {} };
const wifi = (ipAddress, strength = 90) => ({
  type: 'wifi',
  isConnected: true,
  details: { ipAddress, strength },
});

function passThrough(states) {
  const [report] = jest.mocked(NetInfo.addEventListener).mock.lastCall;

  states.forEach((state) => report(state));
}

test("never polls the library's reachability server", () => {
  createPhoneNetwork();

  const [{ reachabilityShouldRun }] = jest.mocked(NetInfo.configure).mock.lastCall;
  expect(reachabilityShouldRun()).toBe(false);
});

test.each([
  ['an unknown state as online', [UNKNOWN], [true]],
  ['each change once', [CELLULAR, wifi('10.0.0.2'), NONE, NONE, CELLULAR], [true, false, true]],
])('reports %s', (_title, states, reports) => {
  const listener = jest.fn();
  createPhoneNetwork().watchOnline(listener);

  passThrough(states);

  expect(listener.mock.calls.flat()).toEqual(reports);
});

test.each([
  ['the first state', 0, [CELLULAR]],
  ['a weaker signal', 0, [wifi('10.0.0.2'), wifi('10.0.0.2', 40)]],
  ['a lost connection', 0, [CELLULAR, NONE]],
  ['a connection that comes back', 1, [CELLULAR, NONE, CELLULAR]],
  ['another kind of network', 1, [wifi('10.0.0.2'), CELLULAR]],
  ['another address', 1, [wifi('10.0.0.2'), wifi('10.0.1.7')]],
])('counts %s as %i changes of route', (_title, changes, states) => {
  const listener = jest.fn();
  createPhoneNetwork().onRouteChange(listener);

  passThrough(states);

  expect(listener).toHaveBeenCalledTimes(changes);
});
