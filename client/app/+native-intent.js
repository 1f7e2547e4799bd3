/**
 * Ignores the path of every incoming link. Opening a screen can send read receipts, start the GPS
 * or the camera, or fill in a paid number, and no web page or other app may cause that.
 */
export function redirectSystemPath({ initial }) {
  return initial ? '/' : null;
}
