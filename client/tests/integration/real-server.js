import { TestServer } from '../../../dev/testing/test-server';

/** Returns `{ server }`, a TestServer that runs for the tests of one file. */
export function setUpServer(options) {
  const fixture = {};
  beforeAll(async () => {
    fixture.server = await TestServer.start(options);
  });
  afterEach(() => fixture.server.closeClients());
  afterAll(() => fixture.server.stop());
  return fixture;
}
