import type { ReactNode } from 'react';

export interface BoxProps {
  children?: ReactNode;
  className?: string;
  testID?: string;
  role?: 'alert' | 'status' | 'heading' | 'radiogroup' | 'radio' | 'checkbox';
  'aria-label'?: string;
}

export interface BareTextProps extends BoxProps {
  numberOfLines?: 1 | 2;
  /** Digits of equal width, for times and columns. They are never shortened. */
  tabular?: boolean;
  /** In points, whatever the system's text size. */
  fixedSize?: number;
  /** The most that a phone's text size setting may enlarge it. */
  maxFontSizeMultiplier?: number;
  selectable?: boolean;
  'aria-level'?: number;
}

export interface TouchableProps extends BoxProps {
  onPress: () => void;
  disabled?: boolean;
  /** A measured place or size, in points. */
  style?: Partial<Record<'top' | 'left' | 'width' | 'height' | 'maxWidth', number>>;
  /** For the bench: acts as the finger lifts, even if it slid sideways. A phone always does. */
  eager?: boolean;
  'aria-checked'?: boolean;
  'aria-expanded'?: boolean;
  'aria-valuetext'?: string;
}
