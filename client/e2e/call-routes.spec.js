import { expect, test } from './support/call-testbed-fixture';
import {
  connectCall,
  expectMediaToArrive,
  readCandidateTypes,
  switchToCellular,
  waitForActiveCall,
} from './support/calls';

test('phones without a direct route connect through coturn @system', async ({ testbed }) => {
  const [caller, callee] = await testbed.createPair();
  caller.host.blockAddress(callee.host.address);
  callee.host.blockAddress(caller.host.address);
  await connectCall(caller, callee);
  for (const phone of [caller, callee]) {
    await expectMediaToArrive(phone, 'audio');
    expect(await readCandidateTypes(phone)).toContain('relay');
  }
});

test('a call continues after a phone moves to a new address @system', async ({ testbed }) => {
  const [caller, callee] = await testbed.createPair();
  await connectCall(caller, callee);
  callee.host.replaceAddress();
  await Promise.all([callee.getText('Reconnecting…').waitFor(), switchToCellular(callee)]);
  await waitForActiveCall(caller, callee);
  for (const phone of [caller, callee]) await expectMediaToArrive(phone, 'audio');
});
