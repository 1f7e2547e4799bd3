import { useCallback, useEffect, useState } from 'react';

import { useEmitterSelector } from './use-emitter-selector';
import { useLiveQuery } from './use-live-query';
import { useAccountContext } from './use-runtime';
import { getAttachment } from '../db/attachments';
import { cancelDownload, requestDownload } from '../media/download';
import { cancelUpload, isUploadPending } from '../media/upload';
import { getPosterUri } from '../media/video';

const ATTACHMENT_TABLES = ['attachments'];

// A transfer's writes rerun the query of every bubble on screen.
const isSameRow = (first, second) => JSON.stringify(first) === JSON.stringify(second);

const getFileUri = ({ files }, localPath) => files.getUri(localPath);

function useResolvedUri(resolveUri, localPath) {
  const { adapters, tasks } = useAccountContext();
  const [resolved, setResolved] = useState(null);
  useEffect(() => {
    if (!localPath) return undefined;
    let isCurrent = true;
    tasks.run(async () => {
      const uri = await resolveUri(adapters, localPath);
      if (isCurrent) setResolved({ localPath, uri });
    });
    return () => {
      isCurrent = false;
    };
  }, [adapters, localPath, resolveUri, tasks]);
  return localPath && resolved?.localPath === localPath ? resolved.uri : null;
}

/** Returns the URI of a stored file, or null while it loads or without a `localPath`. */
export function useFileUri(localPath) {
  return useResolvedUri(getFileUri, localPath);
}

/** As useFileUri, but a video gives the URI of its first frame. */
export function usePictureUri(kind, localPath) {
  return useResolvedUri(kind === 'video' ? getPosterUri : getFileUri, localPath);
}

/** Returns `selectValue(context.transfers)`, and renders again when that value changes. */
export function useTransferSelector(selectValue) {
  return useEmitterSelector(useAccountContext().transfers, selectValue);
}

function getTransferState(attachment, isTransferDue) {
  if (!attachment) return 'loading';
  if (isUploadPending(attachment)) return 'uploading';
  switch (attachment.downloadState) {
    case 'done':
      return 'ready';
    case 'none':
      return isTransferDue ? 'downloading' : 'downloadable';
    case 'cancelled':
      return 'downloadable';
    default:
      return attachment.downloadState;
  }
}

/**
 * Returns the attachment of `message` and its transfer. `state` is 'loading', 'uploading', 'ready',
 * 'downloadable', 'downloading', 'failed' or 'expired'. `uri` is null until the file is verified.
 */
export function useAttachment({ id }) {
  const context = useAccountContext();
  const query = useCallback((db) => getAttachment(db, id), [id]);
  const { data } = useLiveQuery(query, ATTACHMENT_TABLES, isSameRow);
  // A recycled list row still holds the previous message's result.
  const attachment = data?.messageId === id ? data : undefined;
  const status = useTransferSelector((transfers) => transfers.getStatus(id));
  const uri = useFileUri(attachment?.downloadState === 'done' ? attachment.localPath : null);
  const state = getTransferState(attachment, status !== null);
  const stopTransfer = state === 'uploading' ? cancelUpload : cancelDownload;
  return {
    attachment,
    uri,
    state,
    progress: status?.progress ?? 0,
    errorCode: status?.errorCode ?? null,
    startDownload: () => context.tasks.run(() => requestDownload(context, id)),
    cancelTransfer: () => context.tasks.run(() => stopTransfer(context, id)),
  };
}
