import type { Permissions } from './permissions';

/** Metro picks the platform's file. */
export const phonePermissions: Permissions;
