import { useEffect, useRef, type RefObject } from 'react';
import type { View } from 'react-native';

/** Gesture Handler skips the move that leaves a view, so a quick drag could end short of its target. */
const repeatLastMove = (event: PointerEvent) =>
  event.target?.dispatchEvent(new PointerEvent('pointermove', event));

/**
 * Answers a function that claims the pointer that is down in `area` for a drag, so that the
 * browser makes no scroll, menu or click of it.
 */
export function useDragGuard(area: RefObject<View | null>): () => void {
  const isClaimed = useRef(false);
  useEffect(() => {
    const element = area.current as unknown as HTMLElement;
    const listening = new AbortController();
    // A browser lets a touch be cancelled only by a listener that was there before it began.
    const options = { capture: true, passive: false, signal: listening.signal };
    let touched: Node[] = [];
    const release = (event: PointerEvent) => {
      if (!event.isPrimary) return;
      isClaimed.current = false;
      touched = event.composedPath() as Node[];
    };
    // Once the touched element is gone, Gesture Handler would wait for ever for the touch to end.
    const cancelOrphan = (event: PointerEvent) => {
      if (touched[0]?.isConnected !== false) return;
      const survivor = touched.find(({ isConnected }) => isConnected);
      touched = [];
      survivor?.dispatchEvent(new PointerEvent('pointercancel', event));
    };
    const cancel = (event: Event) => {
      if (isClaimed.current && event.cancelable) event.preventDefault();
    };
    // React Native for Web would follow each move, though no view of its own has the touch.
    const keepMove = (event: Event) => isClaimed.current && event.stopPropagation();
    const swallow = (event: MouseEvent) => {
      // A click from a keyboard or a screen reader has no count.
      if (isClaimed.current && event.detail > 0) event.stopPropagation();
    };
    element.addEventListener('pointerdown', release, options);
    document.addEventListener('pointerup', cancelOrphan, options);
    element.addEventListener('pointerup', repeatLastMove, options);
    element.addEventListener('click', swallow, options);
    element.addEventListener('touchmove', keepMove, options);
    for (const type of ['touchmove', 'touchend', 'contextmenu'])
      element.addEventListener(type, cancel, options);
    return () => listening.abort();
  }, [area]);
  return () => void (isClaimed.current = true);
}

/** For a mouse wheel. The class `dragged` keeps a finger from scrolling it. */
export const useScrollsByItself = (): boolean => true;

/** Moves a view without repainting what lies beneath it. */
export const MOVING_LAYER = { willChange: 'transform, opacity' };
