import { type TurboModule, TurboModuleRegistry } from 'react-native';

/** Implemented by FLBackgroundTask.mm. */
export interface Spec extends TurboModule {
  /** Asks iOS not to suspend the app until each `begin` has had its `end`. */
  begin(): void;
  end(): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('BackgroundTaskIOS');
