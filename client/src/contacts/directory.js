import { Semaphore } from 'async-mutex';

import { isTrustedContact } from './strangers';
import { downloadAvatar, fetchProfiles, lookUpUsers } from '../api/users';
import { DAY_MS } from '../constants/time';
import { getAvatarImage, saveAvatarImage } from '../db/avatars';
import {
  clearAvatarRef,
  getContact,
  listContacts,
  listUnknownUserIds,
  markContactDeleted,
  saveContactProfile,
} from '../db/contacts';
import { hasWrittenInSharedGroup } from '../db/groups';
import { savePhoneLookups } from '../db/phone-lookups';
import { applyKeyChange } from '../messaging/key-change';
import { splitIntoBatches } from '../utils/arrays';
import { KeyedQueue } from '../utils/keyed-queue';

// A request costs as much as several texts, so names and avatars are refreshed sparingly.
const MAX_PROFILE_AGE_MS = 7 * DAY_MS;
// About 10 KB, which arrives within the request timeout at 2.4 kbps.
const MAX_PROFILES_PER_REQUEST = 64;
// Each further request would open a TLS connection, and compete with messages for the link.
const MAX_CONCURRENT_AVATAR_DOWNLOADS = 2;

async function mayDownloadAvatar(db, userId) {
  const contact = await getContact(db, userId);
  if (!contact || isTrustedContact(contact)) return true;
  // Writing in a group accepts its members, as it does for their attachments.
  return !contact.blockedAt && hasWrittenInSharedGroup(db, userId);
}

/** Fetches other users' profiles, identity keys and avatars into the database. */
export class Directory {
  #context;
  #profileRequests = new Map();
  #avatarQueue = new KeyedQueue();
  #avatarSemaphore = new Semaphore(MAX_CONCURRENT_AVATAR_DOWNLOADS);

  constructor(context) {
    this.#context = context;
  }

  /** Fetches the profiles of `userIds`, sharing any request that is already in flight. */
  async refreshProfiles(userIds) {
    const newIds = userIds.filter((userId) => !this.#profileRequests.has(userId));
    // Each batch follows the previous one, so that they do not share a slow link.
    let request = Promise.resolve();
    for (const batch of splitIntoBatches(newIds, MAX_PROFILES_PER_REQUEST)) {
      request = request
        .then(() => this.#refreshBatch(batch))
        .finally(() => batch.forEach((userId) => this.#profileRequests.delete(userId)));
      for (const userId of batch) this.#profileRequests.set(userId, request);
    }
    await Promise.all(userIds.map((userId) => this.#profileRequests.get(userId)));
  }

  /** Fetches those of `userIds` that are not stored yet, and returns the ids without an account. */
  async fetchUnknownProfiles(userIds) {
    const { database, identity } = this.#context;
    const peerIds = [...new Set(userIds)].filter((userId) => userId !== identity.userId);
    await this.refreshProfiles(await listUnknownUserIds(database, peerIds));
    return listUnknownUserIds(database, peerIds);
  }

  async refreshStaleProfile(userId) {
    const { database, clock } = this.#context;
    const contact = await getContact(database, userId);
    if (!contact || contact.isDeleted) return;
    if (Math.abs(clock.now() - contact.fetchedAt) > MAX_PROFILE_AGE_MS) {
      await this.refreshProfiles([userId]);
    }
  }

  /** Stores and returns the profiles of `phoneNumbers`, which are at most MAX_KEYS_PER_REQUEST. */
  async lookUpNumbers(phoneNumbers) {
    const { database, http, clock } = this.#context;
    const profiles = await lookUpUsers(http, phoneNumbers);
    await this.#saveProfiles(profiles);
    await savePhoneLookups(database, phoneNumbers, clock.now());
    return profiles;
  }

  /** Returns the id of the user of `phoneE164`, if any. Offline, it finds stored contacts. */
  async findUserId(phoneE164) {
    const { connection, database } = this.#context;
    const contact = (await listContacts(database)).find((row) => row.phoneE164 === phoneE164);
    if (contact && !connection.isConnected) return contact.userId;
    const [profile] = await this.lookUpNumbers([phoneE164]);
    return profile?.id;
  }

  /**
   * Returns the WebP bytes of an avatar, downloading each `avatarRef` once. For a stranger or a
   * blocked contact, beyond the data budget, or if `signal` aborts while the download is queued, it
   * downloads nothing and returns null.
   */
  loadAvatar(userId, avatarRef, signal) {
    const { budget, database } = this.#context;
    return this.#avatarQueue.runTask(userId, async () => {
      const storedImage = await getAvatarImage(database, userId, avatarRef);
      if (storedImage) return storedImage;
      if (budget.isEnforced || !(await mayDownloadAvatar(database, userId))) return null;
      const image = await this.#avatarSemaphore.runExclusive(() =>
        signal?.aborted ? null : this.#fetchAvatar(userId, avatarRef),
      );
      if (image) await saveAvatarImage(database, userId, avatarRef, image);
      return image;
    });
  }

  /** Returns null for a removed avatar, and clears its reference so that it is requested once. */
  async #fetchAvatar(userId, avatarRef) {
    const { database, http } = this.#context;
    try {
      return await downloadAvatar(http, userId);
    } catch (error) {
      if (error.status !== 404) throw error;
      await clearAvatarRef(database, userId, avatarRef);
      return null;
    }
  }

  async #refreshBatch(userIds) {
    const { database, http } = this.#context;
    const profiles = await fetchProfiles(http, userIds);
    await this.#saveProfiles(profiles);
    const deletedIds = userIds.filter((userId) => !profiles.some(({ id }) => id === userId));
    for (const userId of deletedIds) {
      await database.runInTransaction((tx) => markContactDeleted(tx, userId));
    }
  }

  #saveProfiles(profiles) {
    const { database, clock, identity } = this.#context;
    return database.runInTransaction(async (tx) => {
      for (const profile of profiles.filter(({ id }) => id !== identity.userId)) {
        const contact = await getContact(tx, profile.id);
        await saveContactProfile(tx, profile, clock.now());
        if (contact && contact.publicIdentityKey !== profile.publicIdentityKey) {
          await applyKeyChange(this.#context, tx, contact);
        }
      }
    });
  }
}
