import { createContext } from 'react';

/** The state `[overlayIds, setOverlayIds]`: the open sheets and dialogs, the topmost last. */
export const OverlayContext = createContext(null);
