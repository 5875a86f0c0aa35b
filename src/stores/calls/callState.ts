import type { CallRecord } from '@farline/common/api/documents';
import type { PhoneCall } from '@farline/common/calls/phone/phoneCall';
import type { RoomCall } from '@farline/common/calls/room/roomCall';
import type { StoreApi } from 'zustand/vanilla';

interface Active {
  /** What the system's call interface knows it by. For a ring, that is the call record's id. */
  id: string;
  title: string;
  /** The server's record as it stands now. It stays null for a visit by link. */
  record: Omit<StoreApi<{ record: CallRecord | null }>, 'setState'>;
  /** Hangs up and lets go of everything. */
  close(): void;
}

export interface ActiveRoom extends Active {
  type: 'room';
  call: RoomCall;
}

export interface ActivePhoneCall extends Active {
  type: 'phone';
  call: PhoneCall;
}

export type ActiveCall = ActiveRoom | ActivePhoneCall;

export interface CallState {
  /** The call on screen, from its lobby to its closing words. */
  active: ActiveCall | null;
  /** True while the active call holds the device's audio. */
  live: boolean;
  speaker: boolean;
}
