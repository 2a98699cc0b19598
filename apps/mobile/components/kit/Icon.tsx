import { palette, type Colour } from '../../theme/tokens';
import type { IconName } from './primitiveProps';
import { Glyph } from './primitives';

export type { IconName };

interface IconProps {
  name: IconName;
  size?: number;
  colour?: Colour;
}

export const Icon = ({ name, size = 22, colour = 'teal' }: IconProps) => (
  <Glyph name={name} size={size} color={palette[colour]} />
);
