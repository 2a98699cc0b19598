import type { BareTextProps } from './primitiveProps';
import { drawText } from './primitives';
import { TEXT_TONES, type TextTone } from './tones';

const VARIANTS = {
  title: { classes: 'text-28 font-bold', tone: 'white' },
  heading: { classes: 'text-18 font-bold', tone: 'white' },
  name: { classes: 'text-16 font-semibold', tone: 'white' },
  body: { classes: 'text-15', tone: 'soft' },
  detail: { classes: 'text-13', tone: 'muted' },
  label: { classes: 'text-13 font-semibold uppercase tracking-wide', tone: 'muted' },
  /** Size and weight come from `className`. */
  plain: { classes: '', tone: 'white' },
} as const;

export interface KitTextProps extends BareTextProps {
  variant?: keyof typeof VARIANTS;
  tone?: TextTone;
}

/** A text component with its own defaults. Wrapping `Text` instead would add a layer to every word. */
export const textWith = (defaults: KitTextProps) =>
  function Text(given: KitTextProps) {
    const props = { ...defaults, ...given };
    const { classes, tone } = VARIANTS[props.variant ?? 'body'];
    return drawText(props, `${classes} ${TEXT_TONES[props.tone ?? tone]} ${props.className ?? ''}`);
  };

export const Text = textWith({});
