import { useEffect } from 'react';

// A browser drops the lock whenever the page is hidden, and Safari grants it only during a gesture.
const CHANCES = ['visibilitychange', 'touchend', 'click'];

/** Asks at every chance until it has the lock. On plain http or a low battery, it never does. */
export function useStayAwake(): void {
  useEffect(() => {
    let isWanted = true;
    let lock: WakeLockSentinel | undefined;
    const isHeld = () => lock?.released === false;
    const request = async () => {
      if (document.hidden || isHeld()) return;
      const granted = await navigator.wakeLock?.request().catch(() => undefined);
      if (isWanted && !isHeld()) lock = granted;
      else void granted?.release();
    };
    void request();
    CHANCES.forEach((event) => addEventListener(event, request, true));
    return () => {
      isWanted = false;
      CHANCES.forEach((event) => removeEventListener(event, request, true));
      void lock?.release();
    };
  }, []);
}
