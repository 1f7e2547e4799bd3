import { NoiseGate } from './noise-gate';

const SAMPLE_INTERVAL_MS = 100;
const SPEECH_LEVEL = 0.3;
const STREET_LEVEL = 0.02;

const PEER_SPEAKS = { localLevel: STREET_LEVEL, remoteLevel: SPEECH_LEVEL };
const BOTH_SPEAK = { localLevel: SPEECH_LEVEL, remoteLevel: SPEECH_LEVEL };
const USER_SPEAKS = { localLevel: SPEECH_LEVEL, remoteLevel: 0 };
const NOBODY_SPEAKS = { localLevel: STREET_LEVEL, remoteLevel: STREET_LEVEL };

/** Applies each `[levels, durationMs]` in order. */
function isOpenAfter(...phases) {
  const gate = new NoiseGate();
  phases
    .flatMap(([levels, durationMs]) => Array(durationMs / SAMPLE_INTERVAL_MS).fill(levels))
    .forEach((levels, index) => gate.applyLevels(levels, index * SAMPLE_INTERVAL_MS));
  return gate.isOpen;
}

test('the gate closes on background noise while the peer speaks', () => {
  expect(isOpenAfter([PEER_SPEAKS, 3000])).toBe(false);
});

test('the first sample of an interruption opens the gate', () => {
  expect(isOpenAfter([PEER_SPEAKS, 3000], [BOTH_SPEAK, 100])).toBe(true);
});

test('a pause between the words of an interruption leaves the gate open', () => {
  expect(isOpenAfter([PEER_SPEAKS, 3000], [BOTH_SPEAK, 500], [PEER_SPEAKS, 400])).toBe(true);
});

test('a pause between the words of the peer leaves the gate closed', () => {
  expect(isOpenAfter([PEER_SPEAKS, 3000], [NOBODY_SPEAKS, 200])).toBe(false);
});

test('the gate opens when the peer has finished', () => {
  expect(isOpenAfter([PEER_SPEAKS, 3000], [NOBODY_SPEAKS, 400])).toBe(true);
});

test('the noise of the peer does not close the gate in a pause of a monologue', () => {
  expect(isOpenAfter([USER_SPEAKS, 60_000], [NOBODY_SPEAKS, 2000])).toBe(true);
});

test('the gate stays open while both speak for longer than its history', () => {
  expect(isOpenAfter([BOTH_SPEAK, 60_000])).toBe(true);
});

test('a user who is 18 dB quieter than the peer opens the gate', () => {
  const noise = { ...PEER_SPEAKS, localLevel: 0.005 };
  const speech = { ...PEER_SPEAKS, localLevel: SPEECH_LEVEL / 8 };
  expect(isOpenAfter([noise, 3000], [speech, 100])).toBe(true);
});

test('the gate stays open in a quiet room', () => {
  expect(isOpenAfter([{ ...PEER_SPEAKS, localLevel: 0.001 }, 3000])).toBe(true);
});

test('the gate opens if the microphone is no longer measured', () => {
  expect(isOpenAfter([PEER_SPEAKS, 3000], [{ ...PEER_SPEAKS, localLevel: 0 }, 100])).toBe(true);
});
