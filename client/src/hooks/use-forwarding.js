import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useCallback, useState } from 'react';

import { useAsyncAction } from './use-async-action';
import { useLiveQuery } from './use-live-query';
import { useAccountContext } from './use-runtime';
import { GROUP_TABLES } from '../db/groups';
import { estimateForwardBytes, forwardMessage } from '../messaging/actions/forwarding';

/** Holds the conversations selected for a forward of `message`, and the estimated `byteCount`. */
export function useForwarding(message, onForwarded) {
  const context = useAccountContext();
  const [selectedIds, setSelectedIds] = useState([]);
  const costQuery = useCallback(
    () => estimateForwardBytes(context, message, selectedIds),
    [context, message, selectedIds],
  );
  const byteCount = useLiveQuery(costQuery, GROUP_TABLES).data ?? 0;

  function deselectTarget(conversationId) {
    setSelectedIds((current) => current.filter((id) => id !== conversationId));
  }

  function toggleTarget(conversationId) {
    if (selectedIds.includes(conversationId)) deselectTarget(conversationId);
    else setSelectedIds([...selectedIds, conversationId]);
  }

  const submission = useAsyncAction(async () => {
    impactAsync(ImpactFeedbackStyle.Light);
    for (const conversationId of selectedIds) {
      await forwardMessage(context, message, conversationId);
      // A retry after an error must not send this copy again.
      deselectTarget(conversationId);
    }
    onForwarded(selectedIds);
  });

  return { selectedIds, byteCount, toggleTarget, submission };
}
