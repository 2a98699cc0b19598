import { useIsFocused } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';

const Held = memo(
  function Held({ children }: { children: ReactNode; isFocused: boolean }) {
    return children;
  },
  (_, next) => !next.isFocused,
);

/** Skips redrawing its children while another screen covers theirs, and catches up on return. */
export function WhileFocused({ children }: { children: ReactNode }) {
  return <Held isFocused={useIsFocused()}>{children}</Held>;
}
