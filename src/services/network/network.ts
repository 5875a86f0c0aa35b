export type { Network } from '@farline/common/network';
