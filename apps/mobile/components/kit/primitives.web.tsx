// Bare elements draw several times faster than React Native's do in a browser. global.css gives them
// React Native's defaults.
import Ionicons from '@expo/vector-icons/Ionicons';
import { useGuardedPress } from '../../hooks/useGuardedPress';
import { takeTap } from '../../platform/takeTap.web';
import { palette } from '../../theme/tokens';
import type { BareTextProps, IconProps, TouchableProps } from './primitiveProps';

export const Box = 'div';

void Ionicons.loadFont();

export const Icon = ({ name, size = 22, colour = 'teal' }: IconProps) => (
  <span aria-hidden className="glyph" style={{ fontSize: size, color: palette[colour] }}>
    {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
  </span>
);

const CLAMPS = { 0: '', 1: 'one-line', 2: 'line-clamp-2' };

export function drawText(props: BareTextProps, className: string) {
  const { numberOfLines = 0, tabular, fixedSize, role, testID, children } = props;
  return (
    <span
      role={role}
      aria-level={role === 'heading' ? (props['aria-level'] ?? 1) : undefined}
      data-testid={testID}
      style={fixedSize ? { fontSize: fixedSize, lineHeight: 1.05 } : undefined}
      className={`${tabular ? 'tabular' : CLAMPS[numberOfLines]} ${className}`}
    >
      {children}
    </span>
  );
}

export function Touchable({ className = '', onPress, guardMs, testID, ...rest }: TouchableProps) {
  const press = useGuardedPress(onPress, guardMs);
  return (
    <button
      type="button"
      data-testid={testID}
      onClick={press}
      onTouchEnd={(event) => !rest.disabled && takeTap(event) && press()}
      className={`enabled:active:opacity-70 ${className}`}
      {...rest}
    />
  );
}
