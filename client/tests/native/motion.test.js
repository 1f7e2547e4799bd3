import { fireEvent, screen } from '@testing-library/react-native';
import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock-4';
import { getAnimatedStyle, useReducedMotion } from 'react-native-reanimated';

import { finishAnimations, renderComponent } from './support/render-component';
import { MessageRow } from '../../src/components/chat/message-row';
import { SendButton } from '../../src/components/chat/send-button';
import { TransferChip } from '../../src/components/media/transfer-chip';
import { VerificationTag } from '../../src/components/privacy/verification-tag';
import { Banner } from '../../src/components/ui/banner';
import { Icon } from '../../src/components/ui/icon';
import { Fade, ScaleIn } from '../../src/components/ui/motion';

jest.mock('expo-haptics');
jest.mock('expo-router', () => ({}));
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));
jest.useFakeTimers();

function createRow(id, status) {
  const message = { id, status, kind: 'text', body: 'Hello', sentAt: 0, failureReason: 'expired' };
  return <MessageRow row={{ message }} conversation={{ type: 'direct', displayName: 'Bob' }} />;
}

beforeEach(() => {
  jest.clearAllMocks();
  useReducedMotion.mockReturnValue(false);
});

describe('a message row', () => {
  function listFadingIcons() {
    return screen.UNSAFE_queryAllByType(Fade).map((fade) => ({
      icon: fade.findByType(Icon).props.as,
      opacity: getAnimatedStyle(fade.findByType('View')).opacity,
    }));
  }

  test('cross-fades to its new status', async () => {
    renderComponent(createRow('first', 'queued'));
    screen.rerender(createRow('first', 'sent'));
    expect(listFadingIcons()).toEqual([
      { icon: Clock, opacity: 1 },
      { icon: Check, opacity: 0 },
    ]);
    await finishAnimations();
    expect(listFadingIcons()).toEqual([
      { icon: Clock, opacity: 0 },
      { icon: Check, opacity: 1 },
    ]);
  });

  test('does not cross-fade when it is recycled', () => {
    renderComponent(createRow('first', 'queued'));
    screen.rerender(createRow('first', 'sent'));
    screen.rerender(createRow('second', 'delivered'));
    expect(listFadingIcons()).toEqual([]);
  });

  test('signals a failed send once', () => {
    renderComponent(createRow('first', 'queued'));
    screen.rerender(createRow('first', 'failed'));
    screen.rerender(createRow('first', 'failed'));
    expect(notificationAsync.mock.calls).toEqual([[NotificationFeedbackType.Error]]);
  });

  test('does not signal an earlier failure when it mounts', () => {
    renderComponent(createRow('first', 'failed'));
    expect(notificationAsync).not.toHaveBeenCalled();
  });

  test('does not signal an earlier failure when it is recycled', () => {
    renderComponent(createRow('first', 'queued'));
    screen.rerender(createRow('second', 'failed'));
    expect(notificationAsync).not.toHaveBeenCalled();
  });
});

describe('a banner', () => {
  const createBanner = (message) => (
    <Banner isVisible={message !== null} tone="error" message={message} />
  );
  const queryText = (text) => screen.queryByText(text, { includeHiddenElements: true });

  beforeEach(() => {
    renderComponent(createBanner('No connection'));
    screen.rerender(createBanner(null));
  });

  test('keeps its last message until it has slid out', async () => {
    expect(queryText('No connection')).toBeOnTheScreen();
    await finishAnimations();
    expect(queryText('No connection')).toBeNull();
  });

  test('stays if it gets a new message while it slides out', async () => {
    screen.rerender(createBanner('Wrong code'));
    await finishAnimations();
    expect(screen.getByText('Wrong code')).toBeOnTheScreen();
    expect(getAnimatedStyle(screen.getByTestId('presence')).opacity).toBe(1);
  });
});

test.each([
  [false, [{ translateY: 8 }, { scale: 0.8 }]],
  [true, [{ translateY: 0 }, { scale: 1 }]],
])('with reduced motion %s, a Fade starts transparent at %j', (isMotionReduced, transform) => {
  useReducedMotion.mockReturnValue(isMotionReduced);
  renderComponent(<Fade testID="fade" distance={8} initialScale={0.8} durationMs={200} />);
  expect(getAnimatedStyle(screen.getByTestId('fade'))).toEqual({ opacity: 0, transform });
});

test.each([
  ['scales in when its contact becomes verified', 'bob', 1],
  ['does not scale in when its row is recycled', 'carol', 0],
])('the Verified tag %s', (_, userId, expectedCount) => {
  renderComponent(<VerificationTag contact={{ userId: 'bob', verifiedKey: null }} />);
  screen.rerender(<VerificationTag contact={{ userId, verifiedKey: 'key' }} />);
  expect(screen.UNSAFE_queryAllByType(ScaleIn)).toHaveLength(expectedCount);
});

test('a transfer chip samples its progress', async () => {
  const message = { id: 'first', status: null, details: { sizeBytes: 100_000 } };
  const createChip = (progress) => (
    <TransferChip message={message} transfer={{ state: 'downloading', progress }} />
  );
  renderComponent(createChip(0.2));
  screen.rerender(createChip(0.5));
  expect(screen.getByText(/^20\sKB/)).toBeOnTheScreen();
  await finishAnimations();
  expect(screen.getByText(/^50\sKB/)).toBeOnTheScreen();
});

test('Send plays a light haptic', () => {
  renderComponent(<SendButton label="Send" onPress={jest.fn()} />);
  fireEvent.press(screen.getByRole('button'));
  expect(impactAsync.mock.calls).toEqual([[ImpactFeedbackStyle.Light]]);
});
