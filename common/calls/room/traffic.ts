import type { PeerConnection } from '../webRtc';

export const TRAFFIC_CHECK_MS = 330;

const CHECKS_UNTIL_CUT_OFF = 3;
const CHECKS_STILL_SPEAKING = 3;
const CHECKS_REMEMBERED = 20;

const SPEAKING_LEVEL = 0.02;
const WEAK_LOSS = 0.05;
const WEAK_BITS_PER_SECOND = 100_000;

export interface TrafficSample {
  bytesReceived: number;
  audioLevel: number;
  packetsReceived: number;
  packetsLost: number;
  /** What the sender estimates that the path can carry. */
  uploadBitsPerSecond: number;
}

export interface Traffic {
  /** Nothing at all arrives. A person who is silent, or whose line is lossy, is not cut off. */
  cutOff: boolean;
  speaking: boolean;
  weak: boolean;
}

export async function sampleTraffic(connection: PeerConnection): Promise<TrafficSample> {
  const entries: Record<string, unknown>[] = [];
  (await connection.getStats()).forEach((entry) => entries.push(entry));

  const read = (type: string, field: string, absent = 0) =>
    Number(entries.find((entry) => entry.type === type && field in entry)?.[field] ?? absent);

  // Firefox before 154 reports no transport.
  const bytesOnAllPaths = entries
    .filter((entry) => entry.type === 'candidate-pair')
    .reduce((sum, path) => sum + Number(path.bytesReceived ?? 0), 0);

  return {
    bytesReceived: read('transport', 'bytesReceived', bytesOnAllPaths),
    audioLevel: read('inbound-rtp', 'audioLevel'),
    packetsReceived: read('inbound-rtp', 'packetsReceived'),
    packetsLost: read('inbound-rtp', 'packetsLost'),
    uploadBitsPerSecond: read('candidate-pair', 'availableOutgoingBitrate', Infinity),
  };
}

/** Gives a function that takes each new sample, and judges the line from the last few seconds. */
export function createTrafficJudge(): (sample: TrafficSample) => Traffic {
  let samples: TrafficSample[] = [];

  return (latest) => {
    samples = [latest, ...samples].slice(0, CHECKS_REMEMBERED);

    const oldest = samples[samples.length - 1] ?? latest;
    const lost = latest.packetsLost - oldest.packetsLost;
    const expected = lost + latest.packetsReceived - oldest.packetsReceived;

    const cutOff = samples[CHECKS_UNTIL_CUT_OFF]?.bytesReceived === latest.bytesReceived;
    const recent = samples.slice(0, CHECKS_STILL_SPEAKING);

    return {
      cutOff,
      speaking: !cutOff && recent.some((sample) => sample.audioLevel > SPEAKING_LEVEL),
      weak: lost > expected * WEAK_LOSS || latest.uploadBitsPerSecond < WEAK_BITS_PER_SECOND,
    };
  };
}
