// A signal's plaintext is a MessagePack array. docs/calls.md has the contract.
//   Offer, answer: [kind, call id, flags, generation, candidates, ...description fields]
//   Ringing:       [kind, call id, flags]
//   End:           [kind, call id, flags, reason]
import { encode } from '@msgpack/msgpack';
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';

import { CALL_ID_LENGTH } from './call';
import { MAX_CANDIDATE_COUNT } from './sdp';
import {
  assertField,
  decodeArray,
  isUnsignedInteger,
  MalformedItemError,
} from '../messaging/item-codec';
import { hasByteLength } from '../utils/bytes';

// The order of each list is part of the wire format.
const KINDS = ['offer', 'answer', 'ringing', 'end'];
const END_REASONS = ['failed', 'hungUp', 'declined', 'busy', 'unanswered', 'noRoute'];
const CANDIDATE_TYPES = ['host', 'srflx', 'relay'];
const FLAGS = [
  'isCameraOn',
  'acceptsVideo',
  'isDataSaverOn',
  'needsReply',
  'needsIceRestart',
  'declinesVideo',
  'isVideoPaused',
  'isCameraSuspended',
];

const isBytes = (length) => (value) => hasByteLength(value, length);
const isAtMost = (max) => (value) => isUnsignedInteger(value) && value <= max;
// These strings become part of an SDP text, so none may contain a space or a line break.
const isMatchOf = (pattern) => (value) => typeof value === 'string' && pattern.test(value);
const isUint32 = isAtMost(0xffffffff);
const isPort = isAtMost(0xffff);
const isIpAddress = isMatchOf(/^(\d{1,3}(\.\d{1,3}){3}|[\da-f]{0,4}:[\da-f.:]{1,40})$/i);

export const isCallId = isBytes(CALL_ID_LENGTH);

const DESCRIPTION_FIELDS = Object.entries({
  iceUfrag: isMatchOf(/^[A-Za-z\d+/]{4,256}$/),
  icePassword: isMatchOf(/^[A-Za-z\d+/]{22,256}$/),
  fingerprint: isBytes(32),
  opusPayloadType: isAtMost(127),
  vp8PayloadType: isAtMost(127),
  rtxPayloadType: isAtMost(127),
  transportCcId: isAtMost(255),
  orientationId: isAtMost(255),
  audioSsrc: isUint32,
  videoSsrc: isUint32,
  rtxSsrc: isUint32,
});

function encodeFlags(flags) {
  return FLAGS.reduce((bits, name, index) => (flags[name] ? bits | (1 << index) : bits), 0);
}

function decodeFlags(bits) {
  return Object.fromEntries(FLAGS.map((name, index) => [name, (bits & (1 << index)) !== 0]));
}

function encodeCandidate({ type, priority, address, port }) {
  return [CANDIDATE_TYPES.indexOf(type), priority, address, port];
}

function decodeName(names, code, fieldName) {
  assertField(isUnsignedInteger(code) && code < names.length, fieldName);
  return names[code];
}

function decodeCandidate(fields) {
  assertField(Array.isArray(fields), 'candidate');
  const [typeCode, priority, address, port] = fields;
  assertField(isUint32(priority) && isIpAddress(address) && isPort(port), 'candidate');
  return { priority, address, port, type: decodeName(CANDIDATE_TYPES, typeCode, 'candidate') };
}

function encodeBody({ kind, reason, generation, description }) {
  if (kind === 'ringing') return [];
  // The peer sees a reason that has no code, such as a denied microphone, as 'failed'.
  if (kind === 'end') return [Math.max(0, END_REASONS.indexOf(reason))];
  const values = DESCRIPTION_FIELDS.map(([name]) => description[name]);
  return [generation, description.candidates.map(encodeCandidate), ...values];
}

function decodeBody(kind, body) {
  if (kind === 'ringing') return {};
  if (kind === 'end') return { reason: decodeName(END_REASONS, body[0], 'reason') };
  const [generation, candidates, ...values] = body;
  assertField(isUnsignedInteger(generation), 'generation');
  assertField(Array.isArray(candidates) && candidates.length <= MAX_CANDIDATE_COUNT, 'candidates');
  const description = { candidates: candidates.map(decodeCandidate) };
  DESCRIPTION_FIELDS.forEach(([name, isValid], index) => {
    assertField(isValid(values[index]), name);
    description[name] = values[index];
  });
  return { generation, description };
}

/** @param signal `{ kind, callId, flags?, generation?, description?, reason? }` */
export function encodeSignal(signal) {
  const { kind, callId, flags = {} } = signal;
  const header = [KINDS.indexOf(kind), hexToBytes(callId), encodeFlags(flags)];
  return encode([...header, ...encodeBody(signal)]).slice();
}

/** Returns the signal, or null if `plaintext` is malformed. */
export function decodeSignal(plaintext) {
  const [kindCode, callId, flagBits, ...body] = decodeArray(plaintext);
  try {
    const kind = decodeName(KINDS, kindCode, 'kind');
    assertField(isCallId(callId), 'callId');
    assertField(isUint32(flagBits), 'flags');
    const flags = decodeFlags(flagBits);
    return { kind, callId: bytesToHex(callId), flags, ...decodeBody(kind, body) };
  } catch (error) {
    if (error instanceof MalformedItemError) return null;
    throw error;
  }
}
