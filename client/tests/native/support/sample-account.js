import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { ObservableValue } from '../../../../dev/headless/observable-value';
import { MemorySocket } from '../../../../dev/simulation/memory-socket';
import { sendDocument } from '../../../../dev/testing/attachments';
import { allocatePhoneNumber } from '../../../../dev/testing/phone-numbers';
import { sendVoiceNote } from '../../../../dev/testing/voice-notes';
import { saveOwnProfile } from '../../../src/account/profile';
import { createNativeAdapters } from '../../../src/adapters';
import { blockContact } from '../../../src/contacts/blocking';
import { saveReplyDraft } from '../../../src/db/reply-drafts';
import { sendAttachment } from '../../../src/media/send-attachment';
import { deleteMessageForEveryone } from '../../../src/messaging/actions/deletions';
import { sendReaction } from '../../../src/messaging/actions/reactions';
import { createGroup } from '../../../src/messaging/groups/actions';
import { sendMessage, sendText } from '../../../src/messaging/outgoing-messages';
import { profileChanged } from '../../../src/redux/profile-slice';
import { startRuntime } from '../../../src/runtime';
import { startRinging } from '../../simulation/calls';

const LINK = { roundTripMs: 100, bitsPerSecond: Infinity };
const PICTURE = { width: 300, height: 200, thumbHash: '1QcSHQRnh493V4dIh4eXh1h4kJUI' };
const POSITION = { latitude: 38.8895, longitude: -77.0353, accuracyM: 12 };
const CREDIT = {
  balanceMinor: 500,
  currency: 'USD',
  isDialOutEnabled: true,
  stores: [],
  packs: [],
  transactions: [{ id: 1, kind: 'topup', amountMinor: 500, createdAt: '2027-01-01T09:00:00Z' }],
};
// A message that is deleted before its delivery leaves no tombstone.
const DELIVERY_DELAY_MS = 5000;

function sendPicture({ context }, conversationId, content) {
  return sendAttachment(context, conversationId, { bytes: new Uint8Array(100), ...content });
}

/** Each `(sender, conversationId)` sends one message of its kind from `sender.context`. */
const SENDERS_BY_KIND = {
  text: ({ context }, id) => sendText(context, id, 'See https://pipit.example'),
  image: (sender, id) =>
    sendPicture(sender, id, { kind: 'image', mime: 'image/webp', details: PICTURE }),
  video: (sender, id) =>
    sendPicture(sender, id, {
      kind: 'video',
      mime: 'video/mp4',
      details: { ...PICTURE, durationSec: 5 },
    }),
  document: (sender, id) => sendDocument(sender, id, { bytes: new Uint8Array(100) }),
  voice: (sender, id) => sendVoiceNote(sender, id),
  sticker: ({ context }, id) =>
    sendMessage(context, id, { kind: 'sticker', details: { name: 'party' } }),
  location: ({ context }, id) => sendMessage(context, id, { kind: 'location', details: POSITION }),
  async deleted({ context }, id) {
    const message = await sendText(context, id, 'Wrong chat');
    await new Promise((resolve) => context.clock.setTimeout(resolve, DELIVERY_DELAY_MS));
    await deleteMessageForEveryone(context, message.id);
    return message;
  },
};

/** Starts the runtime on the production adapters, with the server and clock of `simulation`. */
export function startSimulatedRuntime({ server, clock, errors }) {
  const network = new ObservableValue({ isConnected: true, type: 'cellular' });
  NetInfo.addEventListener.mockImplementation((listener) => network.subscribe(listener));
  AppState.currentState = 'active';
  return startRuntime(() => ({
    ...createNativeAdapters('https://pipit.example'),
    clock,
    createHttpClient: ({ getToken }) => server.createHttpClient({ getToken, link: LINK, network }),
    openRelaySocket: ({ token }) => new MemorySocket({ server, clock, link: LINK, token }),
    reportError: (error) => errors.push(error),
  }));
}

/** Sends one message of each kind, and returns the messages by kind. */
async function sendEveryKind(sender, conversationId) {
  const messages = {};
  for (const [kind, sendKind] of Object.entries(SENDERS_BY_KIND)) {
    messages[kind] = await sendKind(sender, conversationId);
  }
  return messages;
}

async function createChats({ account, store }, bob, carol) {
  await account.signIn(allocatePhoneNumber(), '000000');
  const { context, identity } = account;
  store.dispatch(profileChanged(await saveOwnProfile(context, { displayName: 'Alice' })));
  const memberIds = [bob.userId, carol.userId];
  await context.directory.refreshProfiles(memberIds);
  const groupId = await createGroup(context, { title: 'Harvest', memberIds });
  const sentMessages = await sendEveryKind(account, bob.userId);
  await sendEveryKind(bob, identity.userId);
  await sendEveryKind(bob, groupId);
  await sendReaction(context, sentMessages.text.id, '👍');
  await saveReplyDraft(context.database, sentMessages.image);
  await sendText(context, bob.userId, 'This one');
  await blockContact(context, carol.userId);
  // Only a later version of the app can send this kind.
  await context.database.run(
    "UPDATE messages SET kind = 'unsupported' WHERE conversationId = ? AND kind = 'text'",
    [groupId],
  );
  await bob.sendText(groupId, 'Ready at noon');
  return { groupId, sentMessages };
}

/**
 * Signs `runtime` in as Alice. She has every message kind in a chat with Bob and in the group
 * Harvest, has missed a call from Bob, and has blocked Carol.
 */
export async function createSampleAccount(simulation, runtime) {
  simulation.server.routes.push([/^get \/credit$/, () => CREDIT]);
  const bob = await simulation.createPhone('Bob');
  const carol = await simulation.createPhone('Carol');
  const chats = await simulation.advanceUntilSettled(createChats(runtime, bob, carol));
  await startRinging(simulation, bob, runtime.account.identity);
  await simulation.advanceTime();
  runtime.account.context.calls.dismissEndedCall();
  return { bob, ...chats };
}
