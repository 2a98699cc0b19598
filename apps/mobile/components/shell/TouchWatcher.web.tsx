import { useEffect, type ReactNode } from 'react';
import { touchLanded, touchLifted } from '../../platform/doubleTaps';

/** Sees every touch first. The second of a double tap can scroll or drag, but not click or focus. */
export function TouchWatcher({ children }: { children: ReactNode }) {
  useEffect(() => {
    const listening = new AbortController();
    const options = { capture: true, signal: listening.signal };
    let isRepeat = false;
    const land = ({ pointerId, clientX, clientY, timeStamp }: PointerEvent) => {
      isRepeat = touchLanded(pointerId, { x: clientX, y: clientY, at: timeStamp });
    };
    const lift = ({ pointerId, timeStamp }: PointerEvent) => touchLifted(pointerId, timeStamp);
    const swallow = (event: MouseEvent) => {
      // A click from a keyboard or a screen reader has no count.
      if (!isRepeat || event.detail === 0) return;
      event.preventDefault();
      event.stopPropagation();
    };
    addEventListener('pointerdown', land, options);
    addEventListener('pointerup', lift, options);
    addEventListener('pointercancel', lift, options);
    addEventListener('mousedown', swallow, options);
    addEventListener('click', swallow, options);
    return () => listening.abort();
  }, []);
  return children;
}
