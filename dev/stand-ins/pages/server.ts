import type { OutsideCommands } from '../../phone-network/outsideCommands';
import type { PushCommands } from '../../push/pushCommands';
import type { StoreCommands } from '../../store/storeCommands';
import { commandsAt } from '../commandClient';

export const askNetwork = commandsAt<OutsideCommands>('/outside');
export const askStore = commandsAt<StoreCommands>('/store');
export const askPush = commandsAt<PushCommands>('/push');

export const listCalls = () => askNetwork('listCalls', {});
