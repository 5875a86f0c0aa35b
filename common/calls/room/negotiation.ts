import type { Candidate, PeerSignal } from '../../api/seats';
import type { PeerConnection } from '../webRtc';
import { inOneStream, withFewCodecs } from './sdp';

/** Candidates come in bursts, and each signal is a function call. */
const CANDIDATE_BATCH_MS = 15;

const MOST_EARLY_BATCHES = 20;

type Candidates = Extract<PeerSignal, { type: 'candidates' }>;

/** One connection's offers, answers and candidates. Calls must not overlap. */
export interface Negotiation {
  round(): number;
  makeOffer(): Promise<void>;
  receive(signal: PeerSignal): Promise<void>;
  /** Takes the offer, with the candidates found so far, to send it by other means. */
  takeOffer(): PeerSignal | null;
  /** Nothing is sent until this names a recipient. */
  sendWith(send: (signal: PeerSignal) => void): void;
  stop(): void;
}

export function createNegotiation(
  connection: PeerConnection,
  beforeAnswer: () => Promise<void>
): Negotiation {
  let round = 0;
  let firstRound = 0;
  let remoteRound = 0;
  let send: ((signal: PeerSignal) => void) | null = null;
  let unsentDescription: 'offer' | 'answer' | null = null;
  let unsentCandidates: Candidate[] = [];
  let early: Candidates[] = [];
  let batchTimer: ReturnType<typeof setTimeout> | undefined;

  function takeDescription(): PeerSignal | null {
    const type = unsentDescription;
    const sdp = connection.localDescription?.sdp;
    if (!type || !sdp) return null;

    // The description already holds every candidate found so far.
    unsentDescription = null;
    unsentCandidates = [];

    return type === 'offer'
      ? { type, round, sdp: withFewCodecs(sdp), firstRound }
      : { type, round, sdp };
  }

  function flush(): void {
    clearTimeout(batchTimer);
    batchTimer = undefined;
    if (!send) return;

    const description = takeDescription();
    if (description) send(description);

    const candidates = unsentCandidates.splice(0);
    if (candidates.length > 0) send({ type: 'candidates', round, candidates });
  }

  function flushSoon(): void {
    batchTimer ??= setTimeout(flush, CANDIDATE_BATCH_MS);
  }

  async function describeSelf(type: 'offer' | 'answer', { sdp = '' }: { sdp?: string }) {
    await connection.setLocalDescription({ type, sdp });
    unsentDescription = type;
    flush();
  }

  async function addCandidates(batch: Candidates): Promise<void> {
    if (batch.round > remoteRound) early = [...early, batch].slice(-MOST_EARLY_BATCHES);
    if (batch.round !== remoteRound) return;

    // One unusable candidate must not cost the others.
    await Promise.allSettled(batch.candidates.map((one) => connection.addIceCandidate(one)));
  }

  async function describePeer(signal: Extract<PeerSignal, { sdp: string }>): Promise<void> {
    await connection.setRemoteDescription({ type: signal.type, sdp: inOneStream(signal.sdp) });
    round = remoteRound = signal.round;

    await Promise.all(early.splice(0).map(addCandidates));
  }

  connection.addEventListener('icecandidate', ({ candidate: found }) => {
    if (!found?.candidate) return;

    const { candidate, sdpMid = null, sdpMLineIndex = null } = found;
    unsentCandidates.push({ candidate, sdpMid, sdpMLineIndex });
    flushSoon();
  });

  return {
    round: () => round,
    takeOffer: takeDescription,

    async makeOffer() {
      const offer = await connection.createOffer({ iceRestart: round > 0 });

      // Counted from the clock, so that a replacement connection's rounds are later still.
      round = Math.max(round + 1, Date.now());
      firstRound ||= round;
      await describeSelf('offer', offer);
    },

    async receive(signal) {
      if (signal.type === 'candidates') await addCandidates(signal);

      if (signal.type === 'answer' && signal.round === round && remoteRound < round) {
        await describePeer(signal);
      }

      if (signal.type === 'offer' && signal.round > round) {
        await describePeer(signal);
        await beforeAnswer();
        await describeSelf('answer', await connection.createAnswer());
      }
    },

    sendWith(recipient) {
      send = recipient;
      flush();
    },

    stop() {
      send = null;
      clearTimeout(batchTimer);
    },
  };
}
