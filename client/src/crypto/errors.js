/** The input was forged, corrupted, replayed, or encrypted for another session. */
export class AuthenticationError extends Error {
  name = 'AuthenticationError';
}

/** Returns the result of `operation`, or null if it throws an AuthenticationError. */
export function tryAuthentication(operation) {
  try {
    return operation();
  } catch (error) {
    if (error instanceof AuthenticationError) return null;
    throw error;
  }
}
