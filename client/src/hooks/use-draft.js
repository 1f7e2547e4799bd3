import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo } from 'react';

import { useEmitterSelector } from './use-emitter-selector';
import { useAccountContext } from './use-runtime';
import { Draft } from '../messaging/conversations/draft';

/** Returns `[text, setText]` as useState does, for a text that survives a restart. */
export function useDraft(conversationId) {
  const context = useAccountContext();
  const draft = useMemo(() => new Draft(context, conversationId), [context, conversationId]);
  useFocusEffect(
    useCallback(() => {
      draft.open();
      return () => draft.close();
    }, [draft]),
  );
  return [useEmitterSelector(draft, ({ text }) => text), draft.setText];
}
