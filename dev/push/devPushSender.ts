import type { PushSender } from '../../functions/src/seams/pushSender';
import { commandsAt } from '../stand-ins/commandClient';
import type { PushCommands } from './pushCommands';

export function createDevPushSender(origin: string): PushSender {
  const ask = commandsAt<PushCommands>(`${origin}/push`);

  return { send: ({ pushToken }, push) => ask('send', { pushToken, push }) };
}
