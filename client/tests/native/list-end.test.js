import { act, renderHook } from '@testing-library/react-native';

import { useListEnd } from '../../src/hooks/use-list-end';

const CONTENT_HEIGHT = 2000;
const LIST_HEIGHT = 400;
const KEYBOARD_HEIGHT = 330;
const END_OFFSET = CONTENT_HEIGHT - LIST_HEIGHT;
const PAGE = { key: 0, messages: [{ id: 'latest' }], hasNewerMessages: false };

/** Renders the hook for a list that has scrolled to each of `offsets`. */
function renderListEnd({ offsets = [END_OFFSET], scrollEvent, isJumping = false } = {}) {
  const scrollToEnd = jest.fn();
  const list = {
    getAbsoluteLastScrollOffset: jest.fn(),
    getChildContainerDimensions: () => ({ height: CONTENT_HEIGHT }),
    getNativeScrollRef: () => ({ scrollToEnd }),
    getWindowSize: () => ({ height: LIST_HEIGHT }),
  };
  const { result } = renderHook(() => useListEnd({ current: list }, PAGE, { isJumping }));
  for (const offset of offsets) {
    list.getAbsoluteLastScrollOffset.mockReturnValue(offset);
    act(() => result.current.recordOffset(scrollEvent));
  }
  return { listEnd: result.current, scrollToEnd };
}

function openKeyboard(listEnd) {
  for (const height of [LIST_HEIGHT, LIST_HEIGHT - KEYBOARD_HEIGHT]) {
    listEnd.handleLayout({ nativeEvent: { layout: { height } } });
  }
}

test('a list at its end follows the keyboard without an animation', () => {
  const { listEnd, scrollToEnd } = renderListEnd();
  openKeyboard(listEnd);
  expect(scrollToEnd).toHaveBeenCalledWith({ animated: false });
});

test('the keyboard does not move a list that is scrolled up', () => {
  const { listEnd, scrollToEnd } = renderListEnd({ offsets: [END_OFFSET, 0] });
  openKeyboard(listEnd);
  expect(scrollToEnd).not.toHaveBeenCalled();
});

test('the scroll that a closing keyboard causes leaves the list at its end', () => {
  const { listEnd } = renderListEnd({
    offsets: [END_OFFSET - KEYBOARD_HEIGHT],
    scrollEvent: { layoutMeasurement: { height: LIST_HEIGHT + KEYBOARD_HEIGHT } },
  });
  expect(listEnd.isAtEnd).toBe(true);
});

test('a list at its end follows a row that grows', () => {
  const { listEnd, scrollToEnd } = renderListEnd();
  listEnd.handleContentSizeChange();
  expect(scrollToEnd).toHaveBeenCalled();
});

test.each([
  ['a jump to a message', { isJumping: true }],
  ['the start of a scroll upwards', { offsets: [END_OFFSET, END_OFFSET - 10] }],
])('newly measured rows do not undo %s', (_, options) => {
  const { listEnd, scrollToEnd } = renderListEnd(options);
  listEnd.handleContentSizeChange();
  expect(scrollToEnd).not.toHaveBeenCalled();
});
