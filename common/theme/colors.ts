export interface Palette {
  page: string;
  panel: string;
  text: string;
  supportingText: string;
  accent: string;
  /** Text on a fill of accent, green or red. */
  onFill: string;
  /** The controls strip and selected rows. */
  tint: string;
  header: string;
  onHeader: string;
  green: string;
  orange: string;
  red: string;
  outline: string;
  separator: string;
}

export const lightPalette: Palette = {
  page: '#FFFFFF',
  panel: '#F5F5F5',
  text: '#1A1A1A',
  supportingText: '#424242',
  accent: '#0D47A1',
  onFill: '#FFFFFF',
  tint: '#E9F0FB',
  header: '#0D47A1',
  onHeader: '#FFFFFF',
  green: '#17541B',
  orange: '#8B2508',
  red: '#9A1212',
  outline: '#757575',
  separator: '#E0E0E0',
};

export const darkPalette: Palette = {
  page: '#121212',
  panel: '#1E1E1E',
  text: '#E8E8E8',
  supportingText: '#B8B8B8',
  accent: '#8AB6FF',
  onFill: '#121212',
  tint: '#16213A',
  header: '#10264D',
  onHeader: '#FFFFFF',
  green: '#81C784',
  orange: '#FFB74D',
  red: '#EF9A9A',
  outline: '#8A8A8A',
  separator: '#2C2C2C',
};

/** Calls look the same in light and dark mode, since they sit on video. */
export const callColors = {
  page: '#121212',
  tile: '#24272C',
  /** Dark enough that white text keeps 7:1 over a white picture. */
  scrim: 'rgba(0, 0, 0, 0.72)',
  text: '#FFFFFF',
  supportingText: '#D0D0D0',
  control: '#3A3D42',
  controlOn: '#FFFFFF',
  onControlOn: '#121212',
  answer: '#1B5E20',
  hangUp: '#A31515',
  speaking: '#81C784',
  warning: '#FFB74D',
};

export const avatarFills = [
  '#0D47A1',
  '#4A148C',
  '#880E4F',
  '#004D40',
  '#1B5E20',
  '#8B2508',
  '#37474F',
  '#4E342E',
] as const;

export function avatarFillFor(name: string): string {
  const sum = Array.from(name).reduce((total, letter) => total + letter.charCodeAt(0), 0);

  return avatarFills[sum % avatarFills.length] ?? avatarFills[0];
}
