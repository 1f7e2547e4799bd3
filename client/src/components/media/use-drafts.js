import { useEffect, useRef, useState } from 'react';

import {
  createDocumentContent,
  createMediaContent,
  deleteDraftFiles,
  prepareDraft,
} from './drafts';
import { useAccountContext } from '../../hooks/use-runtime';
import { sendAttachment } from '../../media/send-attachment';

/** Prepares `sources` for the preview, and deletes their temporary files on unmount. */
export function useDrafts(conversationId, sources) {
  const context = useAccountContext();
  const [drafts, setDrafts] = useState(null);
  const [preparingIndex, setPreparingIndex] = useState(0);
  const [encodeProgress, setEncodeProgress] = useState(null);
  const unmountSignal = useRef(null);

  useEffect(() => {
    const { adapters, tasks } = context;
    const controller = new AbortController();
    unmountSignal.current = controller.signal;
    const preparation = tasks.run(async () => {
      const prepared = [];
      // One at a time, because each photo is decoded at full size.
      for (const source of sources) {
        setPreparingIndex(prepared.length);
        prepared.push(
          controller.signal.aborted ? { source } : await prepareDraft(adapters, source),
        );
      }
      setDrafts(prepared);
      return prepared;
    });
    return () => {
      controller.abort();
      tasks.run(async () => {
        for (const draft of await preparation) await deleteDraftFiles(adapters, draft);
      });
    };
  }, [context, sources]);

  const removeDraft = (draft) => setDrafts((current) => current.filter((other) => other !== draft));

  function toggleDocumentMode(draft) {
    const toggled = { ...draft, isDocument: !draft.isDocument };
    setDrafts((current) => current.map((other) => (other === draft ? toggled : other)));
  }

  /** Queues `draft` and removes it, so that a repetition after an error sends nothing twice. */
  async function sendDraft(draft, { quality, caption }) {
    const signal = unmountSignal.current;
    const options = { signal, onProgress: setEncodeProgress };
    try {
      const content = draft.isDocument
        ? createDocumentContent(draft.source)
        : await createMediaContent(context.adapters, draft, quality, options);
      if (signal.aborted) return;
      await sendAttachment(context, conversationId, { ...content, caption });
      removeDraft(draft);
    } finally {
      setEncodeProgress(null);
    }
  }

  return { drafts, preparingIndex, encodeProgress, removeDraft, toggleDocumentMode, sendDraft };
}
