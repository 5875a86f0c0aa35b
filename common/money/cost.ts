/** A minute that has begun is a whole minute. Time still inside an allowance may be negative. */
export function billedMinutes(seconds: number): number {
  return Math.ceil(Math.max(0, seconds) / 60);
}

export function callCostCents(seconds: number, centsPerMinute: number): number {
  return billedMinutes(seconds) * centsPerMinute;
}

export function affordableMinutes(balanceCents: number, centsPerMinute: number): number {
  return Math.floor(balanceCents / centsPerMinute);
}

/** How long a call may last from answer: its included seconds, then the minutes of credit. */
export function affordableSeconds(
  balanceCents: number,
  call: { centsPerMinute: number; includedSeconds: number }
): number {
  return call.includedSeconds + affordableMinutes(balanceCents, call.centsPerMinute) * 60;
}
