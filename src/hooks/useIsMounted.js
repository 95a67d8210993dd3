import { useCallback, useEffect, useRef } from 'react';

/** Returns a function that tells an asynchronous callback whether the component still exists. */
export function useIsMounted() {
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  return useCallback(() => isMountedRef.current, []);
}
