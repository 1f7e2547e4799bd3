import { setUpServer } from './real-server';
import { saveOwnProfile } from '../../src/account/profile';
import { acceptContact, getContact } from '../../src/db/contacts';

const WEBP_HEADER = new TextEncoder().encode('RIFF\0\0\0\0WEBP');

const fixture = setUpServer();

test('the reference to a removed avatar is cleared, so that no screen requests it again', async () => {
  const alice = await fixture.server.createClient('Alice');
  const { database, directory } = (await fixture.server.createClient('Bob')).context;
  await saveOwnProfile(alice.context, { displayName: 'Alice', avatarImage: WEBP_HEADER });
  const [{ avatarRef }] = await directory.lookUpNumbers([alice.phoneE164]);
  await acceptContact(database, alice.userId);
  await saveOwnProfile(alice.context, { displayName: 'Alice', avatarImage: null });
  await directory.loadAvatar(alice.userId, avatarRef);
  expect(await getContact(database, alice.userId)).toMatchObject({ avatarRef: null });
});
