import { ApiError } from '../../client/src/api/http-client';

/** Returns MemoryServer's routes for group revisions. server/pipit/groups is the real one. */
export function createGroupRoutes(users) {
  const revisionsByGroup = new Map();

  function getLatestRevision(groupId, user) {
    const revisions = revisionsByGroup.get(groupId) ?? [];
    // Deleting an account removes its id from every revision.
    const adminIds = (revisions.at(-1)?.adminIds ?? []).filter((userId) => users.has(userId));
    if (adminIds.length > 0 && !adminIds.includes(user.id)) {
      throw new ApiError({ code: 'not_group_admin', status: 403 });
    }
    return { version: revisions.length, adminIds };
  }

  function getRevisionHash({ match: [, groupId, version] }) {
    const revision = revisionsByGroup.get(groupId)?.[version - 1];
    if (!revision) throw new ApiError({ code: 'not_found', status: 404 });
    return { stateHash: revision.stateHash };
  }

  function commitRevision({ user, body, match: [, groupId, version] }) {
    if (Number(version) !== getLatestRevision(groupId, user).version + 1) {
      throw new ApiError({ code: 'revision_conflict', status: 409 });
    }
    revisionsByGroup.set(groupId, [...(revisionsByGroup.get(groupId) ?? []), body]);
  }

  return [
    [
      /^get \/groups\/(\w+)\/revisions\/latest$/,
      ({ user, match }) => getLatestRevision(match[1], user),
    ],
    [/^get \/groups\/(\w+)\/revisions\/(\d+)$/, getRevisionHash],
    [/^put \/groups\/(\w+)\/revisions\/(\d+)$/, commitRevision],
  ];
}
