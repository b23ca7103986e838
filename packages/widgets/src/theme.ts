export const colors = {
  primary: '#18435A',
  onPrimary: '#ffffff',
  text: '#13293d',
  secondary: '#2a628f',
  accent: '#759bba',
  outline: '#5b7f9c',
  page: '#f2f2f2',
  card: '#ffffff',
  border: '#d8d8d8',
  band: '#e4e4e4',
  scrim: 'rgba(0, 0, 0, 0.45)',
  viewfinder: '#000000',
  info: '#06567D',
  good: '#47690e',
  danger: '#ab033c',
  warning: '#7d5a14',
  muted: '#566270',
};
export type Tone = keyof typeof colors;

export const tints = { info: '#e1eef5', good: '#eaf2dc', danger: '#fbe6ed', warning: '#fbf0d9' };
export const tileColors = ['#4C6F8C', '#5D6D57', '#635B8C', '#8C5B88'] as const;

export const fonts = { regular: 'NotoSans_400Regular', bold: 'NotoSans_600SemiBold', icons: 'material-community' };
export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24 };
export const radius = { control: 4, card: 10, pill: 24 };
export const TOUCH_TARGET = 48;
export const DIMMED = { opacity: 0.6 };

/** Keeps content to a readable width on a wide screen. */
export const readableColumn = { width: '100%', maxWidth: 640, alignSelf: 'center' } as const;
