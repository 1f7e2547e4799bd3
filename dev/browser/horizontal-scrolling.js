/**
 * Makes horizontal scroll offsets positive in a right-to-left layout. A browser's are negative,
 * which react-native-web's FlatList, unlike React Native's, does not handle.
 */
export function mirrorScrollOffsets() {
  const { scroll } = Element.prototype;
  const { get, set } = Object.getOwnPropertyDescriptor(Element.prototype, 'scrollLeft');
  Object.defineProperty(Element.prototype, 'scrollLeft', {
    get() {
      return -get.call(this);
    },
    set(offset) {
      set.call(this, -offset);
    },
  });
  Element.prototype.scroll = function scrollMirrored({ left, ...options }) {
    scroll.call(this, { ...options, left: left && -left });
  };
}
