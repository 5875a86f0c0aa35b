import { RECONNECT_MS } from '@farline/common/api/limits';

import type { LegListener, MediaLeg } from './mediaLeg';
import { NO_MEDIA } from './testNumbers';

/** The Farline user's end of a call, or the outside phone's. */
export type Side = 'device' | 'outside';

interface CallAudioOptions {
  openLeg(offer: string, listener: LegListener): Promise<MediaLeg>;
  onSound(callId: string, from: Side, frame: Buffer): void;
  onLost(callId: string, side: Side): void;
}

interface Line {
  legs: Map<Side, MediaLeg>;
  answersByOffer: Map<string, Promise<string>>;
  isReleased: boolean;
}

/** Each call's audio connections, one for each side. */
export function createCallAudio({ openLeg, onSound, onLost }: CallAudioOptions) {
  const lines = new Map<string, Line>();

  function lineOf(callId: string): Line {
    const line: Line = lines.get(callId) ?? {
      legs: new Map(),
      answersByOffer: new Map(),
      isReleased: false,
    };
    lines.set(callId, line);

    return line;
  }

  async function openWatchedLeg(callId: string, side: Side, offer: string): Promise<MediaLeg> {
    // Real time, because no packets arrive during a jump of the movable clock.
    const lossTimer = setTimeout(() => onLost(callId, side), RECONNECT_MS).unref();

    try {
      const leg = await openLeg(offer, {
        onConnectionCheck: () => lossTimer.refresh(),
        onSound(frame) {
          lossTimer.refresh();
          onSound(callId, side, frame);
        },
      });

      return {
        ...leg,
        close() {
          clearTimeout(lossTimer);
          return leg.close();
        },
      };
    } catch (error) {
      clearTimeout(lossTimer);
      throw error;
    }
  }

  async function replaceLeg(callId: string, side: Side, offer: string) {
    const leg = await openWatchedLeg(callId, side, offer);
    const { legs, isReleased } = lineOf(callId);

    if (isReleased) {
      await leg.close();
    } else {
      const replaced = legs.get(side);
      legs.set(side, leg);
      await replaced?.close();
    }

    return leg.answer;
  }

  async function release(callId: string) {
    const line = lineOf(callId);
    const legs = [...line.legs.values()];

    line.isReleased = true;
    line.legs.clear();
    await Promise.all(legs.map((leg) => leg.close()));
  }

  return {
    /** Gives the WebRTC answer. A new offer replaces that side's connection; a repeat does not. */
    async connect(callId: string, side: Side, offer: string) {
      if (offer === NO_MEDIA) return NO_MEDIA;

      const { answersByOffer } = lineOf(callId);
      const answer = answersByOffer.get(offer) ?? replaceLeg(callId, side, offer);
      answersByOffer.set(offer, answer);

      return answer;
    },

    play: (callId: string, to: Side, frame: Buffer) => lineOf(callId).legs.get(to)?.play(frame),
    release,
    stop: () => Promise.all([...lines.keys()].map(release)),
  };
}
