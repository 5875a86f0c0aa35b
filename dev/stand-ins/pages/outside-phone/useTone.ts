import { useEffect } from 'preact/hooks';

// North American call progress tones. A busy signal gives up by itself.
const TONES = {
  ringing: { hertz: [440, 480], onSeconds: 2, everySeconds: 6, times: 10 },
  busy: { hertz: [480, 620], onSeconds: 0.5, everySeconds: 1, times: 4 },
};

const VOLUME = 0.08;

export function useTone(name: keyof typeof TONES | null) {
  useEffect(() => {
    if (!name) return;

    const { hertz, onSeconds, everySeconds, times } = TONES[name];
    const context = new AudioContext();
    const volume = new GainNode(context, { gain: 0 });
    volume.connect(context.destination);

    for (const frequency of hertz) {
      const oscillator = new OscillatorNode(context, { frequency });
      oscillator.connect(volume);
      oscillator.start();
    }

    for (let burst = 0; burst < times; burst += 1) {
      volume.gain.setValueAtTime(VOLUME, burst * everySeconds);
      volume.gain.setValueAtTime(0, burst * everySeconds + onSeconds);
    }

    return () => void context.close();
  }, [name]);
}
