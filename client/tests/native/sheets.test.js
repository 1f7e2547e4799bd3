import { act, fireEvent, screen } from '@testing-library/react-native';
import { router, useIsFocused } from 'expo-router';
import { Modal, Platform, Text } from 'react-native';

import { finishAnimations, renderComponent } from './support/render-component';
import { AttachButton } from '../../src/components/media/attach-button';
import { pickGalleryItems } from '../../src/components/media/pickers';
import { MessageActionProvider } from '../../src/components/message-actions/action-provider';
import { ActionTriggers } from '../../src/components/message-actions/action-triggers';

jest.mock('expo-router', () => ({ router: { push: jest.fn() }, useIsFocused: jest.fn() }));
jest.mock('../../src/components/media/pickers');
jest.mock('../../src/media/voice');
jest.mock('../../src/hooks/use-send-cost');
jest.useFakeTimers();

const CONVERSATION = { id: 'bob', type: 'direct' };

const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));
const countModals = () => screen.UNSAFE_queryAllByType(Modal).length;

beforeEach(() => {
  router.push.mockClear();
  useIsFocused.mockReturnValue(true);
});

describe('the attachment sheet', () => {
  async function setScreenFocused(isFocused) {
    useIsFocused.mockReturnValue(isFocused);
    screen.rerender(<AttachButton conversation={CONVERSATION} />);
    await finishAnimations();
  }

  /** Returns `resolvePicker(sources)`. */
  function openGallery() {
    let resolvePromise;
    pickGalleryItems.mockReturnValue(new Promise((resolve) => (resolvePromise = resolve)));
    pressButton('Gallery');
    return (sources) => act(async () => resolvePromise(sources));
  }

  beforeEach(() => {
    renderComponent(<AttachButton conversation={CONVERSATION} />);
    pressButton('Attach');
  });

  test('keeps its Modal until it has slid out', async () => {
    pressButton('Close');
    expect(countModals()).toBe(1);
    await finishAnimations();
    expect(countModals()).toBe(0);
  });

  test('ignores a second tap while it slides out', () => {
    const tile = screen.getByRole('button', { name: 'Camera' });
    fireEvent.press(tile);
    fireEvent.press(tile);
    expect(router.push).toHaveBeenCalledTimes(1);
  });

  test('is hidden only while another screen covers its own', async () => {
    await setScreenFocused(false);
    expect(countModals()).toBe(0);
    await setScreenFocused(true);
    expect(countModals()).toBe(1);
  });

  test('stays under an open picker when another screen covers its own', async () => {
    openGallery();
    await setScreenFocused(false);
    expect(countModals()).toBe(1);
  });

  test('opens the preview on iOS only after the picker has been dismissed', async () => {
    const resolvePicker = openGallery();
    await resolvePicker([{ uri: 'photo.jpg' }]);
    expect(router.push).toHaveBeenCalledTimes(Platform.select({ android: 1, ios: 0 }));
    await finishAnimations();
    expect(router.push.mock.calls).toEqual([['/chats/bob/preview']]);
  });
});

describe('the message menu', () => {
  const message = { id: 'first', kind: 'text', body: 'Hello', status: 'sent', reactions: [] };
  let onEdit;

  beforeEach(() => {
    onEdit = jest.fn();
    renderComponent(
      <MessageActionProvider conversation={CONVERSATION} messages={[message]} onEdit={onEdit}>
        <ActionTriggers message={message} conversation={CONVERSATION}>
          <Text>{message.body}</Text>
        </ActionTriggers>
      </MessageActionProvider>,
    );
    fireEvent(screen.getByRole('button', { name: /^Message options/ }), 'accessibilityTap');
  });

  test('opens the editor only after it has slid out', async () => {
    pressButton('Edit');
    expect(onEdit).not.toHaveBeenCalled();
    await finishAnimations();
    expect(onEdit.mock.calls).toEqual([[message.id]]);
  });

  test('shows a confirmation in the same Modal', () => {
    const { instance } = screen.UNSAFE_getByType(Modal);
    pressButton('Delete for me');
    expect(screen.getByRole('button', { name: 'Cancel' })).toBeOnTheScreen();
    expect(screen.UNSAFE_getByType(Modal).instance).toBe(instance);
  });
});
