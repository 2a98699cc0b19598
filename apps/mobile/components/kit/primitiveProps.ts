import type Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import type { Colour } from '../../theme/tokens';

export type IconName = keyof typeof Ionicons.glyphMap;

type Measure =
  | 'top'
  | 'left'
  | 'width'
  | 'height'
  | 'minHeight'
  | 'maxWidth'
  | `padding${'Top' | 'Right' | 'Bottom' | 'Left'}`;

interface SharedProps {
  children?: ReactNode;
  className?: string;
  role?:
    | 'alert'
    | 'status'
    | 'heading'
    | 'img'
    | 'radiogroup'
    | 'radio'
    | 'checkbox'
    | 'tablist'
    | 'tab';
  'aria-label'?: string;
}

/** A measured place or size, in points or as a share. */
type Measures = Partial<Record<Measure, number | `${number}%`>>;

export interface BoxProps extends SharedProps {
  style?: Measures;
  'data-testid'?: string;
  onPointerDown?: () => void;
}

export interface IconProps {
  name: IconName;
  size?: number;
  colour?: Colour;
}

export interface BareTextProps extends SharedProps {
  testID?: string;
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

export interface TouchableProps extends SharedProps {
  style?: Measures;
  testID?: string;
  onPress: () => void;
  disabled?: boolean;
  /** How long a second tap is ignored, if not the usual time. 0 is for a key that is tapped in runs. */
  guardMs?: number;
  'aria-checked'?: boolean;
  'aria-selected'?: boolean;
  'aria-expanded'?: boolean;
  'aria-valuetext'?: string;
}
