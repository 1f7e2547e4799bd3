import { useEffect, useState } from 'react';

import { useAccountContext } from './use-runtime';
import { createWebpDataUri } from '../utils/data-uri';

/** Returns the user's photo as a data URI, or null while there is none to show. */
export function useAvatarUri(userId, avatarRef) {
  const { directory, tasks } = useAccountContext();
  const [avatar, setAvatar] = useState(null);

  useEffect(() => {
    if (!avatarRef) return undefined;
    let isCurrent = true;
    tasks.run(async () => {
      const image = await directory.loadAvatar(userId, avatarRef);
      if (isCurrent) setAvatar({ avatarRef, uri: createWebpDataUri(image) });
    });
    return () => {
      isCurrent = false;
    };
  }, [directory, tasks, userId, avatarRef]);

  // A recycled list row still holds the previous user's photo.
  return avatarRef && avatar?.avatarRef === avatarRef ? avatar.uri : null;
}
