import { logoPath } from './logo';

const HANDSET =
  'M5 3.5h3l2 5-2.3 1.7a13 13 0 0 0 6.1 6.1L15.5 14l5 2v3a1.8 1.8 0 0 1-2 1.8A17 17 0 0 1 3.2 5.5 1.8 1.8 0 0 1 5 3.5z';
const MICROPHONE =
  'M12 2.5a3 3 0 0 0-3 3V11a3 3 0 0 0 6 0V5.5a3 3 0 0 0-3-3zM5 11a7 7 0 0 0 14 0M12 18v3.5';
const CAMERA =
  'M4 6h9.5a2 2 0 0 1 2 2v8a2 2 0 0 1-2 2H4a2 2 0 0 1-2-2V8a2 2 0 0 1 2-2zM15.5 11 22 7.5v9L15.5 13';
const CIRCLE = 'M12 2.5a9.5 9.5 0 1 0 0 19 9.5 9.5 0 0 0 0-19z';
const PADLOCK = 'M6 11h12a1 1 0 0 1 1 1v8a1 1 0 0 1-1 1H6a1 1 0 0 1-1-1v-8a1 1 0 0 1 1-1z';
const WAVES = 'M2 9a15 15 0 0 1 20 0M5.5 12.8a10 10 0 0 1 13 0M9 16.4a5 5 0 0 1 6 0M12 20v.1';
const SLASH = 'M3 3l18 18';

export const ICON_STROKE = 2.5;

