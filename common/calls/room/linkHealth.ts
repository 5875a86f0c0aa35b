import { RECONNECT_MS } from '../../api/limits';
import { ignore } from '../../ignore';
import { RESTART_MS, type PeerLink } from './peerLink';
import { createTrafficJudge, sampleTraffic, TRAFFIC_CHECK_MS } from './traffic';

const FIRST_CONNECTION_RETRY_MS = 6000;
const SLOWEST_RETRY_MS = 20_000;

export interface Health {
  /** `failed` never connected and keeps trying. `gone` did connect, and has been given up. */
  status: 'connecting' | 'connected' | 'reconnecting' | 'failed' | 'gone';
  speaking: boolean;
  weak: boolean;
}

export interface LinkHealth {
  current(): Health;
  /** Call when the connection's state changes. */
  review(): void;
  stop(): void;
}

/**
 * Watches a link's traffic and restarts it when none arrives. ICE itself takes seconds longer to
 * notice, and says nothing until then.
 */
export function watchLinkHealth(link: PeerLink, onChange: (was: Health) => void): LinkHealth {
  const judge = createTrafficJudge();

  let health: Health = { status: 'connecting', speaking: false, weak: false };
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let patienceTimer: ReturnType<typeof setTimeout> | undefined;
  let audioPackets = 0;
  let stopped = false;

  function update(change: Partial<Health>): void {
    const was = health;

    health = { ...health, ...change };
    onChange(was);
  }

  /** The waits grow, so that on a slow network an offer is not overtaken for ever. */
  function restartAfter(waitMs: number): void {
    retryTimer = setTimeout(() => {
      link.restart();
      restartAfter(Math.min(waitMs * 1.5, SLOWEST_RETRY_MS));
    }, waitMs);
  }

  function keepTrying(firstWaitMs: number, otherwise: 'failed' | 'gone'): void {
    restartAfter(firstWaitMs);
    patienceTimer = setTimeout(() => update({ status: otherwise }), RECONNECT_MS);
  }

  function stopTrying(): void {
    clearTimeout(retryTimer);
    clearTimeout(patienceTimer);
  }

  const hasConnected = () => ['connected', 'reconnecting'].includes(health.status);

  async function checkTraffic(): Promise<void> {
    if (!hasConnected()) return;

    const sample = await sampleTraffic(link.connection);
    if (stopped) return;

    const { cutOff, speaking, weak } = judge(sample);

    // A listener sends no audio, but their WebRTC acknowledges a ping even in a sleeping tab.
    if (!cutOff && sample.packetsReceived === audioPackets) link.say({ type: 'ping' });
    audioPackets = sample.packetsReceived;

    if (!cutOff && health.status === 'reconnecting') {
      link.sendWholePicture();
      stopTrying();
    }

    if (cutOff && health.status === 'connected') {
      if (!link.isRestarting()) link.restart();
      keepTrying(RESTART_MS, 'gone');
    }

    update({ status: cutOff ? 'reconnecting' : 'connected', speaking, weak });
  }

  // A report that cannot be read is made good by the next check.
  const trafficTimer = setInterval(() => void checkTraffic().catch(ignore), TRAFFIC_CHECK_MS);
  keepTrying(FIRST_CONNECTION_RETRY_MS, 'failed');

  return {
    current: () => health,

    review() {
      if (hasConnected() || link.connection.connectionState !== 'connected') return;

      stopTrying();
      update({ status: 'connected' });
    },

    stop() {
      stopped = true;
      stopTrying();
      clearInterval(trafficTimer);
    },
  };
}
