/** Written out in full, because Tailwind finds its classes by reading the source. */
export const TEXT_TONES = {
  white: 'text-white',
  soft: 'text-soft',
  muted: 'text-muted',
  page: 'text-page',
  slate: 'text-slate',
  teal: 'text-teal',
  green: 'text-green',
  amber: 'text-amber',
  red: 'text-red',
  purple: 'text-purple',
  blue: 'text-blue',
} as const;
export type TextTone = keyof typeof TEXT_TONES;

export const FILLS = {
  muted: 'bg-muted',
  teal: 'bg-teal',
  green: 'bg-green',
  amber: 'bg-amber',
  red: 'bg-red',
  purple: 'bg-purple',
  blue: 'bg-blue',
} as const;
export type Tone = keyof typeof FILLS;

export const TINTS: Record<Tone, string> = {
  muted: 'bg-raised',
  teal: 'bg-teal/15',
  green: 'bg-green/15',
  amber: 'bg-amber/15',
  red: 'bg-red/15',
  purple: 'bg-purple/15',
  blue: 'bg-blue/15',
};
