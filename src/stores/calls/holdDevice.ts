import type { Cancel } from '@farline/common/cancel';
import { ignore } from '@farline/common/ignore';

import type { Shell } from '../shell';
import type { ActiveCall } from './callState';

export function recordOf(active: ActiveCall) {
  return active.record.getState().record;
}

/** A lobby does not count, and nor does a call that has ended. */
export function isUnderWay(active: ActiveCall): boolean {
  const { phase } = active.call.store.getState();
  const needsNoLobby = active.type === 'phone' || recordOf(active) !== null;

  return needsNoLobby ? phase !== 'ended' : phase === 'joined';
}

function farEndRings(active: ActiveCall): boolean {
  const record = recordOf(active);

  return record?.direction === 'out' && record.status === 'ringing' && record.ringingAt !== null;
}

/** Gives a call the device's audio, screen and background time, until cancelled. */
export function holdDevice({ services, t }: Shell, active: ActiveCall, withVideo: boolean): Cancel {
  const { callAudio, systemCalls } = services;
  const { media } = active.call;
  let ringback = false;
  let lowCredit = false;

  function showOngoing(): void {
    const { microphone, camera, muted } = media.store.getState();

    // Without the system's interface, the call still goes on while the app is in front.
    systemCalls
      .showOngoing({
        callId: active.id,
        title: active.title,
        microphone: microphone !== null,
        camera: camera !== null,
        muted,
        texts: {
          channel: t('system.ongoingChannel'),
          body: t('system.ongoing'),
          hangUp: t('call.hangUp'),
        },
      })
      .catch(ignore);
  }

  function followRingback(): void {
    if (ringback === farEndRings(active)) return;

    ringback = !ringback;
    callAudio.setRingback(ringback);
  }

  /** With the phone at the ear, only sound and vibration get through, whatever the settings. */
  function warnOfLowCredit(): void {
    if (lowCredit === (recordOf(active)?.lowCredit ?? false)) return;

    lowCredit = !lowCredit;
    if (!lowCredit) return;

    services.tones.playWarning();
    services.haptics.warn();
  }

  showOngoing();
  callAudio.start(withVideo ? 'video' : 'voice');

  const subscriptions = [
    services.keepAwake(),
    active.record.subscribe(followRingback),
    active.record.subscribe(warnOfLowCredit),

    media.store.subscribe(showOngoing),
  ];

  return () => {
    subscriptions.forEach((cancel) => cancel());
    callAudio.stop({ busyTone: recordOf(active)?.endReason === 'busy' });
    systemCalls.dismiss(active.id).catch(ignore);
  };
}
