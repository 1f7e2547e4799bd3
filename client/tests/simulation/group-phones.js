import { Simulation } from '../../../dev/simulation/simulation';
import { getGroup } from '../../src/db/groups';
import { createGroup } from '../../src/messaging/groups/actions';

/** Returns the group's members on `phone` as names, with a star after each admin. */
export async function describeRoster(simulation, phone, groupId) {
  const group = await getGroup(phone.context.database, groupId);
  return group?.members
    .map(({ userId, role }) => {
      const name = simulation.server.users.get(userId)?.displayName ?? userId;
      return role === 'admin' ? `${name}*` : name;
    })
    .join(' ');
}

/** Registers `count` accounts whose phones never connect, and returns their ids. */
export function createOfflineUsers({ server }, count) {
  const [template] = server.users.values();
  return Array.from({ length: count }, () => {
    const id = `idle${String(server.users.size).padStart(4, '0')}`;
    server.users.set(id, { ...template, id, displayName: id, phoneE164: id, token: id });
    return id;
  });
}

class GroupFixture {
  /** Calls `action(context, groupId, ...args)` on `phone`, and lets a minute pass. */
  async runAction(phone, action, ...args) {
    await this.simulation.advanceUntilSettled(action(phone.context, this.groupId, ...args));
    await this.simulation.advanceTime();
  }

  /** Sends `text` to the group, and lets a minute pass. */
  async postText(phone, text) {
    const message = await phone.sendText(this.groupId, text);
    await this.simulation.advanceTime();
    return message;
  }

  async connectPhones(...phones) {
    for (const phone of phones) phone.setOnline(true);
    await this.simulation.advanceTime();
  }

  async getState(phone) {
    return (await getGroup(phone.context.database, this.groupId))?.state;
  }

  async listNotices(phone) {
    const messages = await phone.listMessages(this.groupId);
    return messages.filter(({ kind }) => kind === 'system').map(({ details }) => details);
  }

  async expectRoster(phones, expectedRoster) {
    for (const phone of phones) {
      expect(await describeRoster(this.simulation, phone, this.groupId)).toBe(expectedRoster);
    }
  }
}

/** Returns a fixture in which Alice has created a group with Ben and Chloe. Diego is not in it. */
export function setUpGroup() {
  const fixture = new GroupFixture();
  beforeEach(async () => {
    const simulation = new Simulation();
    fixture.simulation = simulation;
    for (const name of ['Alice', 'Ben', 'Chloe', 'Diego']) {
      fixture[name.toLowerCase()] = await simulation.createPhone(name);
    }
    const memberIds = [fixture.ben.userId, fixture.chloe.userId];
    fixture.groupId = await simulation.advanceUntilSettled(
      createGroup(fixture.alice.context, { title: 'Hikers', memberIds }),
    );
    await simulation.advanceTime();
  });
  afterEach(() => fixture.simulation.stop());
  return fixture;
}
