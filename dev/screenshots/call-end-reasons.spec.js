import { captureScreen } from './capture';
import {
  CALL_PERMISSIONS,
  exposePeerConnection,
  waitForActiveCall,
} from '../../client/e2e/support/calls';
import { LANDLINE, prepareCall } from '../../client/e2e/support/dial-out';
import { test } from '../../client/e2e/support/fixtures';
import { openChatWithBen } from '../../client/e2e/support/message-actions';
import { STATE_TIMEOUT_MS } from '../../client/src/calls/call-states';
import { placeCall } from '../../client/src/calls/outgoing-calls';

const PHONE_OPTIONS = { permissions: CALL_PERMISSIONS };
const UNCONNECTED_DIAL_OUTS = [
  { endReason: 'busy', text: 'The line is busy', name: 'dial-out-busy' },
  { endReason: 'no_answer', text: 'Nobody picked up', name: 'dial-out-unanswered' },
  { endReason: 'unreachable', text: 'couldn’t be reached', name: 'dial-out-unreachable' },
];

/** Captures the call screen as `name` once it shows `text`, and closes it. */
async function captureEndedCall(phone, text, name) {
  await phone.getText(text).waitFor();
  await captureScreen(phone, name);
  await phone.getButton('Close').click();
}

async function startRingingCall(phone) {
  await phone.getButton('Voice call').click();
  await phone.getText('Ringing…').waitFor();
}

test('calls that the peer does not accept', async ({ createPhone, server }) => {
  const { phone, ben } = await openChatWithBen({ createPhone, server }, PHONE_OPTIONS);
  await startRingingCall(phone);
  ben.context.calls.current.end('unanswered');
  await captureEndedCall(phone, 'will see that you called', 'call-unanswered');

  await startRingingCall(phone);
  ben.context.calls.current.end('failed');
  await captureEndedCall(phone, 'Something went wrong', 'call-failed');

  const chloe = await server.createClient('Chloe Demo');
  placeCall(ben.context, chloe.userId, 'voice');
  await phone.getButton('Voice call').click();
  await captureEndedCall(phone, 'is on another call', 'call-busy');
});

test('calls to an offline or blocked peer', async ({ createPhone, server }) => {
  const { phone, ben } = await openChatWithBen({ createPhone, server }, PHONE_OPTIONS);
  ben.setOnline(false);
  await exposePeerConnection(phone);
  await phone.page.clock.install();
  await phone.getButton('Voice call').click();
  // A timeout without a peer connection ends the call as 'offline'.
  await phone.page.waitForFunction(() => globalThis.peerConnection);
  await phone.page.clock.fastForward(STATE_TIMEOUT_MS);
  await captureEndedCall(phone, 'phone isn’t connected', 'call-unreachable');

  await phone.getRow('End-to-end encrypted').click();
  await phone.getButton(/^Block/).click();
  await phone.page
    .getByRole('dialog')
    .getByRole('button', { name: /^Block/ })
    .click();
  await phone.goBack();
  await phone.getButton('Voice call').click();
  await captureEndedCall(phone, 'to call them', 'call-blocked');
});

test('a call to a peer who reinstalls', async ({ createPhone, server }) => {
  const { phone, ben } = await openChatWithBen({ createPhone, server }, PHONE_OPTIONS);
  await startRingingCall(phone);
  const reinstalledBen = await server.createClient('Ben Example', { phoneE164: ben.phoneE164 });
  const userId = await reinstalledBen.context.directory.findUserId(phone.phoneE164);
  await reinstalledBen.sendText(userId, 'This is my new phone');
  await captureEndedCall(phone, 'Call again if you expected this', 'call-key-changed');
});

test('a call to a deleted account', async ({ createPhone, server }) => {
  const { phone, ben } = await openChatWithBen({ createPhone, server }, PHONE_OPTIONS);
  await ben.account.deleteAccount();
  await phone.getButton('Voice call').click();
  await captureEndedCall(phone, 'Ben is no longer on Pipit.', 'call-account-deleted');
});

test('dial-out calls that the server ends', async ({ createPhone }) => {
  const phone = await createPhone('Riley Sample', PHONE_OPTIONS);
  await prepareCall(phone, '$5.00', LANDLINE);
  for (const { endReason, text, name } of UNCONNECTED_DIAL_OUTS) {
    const respondWithEnd = (route) => {
      const { callId } = route.request().postDataJSON();
      return route.fulfill({ json: { id: callId, state: 'ended', endReason } });
    };
    await phone.page.route('**/pstn/dial', respondWithEnd, { times: 1 });
    await phone.getButton('Call').click();
    await captureEndedCall(phone, text, name);
  }

  await phone.getButton('Call').click();
  await waitForActiveCall(phone);
  await phone.page.route('**/pstn/calls/*', async (route) => {
    const status = await (await route.fetch()).json();
    await route.fulfill({ json: { ...status, state: 'ended', endReason: 'time_limit' } });
  });
  // The app fetches the call's status after each reconnection.
  await phone.setOnline(false);
  await phone.setOnline(true);
  await captureEndedCall(phone, 'This call cost', 'dial-out-time-limit');
});
