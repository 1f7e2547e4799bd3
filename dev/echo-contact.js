// Gives a newcomer someone to talk to, and prints how to sign in.
import { mkdirSync } from 'node:fs';
import path from 'node:path';

import { HeadlessClient } from './headless/headless-client';
import { createNodeAdapters } from './headless/node-adapters';
import { getDevServerUrl } from './server-url';
import { ECHO_CONTACT, TEST_LOGINS } from './test-logins';
import { waitUntil } from './testing/wait-until';
import { markConversationRead } from '../client/src/messaging/read-positions';
import { formatPhoneNumber } from '../client/src/utils/phone-number';

const API_URL = getDevServerUrl('127.0.0.1');
// Stored, so that a restart does not change the contact's identity key.
const DATA_DIRECTORY = path.join(__dirname, '.data/echo');

const formatLogin = ({ displayName, phoneE164 }) =>
  `${formatPhoneNumber(phoneE164)} (${displayName})`;

const INSTRUCTIONS = `
Pipit is ready. Each address has its own storage, so open both for two users side by side:
  http://localhost:8081
  http://127.0.0.1:8081

Test logins (any valid number works; its code appears in this terminal as [fake SMS]):
  ${TEST_LOGINS.map(formatLogin).join('\n  ')}

${formatLogin(ECHO_CONTACT)} is online and repeats your texts.
`;

function echoTexts(client) {
  const { context } = client;
  context.events.on('messageReceived', ({ conversationId, kind, body }) =>
    context.tasks.run(async () => {
      await markConversationRead(context, conversationId);
      if (kind === 'text') await client.sendText(conversationId, body);
    }),
  );
}

async function startEchoContact() {
  const isServerReady = () =>
    fetch(`${API_URL}/health`).then(
      (response) => response.ok,
      () => false,
    );
  await waitUntil(isServerReady, { timeoutMs: 120_000, intervalMs: 500 });
  mkdirSync(DATA_DIRECTORY, { recursive: true });
  const client = new HeadlessClient(
    createNodeAdapters({ apiUrl: API_URL, dataDirectory: DATA_DIRECTORY }),
  );
  await client.open();
  // The server refuses the stored token after its database has been recreated.
  const handleAccountChange = () =>
    client.context ? echoTexts(client) : client.signIn(ECHO_CONTACT);
  client.account.on('change', handleAccountChange);
  await handleAccountChange();
  console.log(INSTRUCTIONS);
}

startEchoContact();
