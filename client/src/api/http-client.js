import { create as createAxios, isAxiosError, isCancel } from 'axios';
import EventEmitter from 'eventemitter3';

import { MINUTE_MS } from '../constants/time';

// A TLS handshake alone takes about 15 s at 2.4 kbps.
const REQUEST_TIMEOUT_MS = MINUTE_MS;

/** A failed request. `code` is the server's error code, or 'network' if there was no response. */
export class ApiError extends Error {
  name = 'ApiError';

  constructor({ code, status, retryAfterSeconds }) {
    super(`The request failed with code ${code} and status ${status}`);
    this.code = code;
    this.status = status;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

function convertToApiError({ response }) {
  if (!response) return new ApiError({ code: 'network' });
  return new ApiError({
    code: response.data?.code ?? 'http_error',
    status: response.status,
    retryAfterSeconds: Number(response.headers['retry-after']) || undefined,
  });
}

/**
 * Returns the axios instance that the API modules take as `http`. `http.events` emits
 * 'requestStart' (config) and 'requestEnd' (config, and the response if one arrived).
 */
export function createHttpClient({ apiUrl, getToken, ...axiosOptions }) {
  const http = createAxios({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    headers: { Accept: '*/*' },
    ...axiosOptions,
  });
  http.events = new EventEmitter();
  http.interceptors.request.use((config) => {
    const token = getToken();
    if (token) config.headers.Authorization = `Bearer ${token}`;
    http.events.emit('requestStart', config);
    return config;
  });
  http.interceptors.response.use(
    (response) => {
      http.events.emit('requestEnd', response.config, response);
      return response;
    },
    (error) => {
      if (isAxiosError(error)) http.events.emit('requestEnd', error.config, error.response);
      throw isAxiosError(error) && !isCancel(error) ? convertToApiError(error) : error;
    },
  );
  return http;
}
