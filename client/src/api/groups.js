/** @typedef {import('./schema').components['schemas']} Schemas */

function getRevisionPath(groupId, version) {
  return `/groups/${encodeURIComponent(groupId)}/revisions/${version}`;
}

/** @param {Schemas['RevisionCreate']} body */
export async function commitRevision(http, { groupId, version }, body) {
  await http.put(getRevisionPath(groupId, version), body);
}

/** Returns the state hash of the revision, or null if the server has no such revision. */
export async function fetchRevisionHash(http, { groupId, version }) {
  try {
    return (await http.get(getRevisionPath(groupId, version))).data.stateHash;
  } catch (error) {
    if (error.code === 'not_found') return null;
    throw error;
  }
}

/** @returns {Promise<Schemas['LatestRevision']>} */
export async function fetchLatestRevision(http, groupId) {
  return (await http.get(getRevisionPath(groupId, 'latest'))).data;
}
