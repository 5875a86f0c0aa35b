// Runs before every phone test. Only the native halves are replaced, so each library's own
// JavaScript runs, with its argument checks.
import { AppRegistry, AppState, NativeModules } from 'react-native';

import { appState } from './appState';
import { callKit } from './callKit';
import { inCallManager } from './inCallManager';
import { notificationShade } from './notificationShade';
import { backgroundTasks, launchLink, ringer } from './ownModules';

// react-native-modal uses an API that React Native warns about in every test file.
jest.mock('react-native/Libraries/Utilities/warnOnce');

Object.assign(NativeModules, {
  NotifeeApiModule: notificationShade.nativeModule,
  InCallManager: inCallManager.nativeModule,
  RNCallKeep: callKit.nativeModule,
  RingerAndroid: { ...ringer.nativeModule, startTask: notificationShade.runTask },
  LaunchLinkIOS: launchLink.nativeModule,
  BackgroundTaskIOS: backgroundTasks.nativeModule,
});
AppState.addEventListener = appState.addEventListener;
AppRegistry.registerHeadlessTask = notificationShade.registerHeadlessTask;

beforeEach(() => {
  const doubles = [
    appState,
    notificationShade,
    callKit,
    inCallManager,
    ringer,
    launchLink,
    backgroundTasks,
  ];

  doubles.forEach((double) => double.reset());
});
