import type { Cancel } from '@farline/common/cancel';
import { createStore } from 'zustand/vanilla';

const CHIME_HERTZ = [880, 660, 880, 660];
const NOTE_SECONDS = 0.25;
const REPEAT_MS = 2500;

/** Browsers allow sound only after a tap, so `store` says whether a ring would be heard. */
export function createRinger() {
  const audio = new AudioContext();
  const volume = new GainNode(audio, { gain: 0.3 });
  volume.connect(audio.destination);

  const store = createStore(() => ({ audible: audio.state === 'running' }));
  audio.onstatechange = () => store.setState({ audible: audio.state === 'running' });

  function chime(): void {
    if (audio.state !== 'running') return;

    CHIME_HERTZ.forEach((frequency, index) => {
      const note = new OscillatorNode(audio, { frequency });

      note.connect(volume);
      note.start(audio.currentTime + index * NOTE_SECONDS);
      note.stop(audio.currentTime + (index + 1) * NOTE_SECONDS);
    });
  }

  return {
    store,
    allowSound: () => audio.resume(),
    close: () => audio.close(),

    ring(): Cancel {
      const timer = setInterval(chime, REPEAT_MS);
      chime();

      return () => clearInterval(timer);
    },
  };
}
