import { createContext, use, useMemo, useState, useSyncExternalStore } from 'react';

import { useDeviceServices } from './DeviceServicesContext';
import { createSessionStore } from './sessionStore';

const SessionContext = createContext(null);

export function SessionProvider({ apiUrl, apiAdapter, children }) {
  const { deleteExportedFiles } = useDeviceServices();
  const [store] = useState(() => createSessionStore({ apiUrl, apiAdapter, deleteExportedFiles }));
  const state = useSyncExternalStore(store.subscribe, store.getState);
  const session = useMemo(() => ({ ...state, ...store.actions }), [state, store]);

  return <SessionContext value={session}>{children}</SessionContext>;
}

/** Returns the state and the actions of sessionStore.js. */
export const useSession = () => use(SessionContext);

/** Returns `{ currency, timeZone, currentDate, paymentTermDays }`. */
export const useBusiness = () => useSession().admin.business;
