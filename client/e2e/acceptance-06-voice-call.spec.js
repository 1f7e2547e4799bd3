import { expect, test } from './support/call-testbed-fixture';
import {
  connectCall,
  endCall,
  expectMediaToArrive,
  MAX_AUDIO_CLOCK_ERROR,
  measureAudioClockError,
  openDrawerEntry,
  readLoggedBytes,
} from './support/calls';
import { MINUTE_MS } from '../src/constants/time';

const MAX_CALL_BYTES = 750_000;

test('a 5-minute voice call at 32 kbps uses at most 0.75 MB @system', async ({ testbed }) => {
  test.setTimeout(8 * MINUTE_MS);
  const phones = await testbed.createPair();
  const [caller, callee] = phones;
  for (const phone of phones) await testbed.throttleLink(phone, 32_000);
  const initialBytes = await testbed.network.countBytes(caller.host.address);

  await connectCall(caller, callee);
  const clockError = await measureAudioClockError(phones, 5 * MINUTE_MS);
  await Promise.all(phones.map((phone) => expectMediaToArrive(phone, 'audio')));
  await endCall(caller);
  await openDrawerEntry(caller, 'Calls');

  const wireBytes = (await testbed.network.countBytes(caller.host.address)) - initialBytes;
  const loggedBytes = await readLoggedBytes(caller);
  console.log({ loggedBytes, wireBytes, clockError });
  await expect(caller.getRow(/Voice · 5:\d\d/)).toBeVisible();
  expect(clockError).toBeLessThan(MAX_AUDIO_CLOCK_ERROR);
  expect(loggedBytes).toBeLessThanOrEqual(MAX_CALL_BYTES);
  expect(wireBytes).toBeLessThanOrEqual(MAX_CALL_BYTES);
});
