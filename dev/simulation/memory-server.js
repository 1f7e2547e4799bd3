import { createGroupRoutes } from './group-routes';
import { MemoryBlobs } from './memory-blobs';
import { MemoryRelay } from './memory-relay';
import { ApiError, createHttpClient } from '../../client/src/api/http-client';
import { sleep } from '../../client/src/utils/clock';

/** The server's accounts and relay in memory, for tests on a virtual clock. */
export class MemoryServer {
  users = new Map();
  /** Every HTTP request so far, as 'method url'. */
  requests = [];

  /** `[pattern, handler]` pairs. A handler receives `{ user, body, params, headers, match }`. */
  routes = [
    [/^post \/auth\/code$/, () => null],
    [/^post \/auth\/verify$/, ({ body }) => this.#signInUser(body)],
    [/^post \/auth\/renew$/, ({ user }) => ({ token: user.token })],
    [/^patch \/users\/me$/, ({ user, body }) => Object.assign(user, body)],
    [
      /^get \/users$/,
      ({ params }) => params.ids.match(/.{8}/g).flatMap((id) => this.users.get(id) ?? []),
    ],
    [/^get \/users\/[^/]+\/avatar$/, () => new ArrayBuffer(1)],
    ...createGroupRoutes(this.users),
  ];

  #clock;
  #signInCount = 0;

  constructor(clock) {
    this.#clock = clock;
    this.blobs = new MemoryBlobs(clock);
    this.routes.push(...this.blobs.routes);
    this.relay = new MemoryRelay({ clock, users: this.users });
  }

  findUserByToken(token) {
    return [...this.users.values()].find((user) => user.token === token);
  }

  /** Returns the app's HTTP client, with requests that take one round trip of `link`. */
  createHttpClient({ getToken, link, network }) {
    const adapter = async (config) => {
      await sleep(this.#clock, link.roundTripMs);
      if (!network.value.isConnected) throw new ApiError({ code: 'network' });
      return { status: 200, headers: {}, config, data: this.#handleRequest(config, getToken()) };
    };
    return createHttpClient({ getToken, adapter });
  }

  #handleRequest({ method, url, data, params, headers }, token) {
    const request = `${method} ${url}`;
    this.requests.push(request);
    const [pattern, handler] = this.routes.find(([routePattern]) => routePattern.test(request));
    const body = typeof data === 'string' ? JSON.parse(data) : data;
    return handler({
      user: this.findUserByToken(token),
      body,
      params,
      headers,
      match: pattern.exec(request),
    });
  }

  #signInUser({ phoneE164, publicIdentityKey }) {
    this.#signInCount += 1;
    const newUser = {
      id: `user${String(this.#signInCount).padStart(4, '0')}`,
      displayName: null,
      avatarRef: null,
    };
    const user = [...this.users.values()].find((other) => other.phoneE164 === phoneE164) ?? newUser;
    Object.assign(user, { phoneE164, publicIdentityKey, token: `token${this.#signInCount}` });
    this.users.set(user.id, user);
    this.relay.disconnectUser(user.id);
    return { ...user, userId: user.id };
  }
}
