import { Text as NativeText, type TextProps } from 'react-native';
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

const TABULAR = { fontVariant: ['tabular-nums' as const] };

export interface KitTextProps extends TextProps {
  variant?: keyof typeof VARIANTS;
  tone?: TextTone;
  /** Digits of equal width, for times and columns. */
  tabular?: boolean;
}

export function Text({
  variant = 'body',
  tone,
  tabular,
  className = '',
  style,
  ...rest
}: KitTextProps) {
  const { classes, tone: usualTone } = VARIANTS[variant];
  return (
    <NativeText
      className={`${classes} ${TEXT_TONES[tone ?? usualTone]} ${className}`}
      style={tabular ? [TABULAR, style] : style}
      {...rest}
    />
  );
}
