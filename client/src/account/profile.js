import { deleteAvatar, updateProfile, uploadAvatar } from '../api/users';
import { saveAvatarImage } from '../db/avatars';

/**
 * Publishes the user's profile and returns `{ displayName, avatarRef }`.
 * @param avatarImage WebP bytes, null to remove the photo, or undefined to keep it.
 */
export async function saveOwnProfile({ http, database, identity }, { displayName, avatarImage }) {
  if (avatarImage) await uploadAvatar(http, avatarImage);
  if (avatarImage === null) await deleteAvatar(http);
  const profile = await updateProfile(http, { displayName });
  if (avatarImage) await saveAvatarImage(database, identity.userId, profile.avatarRef, avatarImage);
  return { displayName: profile.displayName, avatarRef: profile.avatarRef };
}
