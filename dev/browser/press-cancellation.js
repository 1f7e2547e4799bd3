// On a phone, a long press or a swipe cancels the press of the control under the finger. Gesture
// Handler's browser build only captures the pointer, so that control would still get its click.
const MAX_PRESS_DISTANCE = 20;

let startX = 0;
let isPressCancelled = false;

function recordPressStart({ clientX }) {
  startX = clientX;
}

function recordPressEnd({ target, pointerId, clientX, clientY }) {
  const isCovered = !target.contains(document.elementFromPoint(clientX, clientY));
  const hasMoved = Math.abs(clientX - startX) > MAX_PRESS_DISTANCE;
  isPressCancelled = target.hasPointerCapture(pointerId) && (isCovered || hasMoved);
}

function dropCancelledClick(event) {
  // `detail` is 0 for a click from the keyboard or from a script.
  if (isPressCancelled && event.detail > 0) event.stopPropagation();
}

window.addEventListener('pointerdown', recordPressStart, { capture: true });
window.addEventListener('pointerup', recordPressEnd, { capture: true });
window.addEventListener('click', dropCancelledClick, { capture: true });
