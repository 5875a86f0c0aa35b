export const KEYPAD_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['*', '0', '#'],
];

/** The keys that are drawn as icons, and named for screen readers by a key in call.json. */
export const SYMBOL_KEYS: Record<string, { icon: 'asterisk' | 'hash'; name: 'star' | 'hash' }> = {
  '*': { icon: 'asterisk', name: 'star' },
  '#': { icon: 'hash', name: 'hash' },
};
