import { LARGE_FILE, setUpAttachmentPhones, SMALL_FILE } from './attachment-phones';
import { setForeground } from './background-phones';
import {
  establishCall,
  getCall,
  getSnapshot,
  isSendingVideo,
  SETTLE_MS,
  startRinging,
  getPeerConnection,
} from './calls';
import { exchangeText } from './two-phones';
import { CELLULAR, recordBytes, setPhoneDay, WIFI } from './usage';
import { retryMessage } from '../../src/messaging/outgoing-messages';
import { summarizeBudget } from '../../src/usage/summaries';

const BUDGET_BYTES = 100_000_000;

const fixture = setUpAttachmentPhones();

const getBudget = ({ context, settings }) => summarizeBudget(context.usage.snapshot, settings);

beforeEach(async () => {
  for (const phone of [fixture.alice, fixture.bob]) {
    Object.assign(phone.settings, {
      budgetBytes: BUDGET_BYTES,
      autoDownloadCellularMaxBytes: null,
    });
    phone.adapters.network.setValue(CELLULAR);
  }
  await fixture.simulation.advanceTime();
  await fixture.bob.context.usage.resetCounters();
});

test('the budget counts only metered bytes since the renewal day', () => {
  const { simulation, bob } = fixture;
  bob.settings.budgetRenewalDay = 15;
  for (const [day, network, byteCount] of [
    ['2027-01-14', CELLULAR, 90e6],
    ['2027-01-15', CELLULAR, 20e6],
    ['2027-01-20', WIFI, 500e6],
    ['2027-02-14', CELLULAR, 3e6],
  ]) {
    setPhoneDay(simulation, bob, day);
    bob.adapters.network.setValue(network);
    recordBytes(bob, byteCount);
  }
  expect(getBudget(bob)).toMatchObject({ usedBytes: 23e6, level: 'normal' });
});

test('Wi-Fi that is treated as mobile data counts', () => {
  const { bob } = fixture;
  bob.settings.treatWifiAsMetered = true;
  bob.adapters.network.setValue(WIFI);
  recordBytes(bob, BUDGET_BYTES);
  expect(bob.context.budget.isEnforced).toBe(true);
});

test.each([
  [79_999_999, 'normal'],
  [80_000_000, 'warning'],
  [99_999_999, 'warning'],
  [100_000_000, 'exhausted'],
])('%i bytes give the level %s', (byteCount, expectedLevel) => {
  recordBytes(fixture.bob, byteCount);
  expect(getBudget(fixture.bob).level).toBe(expectedLevel);
});

describe("when the recipient's budget is exhausted", () => {
  beforeEach(async () => {
    recordBytes(fixture.bob, BUDGET_BYTES);
    await fixture.deliverFile(SMALL_FILE);
  });

  test('auto-download stops without a prompt, also after a restart', async () => {
    await fixture.bob.restart();
    await fixture.simulation.advanceTime();
    expect(fixture.getBlobs().downloadedBytes).toBe(0);
    expect(fixture.bob.context.budget.heldJobs).toEqual([]);
  });

  test('a profile photo is not downloaded', async () => {
    const { alice, bob } = fixture;
    expect(await bob.context.directory.loadAvatar(alice.userId, 'avatarRef')).toBeNull();
  });

  test('auto-download resumes on unmetered Wi-Fi', async () => {
    fixture.bob.adapters.network.setValue(WIFI);
    await fixture.simulation.advanceTime();
    expect(await fixture.hasReceivedFile(SMALL_FILE)).toBe(true);
  });

  test('a requested download waits for consent', async () => {
    await fixture.tapDownload();
    await fixture.simulation.advanceTime();
    expect(fixture.getBlobs().downloadedBytes).toBe(0);
    fixture.bob.context.budget.approveHeldJobs();
    await fixture.simulation.advanceTime();
    expect(await fixture.hasReceivedFile(SMALL_FILE)).toBe(true);
  });

  test('the renewal ends the enforcement', () => {
    const { simulation, bob } = fixture;
    setForeground(bob, false);
    setPhoneDay(simulation, bob, '2027-02-01');
    setForeground(bob, true);
    expect(bob.context.budget.isEnforced).toBe(false);
  });

  test('an incoming call rings, and withdraws the prompt for an outgoing one', async () => {
    const { simulation, alice, bob } = fixture;
    const startCall = jest.fn();
    bob.context.budget.requestCall('voice', startCall);
    await startRinging(simulation, alice, bob);
    bob.context.budget.approveHeldCall();
    expect(getSnapshot(bob).state).toBe('ringing');
    expect(startCall).not.toHaveBeenCalled();
  });
});

