import { useLayoutEffect, useRef, type RefObject } from 'react';

/** The newest value, for a handler that must keep its identity between renders. */
export function useLatest<Value>(value: Value): RefObject<Value> {
  const latest = useRef(value);
  useLayoutEffect(() => {
    latest.current = value;
  });
  return latest;
}
