// Bare elements draw several times faster than React Native's do in a browser. The classes `box`,
// `copy` and `glyph`, in global.css, give them React Native's defaults.
import Ionicons from '@expo/vector-icons/Ionicons';
import type { TouchEvent } from 'react';
import { useGuardedPress } from '../../hooks/useGuardedPress';
import type { BareTextProps, BoxProps, GlyphProps, TouchableProps } from './primitiveProps';

export const Box = ({ className = '', testID, ...rest }: BoxProps) => (
  <div data-testid={testID} className={`box ${className}`} {...rest} />
);

void Ionicons.loadFont();

export const Glyph = ({ name, size, color }: GlyphProps) => (
  <span aria-hidden className="glyph" style={{ fontSize: size, color }}>
    {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
  </span>
);

const CLAMPS = { 0: '', 1: 'max-w-full truncate', 2: 'line-clamp-2' };

export function BareText(props: BareTextProps) {
  const { className, numberOfLines = 0, tabular, fixedSize, role, testID, children } = props;
  return (
    <span
      role={role}
      aria-level={role === 'heading' ? (props['aria-level'] ?? 1) : undefined}
      data-testid={testID}
      style={fixedSize ? { fontSize: fixedSize, lineHeight: 1.05 } : undefined}
      className={`copy ${tabular ? 'whitespace-nowrap tabular-nums' : CLAMPS[numberOfLines]} ${className}`}
    >
      {children}
    </span>
  );
}

function isLiftedInside({ changedTouches, currentTarget }: TouchEvent): boolean {
  const { clientX = NaN, clientY = NaN } = changedTouches[0] ?? {};
  const { left, right, top, bottom } = currentTarget.getBoundingClientRect();
  return clientX >= left && clientX <= right && clientY >= top && clientY <= bottom;
}

// A browser cancels the pointer of a touch that it takes for scrolling.
let wasScrolled = false;
addEventListener('pointerdown', () => (wasScrolled = false), true);
addEventListener('pointercancel', () => (wasScrolled = true), true);

export function Touchable({ className = '', onPress, guardMs, testID, ...rest }: TouchableProps) {
  const press = useGuardedPress(onPress, guardMs);
  // As on a phone, a thumb that slides still taps, if it is within a `still` area.
  const pressAtOnce = (event: TouchEvent) => {
    if (rest.disabled || wasScrolled) return;
    if (!event.currentTarget.closest('.still') || !isLiftedInside(event)) return;
    if (event.cancelable) event.preventDefault();
    press();
  };
  return (
    <button
      type="button"
      data-testid={testID}
      onClick={press}
      onTouchEnd={pressAtOnce}
      className={`box whole touch-manipulation select-none text-left enabled:active:opacity-70 ${className}`}
      {...rest}
    />
  );
}
