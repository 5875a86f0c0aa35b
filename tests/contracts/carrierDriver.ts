import type { IncomingHttpHeaders } from 'node:http';

import type { Carrier, CarrierEvent } from '../../functions/src/seams/carrier';
import { eventually } from '../support/eventually';

/** The outside world, as the carrier's contract needs it. */
export interface CarrierDriver {
  /** Phones that always do the same, and one that can call and text. */
  numbers: Record<'answers' | 'neverAnswers' | 'busy' | 'failed' | 'caller', string>;
  /** An area code with numbers to rent. */
  areaCode: string;
  createOffer(): Promise<string>;
  /** The requests that the carrier has sent to the events address during this test. */
  webhooks(): { body: Buffer; headers: IncomingHttpHeaders }[];
  /** What the called phone has been shown and sent. */
  farEndOf(callId: string): Promise<{ from: string | null; digits: string }>;
  /** If sent to voicemail, the caller speaks for `messageSeconds` and hangs up. */
  dial(call: { from: string | null; to: string; messageSeconds?: number }): Promise<OutsideCaller>;
  sendText(text: { from: string; to: string; body: string }): Promise<void>;
  /** Waits, or moves the carrier's clock if it has one. */
  passTime(ms: number): Promise<void>;
}

export interface OutsideCaller {
  hearsBusy(): Promise<boolean>;
  hangUp(): Promise<void>;
}

export interface CarrierUnderTest {
  carrier: Carrier;
  driver: CarrierDriver;
}

/** The first event of this type, read through the adapter as the functions would read it. */
export function firstEvent({ carrier, driver }: CarrierUnderTest, type: CarrierEvent['type']) {
  return eventually(`a signed "${type}" event`, () =>
    driver
      .webhooks()
      .map(({ body, headers }) => carrier.verifyEvent(body, headers))
      .find((event) => event?.type === type)
  );
}
