import { createContext, use, useDeferredValue } from 'react';

const FirstFrameContext = createContext(false);

/**
 * Wraps each route. Its first render has a header and a skeleton only, so the transition starts at
 * once; React renders the content directly afterwards, without blocking touches.
 */
function FirstFrameProvider({ children }) {
  const isFirstFrame = useDeferredValue(false, true);
  return <FirstFrameContext value={isFirstFrame}>{children}</FirstFrameContext>;
}

/** A navigator's `screenLayout`. */
export function renderScreenLayout({ children }) {
  return <FirstFrameProvider>{children}</FirstFrameProvider>;
}

export const useIsFirstFrame = () => use(FirstFrameContext);
