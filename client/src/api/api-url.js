export class ApiUrlError extends Error {
  name = 'ApiUrlError';
}

/** Returns `apiUrl` without a trailing slash, or throws unless it is an https origin. */
export function validateApiUrl(apiUrl) {
  if (!/^https:\/\/[^\s/]+\/?$/.test(apiUrl ?? '')) {
    throw new ApiUrlError(`EXPO_PUBLIC_API_URL must be an https origin, but is ${apiUrl}`);
  }
  return apiUrl.replace(/\/$/, '');
}
