import { createContext } from 'react';

/** True inside a sheet, whose text inputs must report their focus to it. */
export const SheetContext = createContext(false);
