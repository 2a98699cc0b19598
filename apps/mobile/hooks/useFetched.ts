import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { reasonOf } from '../stores/shell/feedback';
import { useSync } from '../stores/sync/sync';

const RETRY_MS = 5000;

export interface Fetched<Value> {
  /** The latest value that loaded. It outlasts a later failure. */
  value?: Value;
  error?: string;
  reload: () => Promise<void>;
}

/**
 * Something that only the server holds. It loads when the screen comes into view, when the
 * connection changes, when `version` does, and a while after a failure.
 */
export function useFetched<Value>(load: () => Promise<Value>, version?: unknown): Fetched<Value> {
  const [state, setState] = useState<Omit<Fetched<Value>, 'reload'>>({});
  const isOffline = useSync(({ connection }) => connection === 'offline');
  const latest = useRef(0);
  const reload = async () => {
    const turn = ++latest.current;
    const outcome = await load().then(
      (value) => ({ value, error: undefined }),
      (error: unknown) => ({ error: reasonOf(error) }),
    );
    if (turn === latest.current) setState((before) => ({ ...before, ...outcome }));
  };
  const isFocused = useIsFocused();
  const loadIfInView = useEffectEvent(() => isFocused && void reload());
  useEffect(() => void loadIfInView(), [isFocused, isOffline, version]);
  useEffect(() => {
    const retry = state.error ? setTimeout(() => loadIfInView(), RETRY_MS) : undefined;
    return () => clearTimeout(retry);
  }, [state]);
  return { ...state, reload };
}
