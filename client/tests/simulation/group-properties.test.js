import fc from 'fast-check';

import { describeRoster } from './group-phones';
import { getPropertyOptions } from './property-runs';
import { Simulation } from '../../../dev/simulation/simulation';
import { ApiError } from '../../src/api/http-client';
import { HOUR_MS } from '../../src/constants/time';
import { StorageError } from '../../src/db/database';
import { getGroup } from '../../src/db/groups';
import {
  addMembers,
  createGroup,
  leaveGroup,
  promoteMember,
  removeMember,
  renameGroup,
} from '../../src/messaging/groups/actions';
import { GroupError } from '../../src/messaging/groups/errors';
import { findMember, listMemberIds } from '../../src/messaging/groups/group-state';

const RUN_COUNT = 40;
const NAMES = ['Alice', 'Ben', 'Chloe', 'Diego', 'Esi'];
// A refusal, a lost connection, and the closed database of an app that was killed.
const EXPECTED_ERRORS = [GroupError, ApiError, StorageError];

const ACTIONS = {
  addMember: ({ phone, groupId, peer }) => addMembers(phone.context, groupId, [peer.userId]),
  removeMember: ({ phone, groupId, peer }) => removeMember(phone.context, groupId, peer.userId),
  promoteMember: ({ phone, groupId, peer }) => promoteMember(phone.context, groupId, peer.userId),
  renameGroup: ({ phone, groupId, peer }) => renameGroup(phone.context, groupId, peer.userId),
  leaveGroup: ({ phone, groupId }) => leaveGroup(phone.context, groupId),
  async sendText({ phone, groupId }) {
    if (await getGroup(phone.context.database, groupId)) await phone.sendText(groupId, 'text');
  },
  goOffline: async ({ phone }) => phone.setOnline(false),
  goOnline: async ({ phone }) => phone.setOnline(true),
  resetSocket: async ({ phone }) => phone.socket.reset(),
  async killApp({ phone }) {
    phone.loseSignal();
    await phone.restart();
  },
};

const roundTrips = fc.tuple(...NAMES.map(() => fc.constantFrom(50, 800, 5000, 20_000)));
const step = fc.record({
  action: fc.constantFrom(...Object.keys(ACTIONS), 'addMember', 'addMember', 'goOnline'),
  phoneIndex: fc.nat(NAMES.length - 1),
  peerOffset: fc.integer({ min: 1, max: NAMES.length - 1 }),
  delayMs: fc.oneof(fc.nat(100), fc.nat(5000), fc.nat(120_000)),
});

/** Returns the id of a group of all `phones` but the last, of which the first three are admins. */
async function createInitialGroup(simulation, [creator, ...others]) {
  const memberIds = others.slice(0, -1).map((phone) => phone.userId);
  const groupId = await simulation.advanceUntilSettled(
    createGroup(creator.context, { title: 'Hikers', memberIds }),
  );
  for (const userId of memberIds.slice(0, 2)) {
    await simulation.advanceUntilSettled(promoteMember(creator.context, groupId, userId));
  }
  await simulation.advanceTime();
  return groupId;
}

async function runSteps(simulation, { phones, groupId, steps }) {
  const recordUnexpectedError = (error) => {
    if (!EXPECTED_ERRORS.some((type) => error instanceof type)) simulation.errors.push(error);
  };
  for (const { action, phoneIndex, peerOffset, delayMs } of steps) {
    const peer = phones[(phoneIndex + peerOffset) % phones.length];
    // Not awaited, so that the actions of different phones overlap.
    ACTIONS[action]({ phone: phones[phoneIndex], peer, groupId }).catch(recordUnexpectedError);
    await simulation.advanceTime(delayMs);
  }
  for (const phone of phones) phone.setOnline(true);
  await simulation.advanceTime(2 * HOUR_MS);
}

async function expectEqualRosters(simulation, phones, groupId) {
  const members = [];
  for (const phone of phones) {
    const group = await getGroup(phone.context.database, groupId);
    if (findMember(group, phone.userId)) {
      members.push({ phone, group, roster: await describeRoster(simulation, phone, groupId) });
    }
  }
  for (const { group, roster } of members) {
    expect(roster).toBe(members[0].roster);
    expect(roster).toContain('*');
    expect(group.state).toEqual(members[0].group.state);
    expect(listMemberIds(group).sort()).toEqual(members.map(({ phone }) => phone.userId));
  }
}

test('every member ends with the same roster and an admin, and then traffic stops', async () => {
  const stepLists = fc.array(step, { minLength: 5, maxLength: 40, size: 'max' });
  const property = fc.asyncProperty(roundTrips, stepLists, async (roundTripsMs, steps) => {
    const simulation = new Simulation();
    try {
      const phones = [];
      for (const name of NAMES) phones.push(await simulation.createPhone(name));
      const groupId = await createInitialGroup(simulation, phones);
      phones.forEach((phone, index) => (phone.link.roundTripMs = roundTripsMs[index]));
      await runSteps(simulation, { phones, groupId, steps });
      await expectEqualRosters(simulation, phones, groupId);

      const { relay, requests } = simulation.server;
      relay.receivedEvents.length = 0;
      requests.length = 0;
      await simulation.advanceTime(48 * HOUR_MS);
      expect([...relay.receivedEvents, ...requests]).toEqual([]);
    } finally {
      await simulation.stop();
    }
  });
  await fc.assert(property, getPropertyOptions(RUN_COUNT));
});
