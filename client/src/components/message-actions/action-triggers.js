import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MessageActionContext } from './action-context';
import { listAvailableActions } from './available-actions';
import { MessageGestures } from './message-gestures';
import { describeMessage } from '../chat/describe-message';

/** Offers the actions of `message` by gestures on `children`, and as accessibility actions. */
export function ActionTriggers({ message, conversation, children }) {
  const { t } = useTranslation();
  const runAction = useContext(MessageActionContext);
  if (!runAction) return children;
  const actions = listAvailableActions(message, conversation);
  // A screen reader's double tap is the action 'activate' on Android, and a separate event on iOS.
  const openMenu = () => runAction('activate', message);
  const accessibilityActions = [
    { name: 'activate', label: t('messageActions.title') },
    ...actions.map((name) => ({ name, label: t(`messageActions.${name}`) })),
  ];
  return (
    <View>
      {/* A sibling, because an accessible ancestor would hide the bubble's controls on iOS. */}
      <View
        accessible
        role="button"
        aria-label={t('messageActions.open', { text: describeMessage(t, message, conversation) })}
        accessibilityActions={accessibilityActions}
        className="absolute inset-0"
        onAccessibilityTap={openMenu}
        onAccessibilityAction={({ nativeEvent }) => runAction(nativeEvent.actionName, message)}
      />
      <MessageGestures
        canReply={actions.includes('reply')}
        onReply={() => runAction('reply', message)}
        onLongPress={openMenu}
      >
        {children}
      </MessageGestures>
    </View>
  );
}
