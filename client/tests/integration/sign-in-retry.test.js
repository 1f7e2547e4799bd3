import { setUpServer } from './real-server';
import { ApiError } from '../../src/api/http-client';

const fixture = setUpServer();

test('the same code signs in after its first response was lost', async () => {
  const alice = await fixture.server.createClient('Alice');
  const { account, phoneE164, userId } = alice;
  const interceptors = alice.context.http.interceptors.response;
  await account.signOut();
  await account.requestCode(phoneE164);
  const code = await fixture.server.readLatestCode(phoneE164);
  const interceptorId = interceptors.use(() => Promise.reject(new ApiError({ code: 'network' })));
  await expect(account.signIn(phoneE164, code)).rejects.toMatchObject({ code: 'network' });
  interceptors.eject(interceptorId);

  await account.signIn(phoneE164, code);
  await alice.waitForConnection();
  expect(alice.userId).toBe(userId);
});
