import { setStringAsync } from 'expo-clipboard';
import { router } from 'expo-router';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { MessageActionContext } from './action-context';
import { MessageSheet } from './message-sheet';
import { saveReplyDraft } from '../../db/reply-drafts';
import { useAccountContext } from '../../hooks/use-runtime';
import { interruptVoiceNotes } from '../../media/voice';
import { openMessageDetails } from '../message-details/open-message-details';
import { Presence } from '../ui/presence';

/** Runs the actions of the loaded `messages`, and shows the sheet for those that need one. */
export function MessageActionProvider({ conversation, messages, onEdit, onShowMessage, children }) {
  const context = useAccountContext();
  const { database, tasks } = context;
  const [sheet, setSheet] = useState(null);
  const [deferredAction, setDeferredAction] = useState(null);
  const sheetMessage = sheet && messages.find(({ id }) => id === sheet.messageId);

  const immediateActions = {
    reply: (message) => tasks.run(() => saveReplyDraft(database, message)),
    copy: ({ body }) => tasks.run(() => setStringAsync(body)),
    forward: ({ id }) => router.navigate(`/chats/${conversation.id}/forward?messageId=${id}`),
    edit({ id }) {
      // The editor replaces the recorder's controls.
      interruptVoiceNotes(context);
      onEdit(id);
    },
    details: openMessageDetails,
    showOriginal: ({ quote }) => onShowMessage(quote.original.id),
  };

  function runAction(name, message) {
    if (!(name in immediateActions)) {
      Keyboard.dismiss();
      setSheet({ action: name, messageId: message.id });
    } else if (sheetMessage) {
      // Reply and Edit focus a field, which cannot take the focus from an open Modal.
      setSheet(null);
      setDeferredAction({ name, message });
    } else {
      immediateActions[name](message);
    }
  }

  function runDeferredAction() {
    if (!deferredAction) return;
    setDeferredAction(null);
    immediateActions[deferredAction.name](deferredAction.message);
  }

  return (
    <MessageActionContext value={runAction}>
      {children}
      <Presence onExited={runDeferredAction}>
        {sheetMessage && (
          <MessageSheet
            action={sheet.action}
            message={sheetMessage}
            conversation={conversation}
            onClose={() => setSheet(null)}
          />
        )}
      </Presence>
    </MessageActionContext>
  );
}
