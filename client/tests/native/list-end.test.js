import { act, renderHook } from '@testing-library/react-native';

import { useListEnd } from '../../src/hooks/use-list-end';

const CONTENT_HEIGHT = 2000;
const LIST_HEIGHT = 400;
const KEYBOARD_HEIGHT = 330;
const PAGE = { key: 0, messages: [{ id: 'latest' }], hasNewerMessages: false };

function renderListEnd({ offset, scrollEvent }) {
  const scrollToEnd = jest.fn();
  const list = {
    getAbsoluteLastScrollOffset: () => offset,
    getChildContainerDimensions: () => ({ height: CONTENT_HEIGHT }),
    getNativeScrollRef: () => ({ scrollToEnd }),
    getWindowSize: () => ({ height: LIST_HEIGHT }),
  };
  const { result } = renderHook(() => useListEnd({ current: list }, PAGE));
  act(() => result.current.recordOffset(scrollEvent));
  return { listEnd: result.current, scrollToEnd };
}

test('a list at its end follows the keyboard without an animation', () => {
  const { listEnd, scrollToEnd } = renderListEnd({ offset: CONTENT_HEIGHT - LIST_HEIGHT });
  listEnd.keepEndVisible();
  expect(scrollToEnd).toHaveBeenCalledWith({ animated: false });
});

test('the keyboard does not move a list that is scrolled up', () => {
  const { listEnd, scrollToEnd } = renderListEnd({ offset: 0 });
  listEnd.keepEndVisible();
  expect(scrollToEnd).not.toHaveBeenCalled();
});

test('the scroll that a closing keyboard causes leaves the list at its end', () => {
  const height = LIST_HEIGHT + KEYBOARD_HEIGHT;
  const { listEnd } = renderListEnd({
    offset: CONTENT_HEIGHT - height,
    scrollEvent: { layoutMeasurement: { height } },
  });
  expect(listEnd.isAtEnd).toBe(true);
});
