// The scope of a group's item is [group id, the sender's state version].
//   State fields: [salt, title, author, removed, admins, [[joinedVersion, members], ...]]
//   Delta fields: [salt, title or nil, removed, added, promoted, departed]
// A list of users is one byte string with 6 bytes per id.
import { encode } from '@msgpack/msgpack';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import { base64, base64url } from '@scure/base';

import { GROUP_ID_LENGTH, MAX_GROUP_MEMBERS, MAX_GROUP_VERSION, SALT_LENGTH } from './constants';
import { isGroupTitle, listAdminIds, listMemberIds } from './group-state';
import { hasByteLength } from '../../utils/bytes';
import { USER_ID_LENGTH } from '../constants';
import { assertField } from '../item-codec';

export function isVersion(value) {
  return Number.isInteger(value) && value >= 0 && value <= MAX_GROUP_VERSION;
}

function encodeUserIds(userIds) {
  return base64url.decode(userIds.join(''));
}

function decodeUserIds(bytes, maxCount = MAX_GROUP_MEMBERS) {
  const count = bytes instanceof Uint8Array ? bytes.length / USER_ID_LENGTH : NaN;
  assertField(Number.isInteger(count) && count <= maxCount, 'list of user ids');
  return base64url.encode(bytes).match(/.{8}/g) ?? [];
}

function encodeOptionalUserId(userId) {
  return encodeUserIds(userId ? [userId] : []);
}

function decodeOptionalUserId(bytes) {
  return decodeUserIds(bytes, 1)[0] ?? null;
}

function decodeSalt(bytes) {
  assertField(hasByteLength(bytes, SALT_LENGTH), 'salt');
  return bytesToHex(bytes);
}

export function encodeScope({ groupId, version }) {
  return [hexToBytes(groupId), version];
}

/** Returns `{ groupId, version }`, or null if `scope` does not name a group. */
export function decodeScope(scope) {
  const isValid =
    Array.isArray(scope) && hasByteLength(scope[0], GROUP_ID_LENGTH) && isVersion(scope[1]);
  return isValid ? { groupId: bytesToHex(scope[0]), version: scope[1] } : null;
}

function encodeMemberRuns(members) {
  const joinedVersions = [...new Set(members.map((member) => member.joinedVersion))];
  return joinedVersions.map((joinedVersion) => {
    const run = members.filter((member) => member.joinedVersion === joinedVersion);
    return [joinedVersion, encodeUserIds(listMemberIds({ members: run }))];
  });
}

function decodeMemberRuns(runs, adminIds) {
  assertField(Array.isArray(runs) && runs.every(Array.isArray), 'members');
  return runs.flatMap(([joinedVersion, userIds]) => {
    assertField(isVersion(joinedVersion), 'joinedVersion');
    return decodeUserIds(userIds).map((userId) => {
      const role = adminIds.includes(userId) ? 'admin' : 'member';
      return { userId, role, joinedVersion };
    });
  });
}

/** Throws a MalformedItemError unless the members are distinct, few enough and in joining order. */
export function assertRoster({ members, version }) {
  assertField(members.length <= MAX_GROUP_MEMBERS, 'member count');
  assertField(new Set(listMemberIds({ members })).size === members.length, 'members');
  const isInJoiningOrder = members.every(
    ({ joinedVersion }, index) => joinedVersion <= (members[index + 1]?.joinedVersion ?? version),
  );
  assertField(isInJoiningOrder, 'member order');
}

export function encodeState(state) {
  return [
    hexToBytes(state.salt),
    state.title,
    encodeOptionalUserId(state.authorId),
    encodeOptionalUserId(state.removedId),
    encodeUserIds(listAdminIds(state)),
    encodeMemberRuns(state.members),
  ];
}

export function decodeState({ groupId, version }, [salt, title, author, removed, admins, runs]) {
  assertField(isGroupTitle(title), 'title');
  assertField(hasByteLength(author, USER_ID_LENGTH), 'author');
  return {
    groupId,
    version,
    salt: decodeSalt(salt),
    title,
    members: decodeMemberRuns(runs, decodeUserIds(admins)),
    authorId: decodeOptionalUserId(author),
    removedId: decodeOptionalUserId(removed),
  };
}

export function encodeDelta({ salt, title, removedId, addedIds, promotedIds, departedIds }) {
  const userLists = [addedIds, promotedIds, departedIds].map(encodeUserIds);
  return [hexToBytes(salt), title, encodeOptionalUserId(removedId), ...userLists];
}

export function decodeDelta([salt, title, removed, added, promoted, departed]) {
  assertField(title === null || isGroupTitle(title), 'title');
  return {
    salt: decodeSalt(salt),
    title,
    removedId: decodeOptionalUserId(removed),
    addedIds: decodeUserIds(added),
    promotedIds: decodeUserIds(promoted),
    departedIds: decodeUserIds(departed),
  };
}

/** Returns the hash that the server stores in the revision of `state`. */
export function computeStateHash(state) {
  return base64.encode(sha256(encode([encodeScope(state), ...encodeState(state)])));
}
