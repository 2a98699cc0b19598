import type { ReactNode } from 'react';
import { Box, Text, Touchable } from '../kit';

interface ChoiceProps {
  label: string;
  detail?: string;
  spokenLabel?: string;
  isChosen: boolean;
  onPress: () => void;
  className?: string;
}

/** One of a wrapping row of lines or players. A second tap takes the choice back. */
export function Choice({
  label,
  detail,
  spokenLabel,
  isChosen,
  onPress,
  className = '',
}: ChoiceProps) {
  return (
    <Touchable
      role="checkbox"
      aria-label={spokenLabel ?? label}
      aria-checked={isChosen}
      onPress={onPress}
      className={`min-h-12 min-w-12 items-center justify-center rounded-md border px-1 py-1 ${isChosen ? 'border-teal bg-teal' : 'border-edge bg-input'} ${className}`}
    >
      <Text variant="name" tone={isChosen ? 'page' : 'white'}>
        {label}
      </Text>
      {detail && (
        <Text variant="detail" tabular tone={isChosen ? 'page' : 'muted'}>
          {detail}
        </Text>
      )}
    </Touchable>
  );
}

export const Choices = ({ children }: { children: ReactNode }) => (
  <Box className="flex-row flex-wrap gap-1.5">{children}</Box>
);
