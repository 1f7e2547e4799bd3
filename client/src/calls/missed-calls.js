// The fields of a missed-call item: [call id, is video].
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';

import { saveMissedCall } from './call-log';
import { isCallId } from './signal-codec';
import { ItemKind } from '../messaging/constants';
import { assertField } from '../messaging/item-codec';

/** Tells the callee of an unanswered call, whenever both phones are next connected. */
export function enqueueMissedCall({ database, outbox }, { id, peerId, media, startedAt }) {
  return database.runInTransaction((tx) =>
    outbox.enqueueItem(tx, peerId, {
      kind: ItemKind.MISSED_CALL,
      conversationId: peerId,
      fields: [hexToBytes(id), media === 'video'],
      createdAt: startedAt,
    }),
  );
}

export async function applyMissedCallItem(context, tx, { peerId, fields, sentAt }) {
  const [callId, isVideo] = fields;
  assertField(isCallId(callId), 'callId');
  const media = isVideo === true ? 'video' : 'voice';
  await saveMissedCall(context, tx, { id: bytesToHex(callId), peerId, media, startedAt: sentAt });
}
