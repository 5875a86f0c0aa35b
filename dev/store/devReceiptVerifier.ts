import type { ReceiptVerifier } from '../../functions/src/seams/receiptVerifier';
import { commandsAt } from '../stand-ins/commandClient';
import type { StoreCommands } from './storeCommands';

export function createDevReceiptVerifier(origin: string): ReceiptVerifier {
  const ask = commandsAt<StoreCommands>(`${origin}/store`);

  return { verify: (receipt) => ask('verify', { receipt }) };
}
