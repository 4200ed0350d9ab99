import { useCallback, useLayoutEffect, useRef } from 'react';

/** A function of constant identity that calls the latest `handler`, for a memoised child. */
export function useStableHandler<Value>(handler: (value: Value) => void): (value: Value) => void {
  const latestHandler = useRef(handler);
  useLayoutEffect(() => {
    latestHandler.current = handler;
  });
  return useCallback((value) => latestHandler.current(value), []);
}
