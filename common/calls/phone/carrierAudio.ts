import { Refusal } from '../../api/errors';
import { RECONNECT_MS } from '../../api/limits';
import { ignore } from '../../ignore';
import type { Network } from '../../network';
import type { LocalMedia } from '../localMedia';
import type { MediaPlatform } from '../media';
import type { Track } from '../webRtc';
import { openAudioLine, type AudioLine } from './audioLine';

/** A new try replaces the last, so each needs time to connect on a slow network. */
const RETRY_MS = 6000;

/** Takes this device's offer to the carrier, and brings back its answer. */
export type Exchange = (offer: string) => Promise<{ answer: string }>;

interface CarrierAudioOptions {
  platform: MediaPlatform;
  network: Network;
  media: LocalMedia;
  exchangeAgain: Exchange;
  onRemoteAudio(track: Track | null): void;
  onReconnecting(reconnecting: boolean): void;
  onLost(): void;
}

/** Keeps a call's audio connected, replacing the line when the device's network drops or moves. */
export function createCarrierAudio(options: CarrierAudioOptions) {
  const { platform, network, media } = options;

  let line: AudioLine | null = null;
  let established = false;
  let closed = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let stopReconnecting: (() => void) | null = null;

  const microphone = () => media.store.getState().microphone?.track ?? null;

  async function connect(exchange: Exchange): Promise<void> {
    const opened = await openAudioLine(platform, microphone(), setConnected);

    line?.close();
    line = opened;

    if (closed) {
      opened.close();
      throw new Refusal('call-ended');
    }

    const { answer } = await exchange(opened.offer);
    if (closed || line !== opened) return;

    await opened.accept(answer);
    established = true;
    options.onRemoteAudio(opened.remoteAudio);
  }

  // A try that fails is followed by another, until the time is up.
  function reconnect(): void {
    clearTimeout(retryTimer);
    retryTimer = setTimeout(reconnect, RETRY_MS);
    connect(options.exchangeAgain).catch(ignore);
  }

  function setConnected(connected: boolean): void {
    if (connected) return stopReconnecting?.();
    if (closed || !established || stopReconnecting) return;

    retryTimer = setTimeout(reconnect, 0);
    const giveUpTimer = setTimeout(options.onLost, RECONNECT_MS);
    options.onReconnecting(true);

    stopReconnecting = () => {
      clearTimeout(retryTimer);
      clearTimeout(giveUpTimer);
      stopReconnecting = null;
      options.onReconnecting(false);
    };
  }

  const subscriptions = [
    network.watchOnline((online) => {
      if (!online) setConnected(false);
    }),

    network.onRouteChange(() => {
      setConnected(false);
      if (established) reconnect();
    }),

    // A line that has closed meanwhile no longer needs the microphone.
    media.store.subscribe(() => void line?.send(microphone()).catch(ignore)),
  ];

  return {
    connect,

    close(): void {
      closed = true;
      subscriptions.forEach((cancel) => cancel());
      stopReconnecting?.();
      line?.close();
    },
  };
}
