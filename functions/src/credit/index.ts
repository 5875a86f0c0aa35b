import { topUp } from './topUp';

export const handlers = { topUp };
