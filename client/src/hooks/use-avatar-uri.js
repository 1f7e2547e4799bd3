import { useEffect, useState } from 'react';

import { useAccountContext } from './use-runtime';
import { createWebpDataUri } from '../utils/data-uri';

/** Returns the user's photo as a data URI, or null while there is none to show. */
export function useAvatarUri(userId, avatarRef) {
  const { connection, database, directory, tasks } = useAccountContext();
  const [avatar, setAvatar] = useState(null);
  // A recycled list row still holds the previous user's photo.
  const isLoaded = avatar !== null && avatar.avatarRef === avatarRef;

  useEffect(() => {
    if (!avatarRef || isLoaded) return undefined;
    const controller = new AbortController();
    const { signal } = controller;

    async function loadImage() {
      const image = await directory.loadAvatar(userId, avatarRef, signal);
      if (image && !signal.aborted) setAvatar({ avatarRef, uri: createWebpDataUri(image) });
    }

    // A stranger's photo becomes available when they are accepted.
    function handleChange(changedTables) {
      if (changedTables.has('contacts')) tasks.run(loadImage);
    }

    const handleConnect = () => tasks.run(loadImage);
    connection.on('connect', handleConnect);
    database.on('change', handleChange);
    tasks.run(loadImage);
    return () => {
      controller.abort();
      connection.off('connect', handleConnect);
      database.off('change', handleChange);
    };
  }, [connection, database, directory, tasks, userId, avatarRef, isLoaded]);

  return isLoaded ? avatar.uri : null;
}
