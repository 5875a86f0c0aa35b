import { type TurboModule, TurboModuleRegistry } from 'react-native';

/** Implemented by FLLaunchLink.mm. */
export interface Spec extends TurboModule {
  /** The link that arrived before JavaScript listened. Later ones go to `Linking`. */
  take(): Promise<string | null>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('LaunchLinkIOS');
