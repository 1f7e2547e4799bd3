import { expect } from '@playwright/test';

import { allocatePhoneNumber } from '../../../dev/testing/phone-numbers';
import { waitUntil } from '../../../dev/testing/wait-until';
import { requestCode, verifyCode } from '../../src/api/auth';
import { createHttpClient } from '../../src/api/http-client';
import { createGroup, promoteMember } from '../../src/messaging/groups/actions';
import { splitIntoBatches } from '../../src/utils/arrays';

// The X25519 base point: a valid public key for an account that never connects.
const PUBLIC_IDENTITY_KEY = `CQ${'A'.repeat(41)}=`;
const CONCURRENT_SIGN_INS = 8;

/** Registers `count` accounts without phones, and returns their ids. */
export async function registerAccounts(server, count) {
  const http = createHttpClient({ apiUrl: server.apiUrl, getToken: () => null, proxy: false });
  async function registerAccount(phoneE164) {
    await requestCode(http, { phoneE164 });
    const code = await server.readLatestCode(phoneE164);
    const body = { phoneE164, code, publicIdentityKey: PUBLIC_IDENTITY_KEY };
    return (await verifyCode(http, body)).userId;
  }
  const numbers = Array.from({ length: count }, allocatePhoneNumber);
  const userIds = [];
  for (const batch of splitIntoBatches(numbers, CONCURRENT_SIGN_INS)) {
    userIds.push(...(await Promise.all(batch.map(registerAccount))));
  }
  return userIds;
}

/** Lets the HeadlessClient `creator` create a group with `phone` and `otherIds`, and returns its id. */
export async function inviteToGroup(creator, phone, { title, otherIds = [], isAdmin = false }) {
  const { context } = creator;
  const userId = await context.directory.findUserId(phone.phoneE164);
  const groupId = await createGroup(context, { title, memberIds: [userId, ...otherIds] });
  if (isAdmin) await promoteMember(context, groupId, userId);
  return groupId;
}

/** Resolves to the id of the HeadlessClient's first conversation, once it has one. */
export function waitForGroupId(client) {
  return waitUntil(async () => (await client.listConversations())[0]?.id);
}

export function getCandidate(phone, name) {
  return phone.page.getByRole('checkbox').filter({ hasText: name });
}

export function getMemberRow(phone, name) {
  return phone.page.getByTestId('member').filter({ hasText: name, visible: true });
}

export function getRecipientRow(phone, name) {
  return phone.page.getByTestId('recipient').filter({ hasText: name, visible: true });
}

export async function openNewGroup(phone) {
  await phone.getButton(/^(Start|New) chat$/).click();
  await phone.getButton('New group').click();
}

/** On Group info, chooses `action` in the menu of the member `name`, and confirms it. */
export async function runMemberAction(phone, name, action) {
  await phone.getButton(`Options for ${name}`).click();
  await phone.getButton(action).click();
  await expect(phone.getButton('Cancel')).toBeVisible();
  await phone.getButton(action).click();
}
