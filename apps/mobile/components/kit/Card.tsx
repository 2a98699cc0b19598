import type { ReactNode } from 'react';
import { FILLS, type Tone } from './tones';
import { Box, Touchable } from './primitives';

interface CardProps {
  children: ReactNode;
  /** The status stripe at the left. */
  stripe?: Tone;
  onPress?: () => void;
  spokenLabel?: string;
  className?: string;
}

/** A bordered surface. It has no padding of its own, so that rows can fill it. */
export function Card({ children, stripe, onPress, spokenLabel, className = '' }: CardProps) {
  const classes = `overflow-hidden rounded-lg border border-edge bg-card ${stripe ? 'relative' : ''} ${className}`;
  const content = (
    <>
      {stripe && <Box className={`absolute bottom-0 left-0 top-0 w-1 ${FILLS[stripe]}`} />}
      {children}
    </>
  );
  if (!onPress) return <Box className={classes}>{content}</Box>;
  return (
    <Touchable aria-label={spokenLabel} onPress={onPress} className={classes}>
      {content}
    </Touchable>
  );
}
