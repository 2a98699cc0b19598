import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';

// A browser refuses on plain http or a low battery, and the game goes on without it.
const ignore = () => undefined;

/** A browser drops the lock whenever the page is hidden, so it is asked for again. */
export function useStayAwake(): void {
  useEffect(() => {
    const request = () => document.hidden || activateKeepAwakeAsync().catch(ignore);
    void request();
    document.addEventListener('visibilitychange', request);
    return () => {
      document.removeEventListener('visibilitychange', request);
      deactivateKeepAwake().catch(ignore);
    };
  }, []);
}
