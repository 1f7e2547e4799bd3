import { VideoGate } from './video-gate';
import { SECOND_MS } from '../constants/time';

const GOOD = { estimatedBitrate: 400_000, isCongested: false };
const SLOW = { estimatedBitrate: 60_000, isCongested: false };
const CONGESTED = { estimatedBitrate: 60_000, isCongested: true };

/** Applies each `[sample, seconds]` once a second, and returns the states that the gate entered. */
function listTransitions(...phases) {
  const gate = new VideoGate();
  const states = [gate.state];
  phases
    .flatMap(([sample, seconds]) => Array(seconds).fill(sample))
    .forEach((sample, index) => {
      gate.applySample(sample, index * SECOND_MS);
      if (gate.state !== states.at(-1)) states.push(gate.state);
    });
  return states.slice(1);
}

test('video pauses as soon as the estimate is below 100 kbps', () => {
  expect(listTransitions([GOOD, 5], [SLOW, 1])).toEqual(['paused']);
});

test('video returns after a probe finds enough bandwidth', () => {
  expect(listTransitions([SLOW, 12], [GOOD, 1])).toEqual(['paused', 'probing', 'open']);
});

test('a probe that congests the link stops, and none starts until the link is clear', () => {
  expect(listTransitions([SLOW, 10], [CONGESTED, 120])).toEqual(['paused', 'probing', 'paused']);
});
