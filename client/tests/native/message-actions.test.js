import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import '../../src/lang/i18n';
import { MessageActionContext } from '../../src/components/message-actions/action-context';
import { ActionTriggers } from '../../src/components/message-actions/action-triggers';
import { ThemeScope } from '../../src/components/ui/theme';

jest.mock('expo-router', () => ({}));

const OWN_MESSAGE = { kind: 'text', body: 'Hello', status: 'sent' };

function renderTriggers({ message = OWN_MESSAGE, conversation = { type: 'direct' } } = {}) {
  const runAction = jest.fn();
  render(
    <ThemeScope>
      <MessageActionContext value={runAction}>
        <ActionTriggers message={message} conversation={conversation}>
          <Text>{message.body}</Text>
        </ActionTriggers>
      </MessageActionContext>
    </ThemeScope>,
  );
  return { runAction, element: screen.getByRole('button', { name: /^Message options/ }) };
}

test.each([
  [
    'an own text',
    {},
    [
      'React',
      'Reply',
      'Copy',
      'Forward',
      'Edit',
      'Details',
      'Delete for me',
      'Delete for everyone',
    ],
  ],
  [
    'a received voice note',
    { message: { kind: 'voice', status: null } },
    ['React', 'Reply', 'Forward', 'Details', 'Delete for me'],
  ],
  [
    'a text to a blocked peer',
    { conversation: { type: 'direct', blockedAt: 1 } },
    ['Copy', 'Forward', 'Details', 'Delete for me'],
  ],
  [
    'a text in a group that was left',
    { conversation: { type: 'group', ownRole: null } },
    ['Copy', 'Forward', 'Details', 'Delete for me'],
  ],
  ['a deleted message', { message: { kind: 'deleted', status: null } }, ['Delete for me']],
])('a screen reader lists the actions of %s', (_, props, expectedLabels) => {
  const { accessibilityActions } = renderTriggers(props).element.props;
  expect(accessibilityActions.map(({ label }) => label)).toEqual([
    'Message options',
    ...expectedLabels,
  ]);
});

test('an accessibility action runs for its message', () => {
  const { runAction, element } = renderTriggers();
  fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName: 'reply' } });
  expect(runAction).toHaveBeenCalledWith('reply', OWN_MESSAGE);
});
