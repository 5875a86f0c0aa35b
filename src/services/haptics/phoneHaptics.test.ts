import { NativeModules } from 'react-native';

const motor = { trigger: jest.fn() };
NativeModules.RNHapticFeedback = motor;

const { phoneHaptics } = jest.requireActual('./phoneHaptics');

test("a tap is light, and follows the system's touch feedback setting", () => {
  phoneHaptics.tap();

  expect(motor.trigger.mock.lastCall).toMatchObject([
    'impactLight',
    { ignoreAndroidSystemSettings: false },
  ]);
});

test('a warning vibrates on any phone that can', () => {
  phoneHaptics.warn();

  expect(motor.trigger).toHaveBeenLastCalledWith('notificationWarning', {
    enableVibrateFallback: true,
    ignoreAndroidSystemSettings: true,
  });
});
