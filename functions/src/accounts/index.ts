import { deleteAccount } from './deleteAccount';
import { openAccount } from './openAccount';
import { purgeAccount, sweepDeletedAccounts } from './purge';

export const handlers = { openAccount, deleteAccount };

export const tasks = { purgeAccount };

export const sweeps = [sweepDeletedAccounts];
