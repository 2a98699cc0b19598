import type { ReactNode } from 'react';
import { Box, Icon, Touchable } from './primitives';

interface TickRowProps {
  label: string;
  ticked: boolean;
  onChange: (ticked: boolean) => void;
  disabled?: boolean;
  className?: string;
  children: ReactNode;
}

/** A checkbox whose whole row can be tapped. */
export function TickRow({
  label,
  ticked,
  onChange,
  disabled,
  className = '',
  children,
}: TickRowProps) {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={ticked}
      disabled={disabled}
      onPress={() => onChange(!ticked)}
      className={`min-h-11 flex-row items-center ${className}`}
    >
      <Box
        className={`h-6 w-6 items-center justify-center rounded-[6px] border-2 ${ticked ? 'border-teal bg-teal' : 'border-muted'}`}
      >
        {ticked && <Icon name="checkmark" size={18} colour="page" />}
      </Box>
      {children}
    </Touchable>
  );
}
