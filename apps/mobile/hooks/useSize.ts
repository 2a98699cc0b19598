import { useLayoutEffect, useRef, useState } from 'react';
import type { LayoutChangeEvent, View } from 'react-native';
import { shallow } from 'zustand/shallow';

export interface Size {
  width: number;
  height: number;
}

/** The size of the view that is given `measured`, in time for its first frame. */
export function useSize() {
  const ref = useRef<View & Pick<HTMLElement, 'offsetWidth' | 'offsetHeight'>>(null);
  const [size, setSize] = useState<Size>();
  const keep = ({ width = 0, height = 0 }: Partial<Size>) => {
    const now = { width, height };
    // A screen that another covers has no size in a browser.
    if (width > 0 && height > 0) setSize((before) => (shallow(before, now) ? before : now));
  };
  useLayoutEffect(
    () => keep({ width: ref.current?.offsetWidth, height: ref.current?.offsetHeight }),
    [],
  );
  const onLayout = ({ nativeEvent }: LayoutChangeEvent) => keep(nativeEvent.layout);
  return { size, measured: { ref, onLayout } };
}
