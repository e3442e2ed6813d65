import { useLayoutEffect, useRef, type RefObject } from 'react';

/** The latest render's value, for a callback that outlives the render which made it. */
export function useLatest<T>(value: T): RefObject<T> {
  const latest = useRef(value);
  useLayoutEffect(() => {
    latest.current = value;
  });
  return latest;
}
