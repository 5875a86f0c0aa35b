const KEY_NAMES: Partial<Record<string, string>> = { '*': 'star', '#': 'hash' };

export const WARNING_TONE_FILE = 'tone_warning.wav';

export const keyToneFile = (key: string) => `tone_${KEY_NAMES[key] ?? key}.wav`;
