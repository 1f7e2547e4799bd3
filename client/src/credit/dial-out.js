import { Mutex } from 'async-mutex';

import { PstnCall } from './pstn-call';
import { hangUpCall } from '../api/pstn';
import { listUnsettledCallIds, saveCallCharge } from '../db/call-charges';

const UNDIALLED_STATUS = { durationSeconds: 0, chargeMinor: 0 };

/** Starts dial-out calls, and copies each one's final charge from the server into the log. */
export class DialOut {
  #context;
  // A hang-up must not overtake its own dial request, nor a dial request the previous hang-up.
  #mutex = new Mutex();

  constructor(context) {
    this.#context = context;
  }

  /** Opens the call screen and dials. If the server refuses, closes it again and rejects. */
  async startCall(phoneE164, rate) {
    const { calls, network, tasks } = this.#context;
    const call = new PstnCall(this.#context, { phoneE164, rate });
    calls.showCall(call);
    call.on('ended', () => tasks.run(() => this.settleEndedCalls()));
    if (!network.isConnected) call.end('offline');
    try {
      // An earlier call whose hang-up was lost would block this one.
      await tasks.run(() => this.settleEndedCalls());
      await this.#mutex.runExclusive(() => call.placeCall());
    } catch (error) {
      if (call.isEnded) return;
      call.end('failed');
      calls.dismissEndedCall();
      throw error;
    }
  }

  /** Also hangs up a call that was in progress when the app was killed. */
  settleEndedCalls() {
    const { calls, database } = this.#context;
    return this.#mutex.runExclusive(async () => {
      for (const callId of await listUnsettledCallIds(database)) {
        const isInProgress = calls.isInProgress && calls.current.id === callId;
        if (!isInProgress) await this.#settleCall(callId);
      }
    });
  }

  async #settleCall(callId) {
    const { calls, creditAccount, database, http } = this.#context;
    const status = await hangUpCall(http, callId).catch((error) => {
      if (error.code === 'not_found') return UNDIALLED_STATUS;
      throw error;
    });
    const { currency } = await creditAccount.refreshCredit();
    const charge = { durationSec: status.durationSeconds, costMinor: status.chargeMinor, currency };
    if (calls.current?.id === callId) calls.current.updateSnapshot(charge);
    await saveCallCharge(database, callId, charge);
  }
}
