import type { Config } from 'tailwindcss';
import { fontSizes, palette, radii, spacing } from './theme/tokens';

/** The app uses none of these, and the rules that they put on every element slow each redraw. */
const LEFT_OUT = [
  'backdropFilter',
  'backgroundOpacity',
  'borderOpacity',
  'borderSpacing',
  'boxShadow',
  'contain',
  'filter',
  'fontVariantNumeric',
  'gradientColorStops',
  'preflight',
  'ringWidth',
  'scrollSnapType',
  'textOpacity',
  'touchAction',
  'transform',
];

export default {
  content: ['./App.tsx', './{components,navigation,screens}/**/*.{ts,tsx}'],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset has no module types
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  corePlugins: Object.fromEntries(LEFT_OUT.map((name) => [name, false])),
  theme: {
    colors: palette,
    borderRadius: radii,
    spacing,
    fontSize: fontSizes,
    // React Native's own stack in a browser, for the few bare elements there.
    fontFamily: {
      sans: '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
    },
  },
} satisfies Config;
