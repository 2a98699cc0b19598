import { useEffect, type ReactNode } from 'react';
import { keyPressed, touchLanded, touchLifted } from '../../platform/doubleTaps';

/** Sees every touch first. The second of a double tap can scroll or drag, but not click or focus. */
export function TouchWatcher({ children }: { children: ReactNode }) {
  useEffect(() => {
    const listening = new AbortController();
    const options = { capture: true, signal: listening.signal };
    let isRepeat = false;
    const land = ({ clientX, clientY, timeStamp }: PointerEvent) => {
      isRepeat = touchLanded({ x: clientX, y: clientY, at: timeStamp });
    };
    const swallow = (event: MouseEvent) => {
      // A click from a keyboard or a screen reader has no count.
      if (!isRepeat || event.detail === 0) return;
      event.preventDefault();
      event.stopPropagation();
    };
    addEventListener('pointerdown', land, options);
    addEventListener('pointerup', ({ timeStamp }) => touchLifted(timeStamp), options);
    addEventListener('keydown', keyPressed, options);
    addEventListener('mousedown', swallow, options);
    addEventListener('click', swallow, options);
    return () => listening.abort();
  }, []);
  return children;
}
