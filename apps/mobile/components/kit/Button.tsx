import { ActivityIndicator } from 'react-native';
import { palette } from '../../theme/tokens';
import type { IconName } from './primitiveProps';
import { Text } from './Text';
import { Icon, Touchable } from './primitives';

const KINDS = {
  primary: { classes: 'min-h-12 bg-teal px-4', tone: 'page' },
  secondary: { classes: 'min-h-12 border border-edge bg-raised px-4', tone: 'white' },
  danger: { classes: 'min-h-12 bg-red/15 px-4', tone: 'red' },
  link: { classes: 'min-h-11 min-w-11 px-2', tone: 'teal' },
} as const;

interface Pressing {
  label: string;
  onPress: () => unknown;
  disabled?: boolean;
  /** See `Touchable`. */
  guardMs?: number;
}

export interface ButtonProps extends Pressing {
  kind?: keyof typeof KINDS;
  icon?: IconName;
  busy?: boolean;
  /** For screen readers, where the label alone is not enough. */
  spokenLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  kind = 'primary',
  icon,
  disabled,
  guardMs,
  busy,
  spokenLabel,
  className = '',
}: ButtonProps) {
  const { classes, tone } = KINDS[kind];
  return (
    <Touchable
      aria-label={spokenLabel ?? label}
      disabled={disabled || busy}
      guardMs={guardMs}
      onPress={onPress}
      className={`flex-row items-center justify-center gap-2 rounded-md py-2 ${classes} ${disabled ? 'opacity-40' : ''} ${className}`}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[tone]} />
      ) : (
        icon && <Icon name={icon} size={20} colour={tone} />
      )}
      <Text variant="name" tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}

/** An icon alone. `filled` makes it the round teal add button. */
export function IconButton({
  label,
  icon,
  onPress,
  disabled,
  guardMs,
  filled,
}: Pressing & { icon: IconName; filled?: boolean }) {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      guardMs={guardMs}
      onPress={onPress}
      className={`h-11 w-11 items-center justify-center rounded-full ${filled ? 'bg-teal' : ''} ${disabled ? 'opacity-40' : ''}`}
    >
      <Icon name={icon} size={filled ? 26 : 22} colour={filled ? 'page' : 'teal'} />
    </Touchable>
  );
}