describe("when the sender's budget is exhausted", () => {
  beforeEach(async () => {
    recordBytes(fixture.alice, BUDGET_BYTES);
    await fixture.deliverFile(SMALL_FILE);
  });

  test('an upload waits for consent', async () => {
    expect(fixture.getBlobs().uploadedBytes).toBe(0);
    fixture.alice.context.budget.approveHeldJobs();
    await fixture.simulation.advanceTime();
    expect(await fixture.hasReceivedFile(SMALL_FILE)).toBe(true);
  });

  test('texts pass a held upload in both directions', async () => {
    const { simulation, alice, bob } = fixture;
    await exchangeText(simulation, alice, bob, 'Question');
    await exchangeText(simulation, bob, alice, 'Answer');
    expect(await bob.listTexts(alice.userId)).toContain('Question');
    expect(await alice.listTexts(bob.userId)).toContain('Answer');
  });

  test('a declined upload fails, and its retry asks again', async () => {
    const { simulation, alice } = fixture;
    await alice.context.budget.cancelHeldJobs();
    await simulation.advanceTime();
    const message = await fixture.getSentMessage();
    expect(message.status).toBe('failed');
    expect(alice.context.budget.heldJobs).toEqual([]);
    await retryMessage(alice.context, message.id);
    await simulation.advanceTime();
    expect(alice.context.budget.heldJobs).toHaveLength(1);
  });
});

test('an upload from Wi-Fi pauses on mobile data with an exhausted budget', async () => {
  const { simulation, alice } = fixture;
  recordBytes(alice, BUDGET_BYTES);
  alice.adapters.network.setValue(WIFI);
  await fixture.queueFile(LARGE_FILE);
  await fixture.advanceUntilHalfway('uploadedBytes');
  alice.adapters.network.setValue(CELLULAR);
  await simulation.advanceTime();
  expect(fixture.getBlobs().uploadedBytes).toBeLessThan(LARGE_FILE.length);
  expect(alice.context.budget.heldJobs).toHaveLength(1);
});

describe('a video call that exhausts the budget', () => {
  async function setReceivedBytes(bytesReceived) {
    getPeerConnection(fixture.bob).stats = [{ id: 'T', type: 'transport', bytesReceived }];
    await fixture.simulation.advanceTime(SETTLE_MS);
  }

  beforeEach(async () => {
    await establishCall(fixture.simulation, fixture.alice, fixture.bob, 'video');
    await setReceivedBytes(BUDGET_BYTES);
  });

  test('pauses only its video for a prompt', () => {
    const { alice, bob } = fixture;
    expect(getSnapshot(bob)).toMatchObject({
      state: 'active',
      hasMicrophone: true,
      video: { promptReason: 'budget' },
    });
    expect([alice, bob].map(isSendingVideo)).toEqual([false, false]);
  });

  test('does not prompt again after consent', async () => {
    const { alice, bob } = fixture;
    getCall(bob).answerVideoPrompt(true);
    await setReceivedBytes(2 * BUDGET_BYTES);
    expect([alice, bob].map(isSendingVideo)).toEqual([true, true]);
  });
});
