const light = {
  primary: '#1e5bb8',
  onPrimary: '#ffffff',
  primarySoft: '#e6eefb',
  background: '#f4f5f7',
  card: '#ffffff',
  border: '#dfe2e8',
  text: '#1f2430',
  secondary: '#5d6575',
  success: '#1b7a43',
  successSoft: '#e2f4e9',
  warning: '#8f5400',
  warningSoft: '#fff1d9',
  danger: '#c62f1e',
  dangerSoft: '#fdeeeb',
  toast: '#272c38',
  toastButton: '#4a5060',
  onToast: '#ffffff',
  scrim: 'rgba(18, 20, 24, 0.5)',
};

export type Palette = typeof light;
export type Scheme = 'light' | 'dark';

/** The colours that text and icons may take. */
export type Tone =
  | 'text'
  | 'secondary'
  | 'primary'
  | 'onPrimary'
  | 'success'
  | 'warning'
  | 'danger'
  | 'onToast';

const dark: Palette = {
  primary: '#8db8ff',
  onPrimary: '#0c1b36',
  primarySoft: '#1e2c45',
  background: '#121418',
  card: '#1d2026',
  border: '#343944',
  text: '#e8eaee',
  secondary: '#a3aab8',
  success: '#6fd39a',
  successSoft: '#173324',
  warning: '#ffc266',
  warningSoft: '#3a2c12',
  danger: '#ff8a7a',
  dangerSoft: '#3d1f1b',
  toast: '#343944',
  toastButton: '#50555f',
  onToast: '#ffffff',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

export const PALETTES: Record<Scheme, Palette> = {light, dark};

export type Accent = 'primary' | 'success' | 'warning' | 'danger' | 'secondary';

/** The pale ground that each accent is legible on. */
export const GROUND_OF: Record<Accent, keyof Palette> = {
  primary: 'primarySoft',
  success: 'successSoft',
  warning: 'warningSoft',
  danger: 'dangerSoft',
  secondary: 'background',
};

/** For items with no photo. White text meets WCAG AA on each. */
export const TILE_COLORS: readonly string[] = [
  '#3b5ba9',
  '#a8436b',
  '#1f766c',
  '#9c5423',
  '#6b4bab',
  '#4d7030',
  '#1f6c94',
  '#a8443a',
];
