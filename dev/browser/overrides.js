/** What an end-to-end test has set before the page loaded, such as `apiUrl` or `addressBook`. */
export const overrides = globalThis.previewOverrides ?? {};

export function isPermissionGranted(permission) {
  return !overrides.deniedPermissions?.includes(permission);
}
