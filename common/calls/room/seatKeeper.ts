import { errorCodeOf } from '../../api/errors';
import { SEAT_RENEWAL_MS } from '../../api/limits';
import type { Lease } from '../../api/seats';
import type { CallFunction } from '../../backend/functionCalls';

const RETRY_MS = 2000;

export interface SeatListeners {
  onRenewed(lease: Lease): void;
  onUnreachable(since: number): void;
  onLost(): void;
}

/** Renews the seat and its token for as long as the call lasts. */
export function keepSeat(call: CallFunction, first: Lease, listeners: SeatListeners) {
  let lease = first;
  let timer = setTimeout(renew, SEAT_RENEWAL_MS);
  let askingSince: number | null = null;
  let stopped = false;

  function renewAfter(waitMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(renew, waitMs);
  }

  function renew(): void {
    askingSince ??= Date.now();

    // A request on a dead network hangs, so the next try does not wait for this one to fail.
    renewAfter(RETRY_MS);
    if (Date.now() - askingSince >= RETRY_MS) listeners.onUnreachable(askingSince);

    call('renewSeat', { token: lease.token }).then(
      (renewed) => {
        if (stopped || renewed.self.renewedAt < lease.self.renewedAt) return;

        lease = renewed;
        askingSince = null;
        renewAfter(SEAT_RENEWAL_MS);
        listeners.onRenewed(renewed);
      },
      (error: unknown) => {
        if (!stopped && errorCodeOf(error) === 'seat-lost') listeners.onLost();
      }
    );
  }

  return {
    lease: () => lease,
    /** Also the way to find out whether the server can still be reached. */
    renewNow: renew,

    stop(): void {
      stopped = true;
      clearTimeout(timer);
    },
  };
}
