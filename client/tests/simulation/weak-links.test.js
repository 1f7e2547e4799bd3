import { randomBytes } from 'node:crypto';

import { LARGE_FILE, setUpAttachmentPhones } from './attachment-phones';
import { establishCall, getCall, getSnapshot } from './calls';
import { exchangeText } from './two-phones';
import { listStoredPhotos, sendPhotos } from '../../../dev/testing/photos';
import { MINUTE_MS, SECOND_MS } from '../../src/constants/time';
import { getContact } from '../../src/db/contacts';

const fixture = setUpAttachmentPhones();

test('50 photos arrive intact and in order while both links keep dropping', async () => {
  const { simulation, alice, bob } = fixture;
  const files = Array.from({ length: 50 }, (_, index) => randomBytes(index % 2 ? 1000 : 83_000));
  for (const phone of [alice, bob]) phone.link.roundTripMs = 5 * SECOND_MS;
  await sendPhotos(alice, bob.userId, files);
  for (let minute = 0; minute < 20; minute += 1) {
    for (const phone of [alice, bob]) {
      await simulation.advanceTime(23 * SECOND_MS);
      phone.setOnline(false);
      await simulation.advanceTime(7 * SECOND_MS);
      phone.setOnline(true);
    }
  }
  const photos = await listStoredPhotos(bob, alice.userId);
  expect(photos).toHaveLength(files.length);
  for (const [index, { localPath, sizeBytes }] of photos.entries()) {
    expect(files[index].equals(await bob.adapters.files.readBytes(localPath, 0, sizeBytes))).toBe(
      true,
    );
  }
});

test('an upload sends no request while the relay is connecting', async () => {
  const { simulation, alice } = fixture;
  const statuses = new Set();
  alice.context.http.events.on('requestStart', () => statuses.add(alice.context.connection.status));
  alice.setOnline(false);
  await fixture.queueFile(LARGE_FILE);
  alice.setOnline(true);
  await simulation.advanceTime();
  expect([...statuses]).toEqual(['connected']);
});

test("a new peer's key is fetched on their hint, before their initiation", async () => {
  const { simulation, bob } = fixture;
  const carol = await simulation.createPhone('Carol');
  bob.setOnline(false);
  await exchangeText(simulation, carol, bob, 'one');
  carol.setOnline(false);
  bob.setOnline(true);
  await simulation.advanceTime();
  expect(await getContact(bob.context.database, carol.userId)).not.toBeNull();
});

describe('an upload on a slow link', () => {
  beforeEach(async () => {
    const { simulation, alice, bob } = fixture;
    alice.link.roundTripMs = 3 * SECOND_MS;
    await fixture.queueFile(LARGE_FILE);
    await establishCall(simulation, bob, alice);
  });

  test('sends nothing during a call', async () => {
    const { uploadedBytes } = fixture.getBlobs();
    await fixture.simulation.advanceTime(20 * SECOND_MS);
    expect(fixture.getBlobs().uploadedBytes).toBe(uploadedBytes);
    expect(uploadedBytes).toBeLessThan(LARGE_FILE.length);
  });

  test('completes after the call', async () => {
    getCall(fixture.bob).end('hungUp');
    await fixture.simulation.advanceTime(5 * MINUTE_MS);
    expect(await fixture.getSentMessage()).toMatchObject({ status: 'delivered' });
  });
});

test('an upload on a fast link completes during a call', async () => {
  const { simulation, alice, bob } = fixture;
  await establishCall(simulation, bob, alice);
  await fixture.queueFile(LARGE_FILE);
  await simulation.advanceTime(10 * SECOND_MS);
  expect(await fixture.getSentMessage()).toMatchObject({ status: 'delivered' });
  expect(getSnapshot(alice).state).toBe('active');
});

describe('the avatars of a long list', () => {
  const countRequests = () =>
    fixture.simulation.server.requests.filter((request) => request.endsWith('/avatar')).length;

  function loadAvatars(signal) {
    const { directory } = fixture.alice.context;
    return Promise.all(
      Array.from({ length: 20 }, (_, index) => directory.loadAvatar(`user${index}`, 'ref', signal)),
    );
  }

  test('download two at a time', async () => {
    const { simulation, alice } = fixture;
    const images = loadAvatars();
    await simulation.advanceTime(alice.link.roundTripMs);
    expect(countRequests()).toBe(2);
    await simulation.advanceUntilSettled(images);
    expect(countRequests()).toBe(20);
  });

  test('are not requested once their signal has aborted', async () => {
    const controller = new AbortController();
    const images = loadAvatars(controller.signal);
    await fixture.simulation.advanceTime(1);
    controller.abort();
    await fixture.simulation.advanceUntilSettled(images);
    expect(countRequests()).toBe(2);
  });
});
