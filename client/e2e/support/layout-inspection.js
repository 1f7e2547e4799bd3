/** Runs in the page. Returns a description of each defect of a visible control or text. */
export function listLayoutDefects() {
  const MIN_TARGET_SIZE = 44;
  const TOLERANCE_PX = 1;
  // A longer word, such as a file name, may have to break.
  const SHORT_WORD_PATTERN = /(?<!\S)[\p{L}\d]{2,14}(?!\S)/gu;
  // As tall as its line of text. The message's menu has a full-size row for each link.
  const MESSAGE_LINK_SELECTOR = '[data-testid=message] [role=link]';
  const AXES = {
    sideways: { start: 'left', end: 'right', overflow: 'overflowX' },
    vertically: { start: 'top', end: 'bottom', overflow: 'overflowY' },
  };

  const getBounds = (element) => element.getBoundingClientRect();
  const getName = (element) => element.ariaLabel ?? element.textContent.trim();
  const listTextNodes = (element) => [...element.childNodes].filter((node) => node.data?.trim());

  function listVisibleElements(selector) {
    return [...document.querySelectorAll(selector)].filter(
      (element) =>
        element.checkVisibility({ visibilityProperty: true }) &&
        !element.closest('[aria-hidden=true], [inert]') &&
        getBounds(element).height > 0,
    );
  }

  /** Compares `element` with its ancestors, up to one that scrolls or is positioned absolutely. */
  function isOverflowing(element, { start, end, overflow }) {
    const bounds = getBounds(element);
    for (let child = element; child.parentElement; child = child.parentElement) {
      const parent = child.parentElement;
      if (/auto|scroll/.test(getComputedStyle(parent)[overflow])) return false;
      if (/absolute|fixed/.test(getComputedStyle(child).position)) return false;
      if (getComputedStyle(parent).display === 'contents') continue;
      const limits = getBounds(parent);
      const excess = Math.max(limits[start] - bounds[start], bounds[end] - limits[end]);
      if (excess > TOLERANCE_PX) return true;
    }
    return false;
  }

  function hasBrokenWord(textNode) {
    return [...textNode.data.matchAll(SHORT_WORD_PATTERN)].some(({ 0: word, index }) => {
      const range = new Range();
      range.setStart(textNode, index);
      range.setEnd(textNode, index + word.length);
      return new Set([...range.getClientRects()].map(({ top }) => top)).size > 1;
    });
  }

  function inspectControl(element) {
    const { width, height, left, right } = getBounds(element);
    const hasLargerEquivalent = element.matches(MESSAGE_LINK_SELECTOR);
    const isOffScreen = left < -TOLERANCE_PX || right > innerWidth + TOLERANCE_PX;
    return {
      'has no role': !element.role && !element.matches('button, input, textarea'),
      'has no name': !getName(element),
      [`is ${Math.round(width)} × ${Math.round(height)}`]:
        !hasLargerEquivalent && Math.round(Math.min(width, height)) < MIN_TARGET_SIZE,
      'leaves the screen': isOffScreen && isOverflowing(element, AXES.sideways),
    };
  }

  function inspectText(element) {
    return {
      'overflows sideways': isOverflowing(element, AXES.sideways),
      'overflows vertically': isOverflowing(element, AXES.vertically),
      'breaks inside a word': listTextNodes(element).some(hasBrokenWord),
    };
  }

  function describeDefects(elements, inspectElement) {
    return elements.flatMap((element) =>
      Object.entries(inspectElement(element))
        .filter(([, isPresent]) => isPresent)
        .map(([defect]) => `"${(getName(element) || element.outerHTML).slice(0, 60)}" ${defect}`),
    );
  }

  const controls = listVisibleElements('button, input, textarea, [tabindex="0"]');
  const texts = listVisibleElements('div, span, h1').filter((text) => listTextNodes(text).length);
  return [...describeDefects(controls, inspectControl), ...describeDefects(texts, inspectText)];
}
