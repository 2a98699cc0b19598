import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { refreshTeams } from '../stores/sync/sync';

const EVERY_MS = 5000;

/** Only the open team has a socket, so a screen that shows all the teams asks after them. */
export function useRefreshInView(): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) return;
    const timer = setInterval(refreshTeams, EVERY_MS);
    return () => clearInterval(timer);
  }, [isFocused]);
}
