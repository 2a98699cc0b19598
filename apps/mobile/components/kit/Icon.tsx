import Ionicons from '@expo/vector-icons/Ionicons';
import { palette, type Colour } from '../../theme/tokens';

export type IconName = keyof typeof Ionicons.glyphMap;

export function Icon({
  name,
  size = 22,
  colour = 'teal',
}: {
  name: IconName;
  size?: number;
  colour?: Colour;
}) {
  return (
    <Ionicons
      name={name}
      size={size}
      color={palette[colour]}
      aria-hidden
      style={{ width: size, height: size, lineHeight: size }}
    />
  );
}
