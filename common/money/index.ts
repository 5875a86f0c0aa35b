export { allowanceAt, includedSecondsLeft, nextAllowanceReset } from './allowance';
export { affordableMinutes, affordableSeconds, billedMinutes, callCostCents } from './cost';
export { formatDollars, formatRate } from './format';
