import { AppRegistry } from 'react-native';

import Ringer from '../../native-modules/NativeRingerAndroid';
import { startLifetime, type Lifetime } from './lifetime';

const TASK = 'FarlineCall';

const awaitingTask: Lifetime[] = [];

AppRegistry.registerHeadlessTask(TASK, () => async () => awaitingTask.shift()?.ended);

/** Android runs timers in the background only while a task does, and requests need timers. */
export function stayAwake(): Lifetime {
  const lifetime = startLifetime();

  awaitingTask.push(lifetime);
  void Ringer.startTask(TASK);

  return lifetime;
}
