import { compareQrPayload, computeSafetyNumber, encodeQrPayload } from './safety-number';

const createKey = (byte) => new Uint8Array(32).fill(byte);
const ALICE = { userId: 'alice001', phoneE164: '+12025550101', publicKey: createKey(1) };
const BOB = { userId: 'bob00002', phoneE164: '+12025550102', publicKey: createKey(2) };
// Computed independently with Python's hashlib.
const EXPECTED_NUMBER = '329161121425350948026249782975702151289264843688723318030631';

test('both users compute the expected 60 digits', () => {
  expect(computeSafetyNumber(ALICE, BOB)).toBe(EXPECTED_NUMBER);
  expect(computeSafetyNumber(BOB, ALICE)).toBe(EXPECTED_NUMBER);
});

test.each([
  ['publicKey', createKey(3)],
  ['userId', 'mallory3'],
  ['phoneE164', '+12025550103'],
])('another %s gives another number', (field, value) => {
  expect(computeSafetyNumber(ALICE, { ...BOB, [field]: value })).not.toBe(EXPECTED_NUMBER);
});

test.each([
  ['match', encodeQrPayload(EXPECTED_NUMBER)],
  ['mismatch', encodeQrPayload('0'.repeat(60))],
  ['mismatch', encodeQrPayload(EXPECTED_NUMBER.slice(0, 30))],
  ['invalid', 'WIFI:S:Cafe;;'],
])('a scan gives %s for %s', (expectedResult, payload) => {
  expect(compareQrPayload(payload, EXPECTED_NUMBER)).toBe(expectedResult);
});
