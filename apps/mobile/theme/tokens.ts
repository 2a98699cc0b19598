/** The one source of the look. It feeds NativeWind's classes, the navigator and drawings. */
export const palette = {
  page: '#0D1117',
  card: '#161B22',
  input: '#1C2128',
  raised: '#21262D',
  edge: '#30363D',
  white: '#FFFFFF',
  soft: '#C9D1D9',
  muted: '#8B949E',
  teal: '#00D9C0',
  green: '#3FB950',
  amber: '#D29922',
  red: '#FF7B72',
  purple: '#BC8CFF',
  blue: '#58A6FF',
  /** The rink: its surface, its painted lines, and writing on it. */
  ice: '#E4EEF6',
  iceRed: '#D5303E',
  iceBlue: '#1F66C9',
  slate: '#44566B',
  black: '#000000',
  transparent: 'transparent',
} as const;

export type Colour = keyof typeof palette;

export const radii = { none: '0', sm: '4px', md: '8px', lg: '12px', xl: '16px', full: '9999px' };

/** Class `p-4` is 16 px, as in Tailwind, but does not grow with the text size. */
export const spacing = Object.fromEntries(
  [0, 0.5, 1, 1.5, 2, 2.5, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 14, 16, 20, 24].map((step) => [
    step,
    `${step * 4}px`,
  ]),
);

/** Class `text-16` is 16 px at the standard text size. */
export const fontSizes = Object.fromEntries(
  [11, 12, 13, 14, 15, 16, 18, 20, 24, 28].map((size) => [size, `${size / 16}rem`]),
);

/** From this width, sheets are centred and core screens use two columns. */
export const WIDE_FROM = 700;