/** Outlines on a 24-point grid, drawn with round caps and joins. */
export const iconPaths = {
  logo: logoPath,
  phone: HANDSET,
  hangUp: 'M2 13c5.5-5.3 14.5-5.3 20 0l-2.3 3.2-4.2-1.7v-2.3a12 12 0 0 0-7 0v2.3l-4.2 1.7z',
  microphone: MICROPHONE,
  microphoneOff: MICROPHONE + SLASH,
  camera: CAMERA,
  cameraOff: CAMERA + SLASH,
  switchCamera: 'M4 10a8.2 8.2 0 0 1 15-2.2M20 3v5h-5M20 14a8.2 8.2 0 0 1-15 2.2M4 21v-5h5',
  speaker: 'M3 9.5h3.5L11 5.5v13l-4.5-4H3zM15 9a4.5 4.5 0 0 1 0 6M18.2 6a8.5 8.5 0 0 1 0 12',
  screen: 'M3 4h18v13H3zM8 21h8M12 13.5v-6M9.5 10 12 7.5l2.5 2.5',
  chat: 'M5 4h14a2 2 0 0 1 2 2v9a2 2 0 0 1-2 2H8l-5 4V6a2 2 0 0 1 2-2z',
  person: 'M12 3a4 4 0 1 0 0 8 4 4 0 0 0 0-8zM4 21a8 6.5 0 0 1 16 0',
  people:
    'M9 4a3.5 3.5 0 1 0 0 7 3.5 3.5 0 0 0 0-7zM2 20a7 5.5 0 0 1 14 0M16.5 4.5a3.5 3.5 0 0 1 0 6M19 15a6 6 0 0 1 3 5',
  addPerson: 'M9 3a4 4 0 1 0 0 8 4 4 0 0 0 0-8zM2 21a7 6.5 0 0 1 14 0M19 8v6M16 11h6',
  settings: 'M3 6h9M18 6h3M15 3.5v5M3 12h3M12 12h9M9 9.5v5M3 18h10M19 18h2M16 15.5v5',
  keypad:
    'M5 4h1v1H5zM11.5 4h1v1h-1zM18 4h1v1h-1zM5 9.5h1v1H5zM11.5 9.5h1v1h-1zM18 9.5h1v1h-1zM5 15h1v1H5zM11.5 15h1v1h-1zM18 15h1v1h-1zM11.5 20.5h1v1h-1z',
  backspace: 'M8 5h13v14H8l-6-7zM11.5 9.5l5 5M16.5 9.5l-5 5',
  asterisk: 'M12 4v16M5 8l14 8M19 8 5 16',
  hash: 'M4.5 9h16M3.5 15h16M10 4 8 20M16 4l-2 16',
  paste: 'M8 5H5v16h14V5h-3M8.5 3h7v4h-7z',
  copy: 'M9 9h12v12H9zM5 15H3V3h12v2',
  link: 'M10 14a4.5 4.5 0 0 0 6.4 0l3.2-3.2a4.5 4.5 0 0 0-6.4-6.4L12 5.6M14 10a4.5 4.5 0 0 0-6.4 0l-3.2 3.2a4.5 4.5 0 0 0 6.4 6.4l1.2-1.2',
  share: 'M12 15V3M7.5 7.5 12 3l4.5 4.5M4 13v8h16v-8',
  external: 'M14 3h7v7M21 3 11 13M18 14v7H3V6h7',
  mail: 'M3 5h18v14H3zM3.5 6l8.5 7 8.5-7',
  bell: 'M6 9a6 6 0 0 1 12 0c0 5 2 7 2.5 8h-17C4 16 6 14 6 9zM10 21h4',
  voicemail: 'M6 8a4 4 0 1 0 0 8 4 4 0 0 0 0-8zM18 8a4 4 0 1 0 0 8 4 4 0 0 0 0-8zM6 16h12',
  incoming: 'M18 6 6 18M6 8v10h10',
  outgoing: 'M6 18 18 6M8 6h10v10',
  clock: `${CIRCLE}M12 7v5l3.5 2`,
  block: `${CIRCLE}M5.5 5.5l13 13`,
  info: `${CIRCLE}M12 11.5v5M12 7.5v.1`,
  globe: `${CIRCLE}M2.5 12h19M12 2.5c-5 5-5 14 0 19 5-5 5-14 0-19z`,
  warning: 'M12 3 2 20.5h20zM12 10v4M12 17.3v.1',
  lock: `${PADLOCK}M8 11V7a4 4 0 0 1 8 0v4`,
  unlock: `${PADLOCK}M8 11V7a4 4 0 0 1 7.7-1.5`,
  offline: WAVES + SLASH,
  vibrate: 'M8 3h8v18H8zM3.5 8v8M20.5 8v8',
  wallet: 'M3 5h18v14H3zM3 10h18M7 15h3',
  star: 'm12 2.8 2.9 5.9 6.4.9-4.6 4.6 1.1 6.4-5.8-3-5.8 3 1.1-6.4-4.6-4.6 6.4-.9z',
  search: 'M10.5 3.5a7 7 0 1 0 0 14 7 7 0 0 0 0-14zM16 16l5 5',
  eye: 'M2 12c5-9 15-9 20 0-5 9-15 9-20 0zM12 9.5a2.5 2.5 0 1 0 0 5 2.5 2.5 0 0 0 0-5z',
  edit: 'm16.5 3.5 4 4L8 20l-5 1 1-5z',
  trash: 'M3.5 6.5h17M9 6V3h6v3M5.5 7l1 14h11l1-14M10 11v6M14 11v6',
  signOut: 'M10 3H4v18h6M10 12h11M16.5 7.5 21 12l-4.5 4.5',
  play: 'M7 4v16l13-8z',
  pause: 'M8 5v14M16 5v14',
  plus: 'M12 4v16M4 12h16',
  check: 'm4 12.5 5.5 5.5L20 6.5',
  close: 'M5 5l14 14M19 5 5 19',
  more: 'M4.5 11.5h1v1h-1zM11.5 11.5h1v1h-1zM18.5 11.5h1v1h-1z',
  back: 'm15 4-8 8 8 8',
  forward: 'm9 5 7 7-7 7',
  down: 'm5 9 7 7 7-7',
} as const;

export type IconName = keyof typeof iconPaths;
