import { setUpServer } from './real-server';

const fixture = setUpServer();

test('a code requested during the erasure is sent only after it', async () => {
  const { account, context, phoneE164 } = await fixture.server.createClient('Alice');
  const events = [];
  context.http.interceptors.request.use((config) => {
    events.push(config.url);
    return config;
  });
  account.on('erased', () => events.push('erased'));
  const codeRequest = new Promise((resolve) =>
    account.once('change', () => resolve(account.requestCode(phoneE164))),
  );
  await Promise.all([account.signOut(), codeRequest]);
  expect(events.slice(-2)).toEqual(['erased', '/auth/code']);
});
