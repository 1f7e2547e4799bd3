import { encode } from '@msgpack/msgpack';
import { equalBytes } from '@noble/ciphers/utils.js';
import { base64 } from '@scure/base';

import { MAX_SESSION_AGE_MS, MAX_SESSION_ENVELOPES } from './constants';
import {
  createEnvelope,
  EnvelopeType,
  getEnvelopeBody,
  openEnvelope,
  sealEnvelope,
} from '../crypto/envelope';
import { tryAuthentication } from '../crypto/errors';
import { readInitiation, readResponse, writeInitiation, writeResponse } from '../crypto/handshake';
import { createChain } from '../crypto/key-chain';
import { generateKeyPair } from '../crypto/keys';
import { getContact } from '../db/contacts';
import { getSession, saveSession } from '../db/sessions';

const PROTOCOL_VERSION = 1;
// A first payload would be replayable and not forward secret.
const EMPTY_PAYLOAD = new Uint8Array();
// Call signals have their own chains, so that they can overtake stream envelopes.
const CHANNELS = ['stream', 'call'];

/**
 * Runs handshakes and stores their sessions. An `address` is `{ peerId, direction, channel }`;
 * 'outbound' is the session that this phone initiated. Methods write through `tx`, which the
 * caller commits before it emits the result.
 */
export class SessionStore {
  #identity;
  #clock;

  constructor({ identity, clock }) {
    this.#identity = identity;
    this.#clock = clock;
  }

  /** A session that `isInCall` does not expire, because a handshake could lose a signal. */
  async hasUsableOutboundSession(tx, peerId, { isInCall }) {
    const session = await getSession(tx, { peerId, direction: 'outbound', channel: 'stream' });
    if (!session) return false;
    const isExpired =
      Math.abs(this.#clock.now() - session.createdAt) >= MAX_SESSION_AGE_MS ||
      session.sendChain.counter >= MAX_SESSION_ENVELOPES;
    return isInCall || !isExpired;
  }

  /** Returns the `envelope`, and the `handshake` to keep in memory for acceptResponse. */
  async createInitiation(tx, peerId) {
    const { message, handshake } = writeInitiation({
      prologue: encode([PROTOCOL_VERSION, this.#identity.userId, peerId]),
      localStatic: this.#identity.keyPair,
      remoteStaticKey: await this.#getPeerKey(tx, peerId),
      ephemeral: generateKeyPair(),
      payload: EMPTY_PAYLOAD,
    });
    return { envelope: createEnvelope(EnvelopeType.INITIATION, message), handshake };
  }

  /** Replaces the inbound session and returns the response, or null if `envelope` is not authentic. */
  async acceptInitiation(tx, peerId, envelope) {
    const remoteStaticKey = await this.#getPeerKey(tx, peerId);
    if (!remoteStaticKey) return null;
    const initiation = tryAuthentication(() =>
      readInitiation({
        prologue: encode([PROTOCOL_VERSION, peerId, this.#identity.userId]),
        localStatic: this.#identity.keyPair,
        remoteStaticKey,
        message: getEnvelopeBody(envelope),
      }),
    );
    if (!initiation) return null;
    const { message, keys } = writeResponse({
      handshake: initiation.handshake,
      ephemeral: generateKeyPair(),
      payload: EMPTY_PAYLOAD,
    });
    await this.#replaceSession(tx, peerId, 'inbound', keys.responderKey, keys.initiatorKey);
    return createEnvelope(EnvelopeType.RESPONSE, message);
  }

  /** Replaces the outbound session if `envelope` answers `handshake`, and returns whether it did. */
  async acceptResponse(tx, peerId, handshake, envelope) {
    const response = tryAuthentication(() =>
      readResponse({ handshake, message: getEnvelopeBody(envelope) }),
    );
    const isCurrentKey = equalBytes(handshake.remoteStaticKey, await this.#getPeerKey(tx, peerId));
    if (!response || !isCurrentKey) return false;
    const { initiatorKey, responderKey } = response.keys;
    await this.#replaceSession(tx, peerId, 'outbound', initiatorKey, responderKey);
    return true;
  }

  /** Returns the envelope, or null if there is no session at `address`. */
  async encryptEnvelope(tx, address, type, plaintext) {
    const session = await getSession(tx, address);
    if (!session) return null;
    const { envelope, chain } = sealEnvelope(session.sendChain, type, plaintext);
    await saveSession(tx, address, { ...session, sendChain: chain });
    return envelope;
  }

  /** Returns the plaintext, or null if `envelope` is not authentic. */
  async decryptEnvelope(tx, address, envelope) {
    const session = await getSession(tx, address);
    const opened = session && tryAuthentication(() => openEnvelope(session.receiveChain, envelope));
    if (!opened) return null;
    await saveSession(tx, address, { ...session, receiveChain: opened.chain });
    return opened.plaintext;
  }

  async #getPeerKey(tx, peerId) {
    const contact = await getContact(tx, peerId);
    return contact && base64.decode(contact.publicIdentityKey);
  }

  async #replaceSession(tx, peerId, direction, sendKey, receiveKey) {
    for (const channel of CHANNELS) {
      const session = {
        sendChain: createChain(sendKey, channel),
        receiveChain: createChain(receiveKey, channel),
        createdAt: this.#clock.now(),
      };
      await saveSession(tx, { peerId, direction, channel }, session);
    }
  }
}
