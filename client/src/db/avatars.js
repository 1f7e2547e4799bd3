export async function getAvatarImage(db, userId, avatarRef) {
  const row = await db.getFirst('SELECT image FROM avatars WHERE userId = ? AND avatarRef = ?', [
    userId,
    avatarRef,
  ]);
  return row?.image ?? null;
}

export function saveAvatarImage(db, userId, avatarRef, image) {
  return db.run('INSERT OR REPLACE INTO avatars (userId, avatarRef, image) VALUES (?, ?, ?)', [
    userId,
    avatarRef,
    image,
  ]);
}
