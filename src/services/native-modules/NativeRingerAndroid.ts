import { type TurboModule, TurboModuleRegistry } from 'react-native';

/** What Notifee cannot do for a call. Implemented by RingerModule.kt. */
export interface Spec extends TurboModule {
  /** A channel that plays the user's ringtone at ring volume, not notification volume. */
  createRingChannel(id: string, name: string): Promise<void>;
  /** Wakes the screen and shows the app over the lock screen, until the time is up. */
  ringOverLockScreen(milliseconds: number): Promise<void>;
  stayOverLockScreen(): Promise<void>;
  leaveLockScreen(): Promise<void>;
  /** Starts a registered headless task, also while the app is in front. */
  startTask(name: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('RingerAndroid');
