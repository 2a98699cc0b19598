import { useEffect, useRef, type ReactNode } from 'react';

/** Fills the part of the window that the keyboard leaves. Safari shrinks only its visual viewport. */
export function AboveKeyboard({ children }: { children: ReactNode }) {
  const area = useRef<HTMLDivElement>(null);
  useEffect(() => {
    const listening = new AbortController();
    const fit = ({ type }: Event) => {
      if (!visualViewport || !area.current) return;
      const { height, offsetTop, scale } = visualViewport;
      // Zooming shrinks the visual viewport too.
      area.current.style.cssText =
        scale > 1.01 ? '' : `top: ${offsetTop}px; max-height: ${height}px`;
      if (type === 'resize')
        area.current.querySelector(':focus')?.scrollIntoView({ block: 'nearest' });
    };
    for (const type of ['resize', 'scroll'])
      visualViewport?.addEventListener(type, fit, { signal: listening.signal });
    return () => listening.abort();
  }, []);
  return (
    <div ref={area} className="flex-1">
      {children}
    </div>
  );
}
