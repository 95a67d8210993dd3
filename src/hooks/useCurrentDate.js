import { useEffect } from 'react';

import { useSession } from '../context/SessionContext';

/** Returns the business date for a form, and asks the server for it again when the form opens. */
export function useCurrentDate() {
  const { admin, refreshAdmin } = useSession();

  useEffect(() => {
    refreshAdmin();
  }, [refreshAdmin]);

  return admin.business.currentDate;
}
