// Remakes the app's sounds. Needs sox and lame.

import { execFileSync } from 'node:child_process';

import { keyToneFile, WARNING_TONE_FILE } from '../src/services/tones/toneFiles';

/** The Xcode project takes the same files from here. */
const DIRECTORY = 'android/app/src/main/res/raw';

const KEYPAD_ROWS = [
  { hertz: 697, keys: '123' },
  { hertz: 770, keys: '456' },
  { hertz: 852, keys: '789' },
  { hertz: 941, keys: '*0#' },
];
const KEYPAD_COLUMNS_HERTZ = [1209, 1336, 1477];

interface Beeps {
  hertz: [number, number];
  seconds: number;
  pauseSeconds?: number;
  times?: number;
}

function synthesize(
  { hertz: [low, high], seconds, pauseSeconds = 0, times = 1 }: Beeps,
  output: string
) {
  const format = '--no-dither --null --rate 16000 --bits 16';
  const effects = [
    `synth ${seconds} sine ${low} sine ${high}`,
    'remix 1,2 gain -9',
    // Without a fade, each beep starts and ends with a click.
    `fade 0.005 ${seconds}`,
    `pad 0 ${pauseSeconds} repeat ${times - 1}`,
  ];

  return execFileSync('sox', [format, output, ...effects].join(' ').split(' '));
}

function writeWav(file: string, beeps: Beeps) {
  synthesize(beeps, `${DIRECTORY}/${file}`);
}

function writeMp3(file: string, beeps: Beeps) {
  const input = synthesize(beeps, '--type raw --encoding signed -');

  execFileSync('lame', ['--quiet', '-r', '-s', '16', '-m', 'm', '-', `${DIRECTORY}/${file}`], {
    input,
  });
}

for (const row of KEYPAD_ROWS) {
  KEYPAD_COLUMNS_HERTZ.forEach((columnHertz, column) => {
    writeWav(keyToneFile(row.keys.charAt(column)), {
      hertz: [row.hertz, columnHertz],
      seconds: 0.15,
    });
  });
}

writeWav(WARNING_TONE_FILE, { hertz: [880, 1320], seconds: 0.15, pauseSeconds: 0.1, times: 3 });

// react-native-incall-manager looks for these two names. They are North America's tones.
writeMp3('incallmanager_ringback.mp3', { hertz: [440, 480], seconds: 2, pauseSeconds: 4 });
writeMp3('incallmanager_busytone.mp3', {
  hertz: [480, 620],
  seconds: 0.5,
  pauseSeconds: 0.5,
  times: 3,
});
