import { useEffect, useState } from 'react';

import { useAccountContext } from './use-runtime';

/**
 * Requests a permission on mount, and checks it again on each return from the system settings.
 * Returns 'pending', 'granted' or 'denied'.
 * @param permission A stable `{ get, request }`. Both resolve to `{ granted }`.
 */
export function usePermission(permission) {
  const { events, tasks } = useAccountContext();
  const [status, setStatus] = useState('pending');

  useEffect(() => {
    const updateStatus = (readPermission) =>
      tasks.run(async () => setStatus((await readPermission()).granted ? 'granted' : 'denied'));
    const handleForegroundChange = (isForeground) => isForeground && updateStatus(permission.get);
    updateStatus(permission.request);
    events.on('foregroundChanged', handleForegroundChange);
    return () => {
      events.off('foregroundChanged', handleForegroundChange);
    };
  }, [events, permission, tasks]);

  return status;
}
