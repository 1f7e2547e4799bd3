import { SECOND_MS } from '../constants/time';

/** The states that may follow each state. docs/calls.md lists the cause of each transition. */
export const NEXT_STATES = {
  calling: ['ringing', 'connecting', 'ended'],
  ringing: ['connecting', 'ended'],
  connecting: ['active', 'ended'],
  active: ['reconnecting', 'ended'],
  reconnecting: ['active', 'ended'],
  ended: [],
};

export const STATE_TIMEOUT_MS = 60 * SECOND_MS;

/** Why a call ends after STATE_TIMEOUT_MS in a state. The other states have no timeout. */
export const TIMEOUT_REASONS = {
  calling: 'unreachable',
  ringing: 'unanswered',
  connecting: 'noRoute',
  reconnecting: 'connectionLost',
};

export function isIncomingRing({ direction, state }) {
  return direction === 'in' && state === 'ringing';
}
