import { Text } from './Text';
import { TINTS, type Tone } from './tones';

/** A badge: coloured text on its own tint. */
export function Tag({
  label,
  tone = 'teal',
  round,
}: {
  label: string | number;
  tone?: Tone;
  round?: boolean;
}) {
  return (
    <Text
      variant="plain"
      tone={tone === 'muted' ? 'soft' : tone}
      className={`shrink-0 px-2 py-0.5 text-12 font-semibold ${round ? 'rounded-full' : 'rounded-sm'} ${TINTS[tone]}`}
      numberOfLines={1}
    >
      {label}
    </Text>
  );
}
