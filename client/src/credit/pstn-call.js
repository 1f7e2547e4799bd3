import { Mutex } from 'async-mutex';

import { restrictOfferToOpus } from './pstn-offer';
import { dialNumber, fetchCallStatus, sendTones } from '../api/pstn';
import { Call } from '../calls/call';
import { tuneAudioSdp } from '../calls/sdp';
import { SECOND_MS } from '../constants/time';

// The longest Opus packet that rtpengine encodes.
const AUDIO_PACKET_MS = 60;
const MAX_TONES_PER_REQUEST = 32;

const END_REASONS = {
  busy: 'busy',
  connection_lost: 'connectionLost',
  hung_up: 'hungUp',
  no_answer: 'unanswered',
  out_of_credit: 'outOfCredit',
  remote_hung_up: 'hungUp',
  time_limit: 'timeLimit',
  unreachable: 'unreachable',
};

/**
 * A call to an ordinary number, which follows the statuses that the server reports.
 *
 * Its snapshot adds `rate`, `maxDurationSeconds`, `isEndingSoon`, `tones`, `hasToneFailed`, and
 * `costMinor` once the server has settled the call.
 */
export class PstnCall extends Call {
  #context;
  #toneMutex = new Mutex();
  #unsentTones = '';
  #hasLinkConnected = false;

  constructor(context, { phoneE164, rate }) {
    super(context, { direction: 'out', media: 'pstn', dialledNumber: phoneE164, rate, tones: '' });
    this.#context = context;
    const { connection, tasks } = context;
    const handleStatus = (status) => this.#applyStatus(status);
    // Statuses that were emitted while the socket was closed are lost.
    const handleConnect = () =>
      tasks.run(async () => handleStatus(await fetchCallStatus(context.http, this.id)));
    connection.on('pstn:state', handleStatus).on('connect', handleConnect);
    this.on('ended', () =>
      connection.off('pstn:state', handleStatus).off('connect', handleConnect),
    );
    this.once('sample', () => (this.#hasLinkConnected = true));
  }

  /** Resolves once the server has accepted the call, or it has ended. Rejects with a refusal. */
  async placeCall() {
    let sdpOffer;
    await this.runTask(async () => {
      const link = await this.openLink();
      sdpOffer = restrictOfferToOpus(await link.createCompleteOffer());
    });
    if (this.isEnded) return;
    const body = { callId: this.id, phoneE164: this.snapshot.dialledNumber, sdpOffer };
    await this.#applyStatus(await dialNumber(this.#context.http, body));
  }

  enterState(state, changes) {
    // The call is active from the answer, as its charge is, while the link may still be connecting.
    if (state !== 'reconnecting' || this.#hasLinkConnected) super.enterState(state, changes);
  }

  /** Sends tones in order. Those pressed during a request share the next one. */
  sendTone(tone) {
    this.#unsentTones += tone;
    this.updateSnapshot({ tones: this.snapshot.tones + tone, hasToneFailed: false });
    return this.#toneMutex.runExclusive(async () => {
      const tones = this.#unsentTones.slice(0, MAX_TONES_PER_REQUEST);
      this.#unsentTones = this.#unsentTones.slice(tones.length);
      if (tones === '' || this.isEnded) return;
      try {
        await sendTones(this.#context.http, this.id, tones);
      } catch {
        // The rest of a PIN without its first digits would be a wrong entry.
        this.#unsentTones = '';
        this.updateSnapshot({ tones: '', hasToneFailed: true });
      }
    });
  }

  async #applyStatus(status) {
    if (status.id !== this.id) return;
    await this.runTask(async () => {
      const { state, sdpAnswer, perMinuteMinor, maxDurationSeconds, isEndingSoon } = status;
      if (state === 'ended') {
        this.end(END_REASONS[status.endReason] ?? 'failed');
        return;
      }
      const rate = { ...this.snapshot.rate, perMinuteMinor };
      this.updateSnapshot({ rate, maxDurationSeconds, isEndingSoon });
      if (state === 'ringing') this.enterState('ringing');
      if (state === 'active' && this.snapshot.connectedAt === null) this.#activateCall(status);
      const { peerConnection } = this.link;
      if (sdpAnswer && !peerConnection.remoteDescription) {
        const sdp = tuneAudioSdp(sdpAnswer, AUDIO_PACKET_MS);
        await peerConnection.setRemoteDescription({ type: 'answer', sdp });
      }
    });
  }

  #activateCall({ durationSeconds }) {
    // The server rounds up. More than a second has passed only if the first status was lost.
    const durationSec = Math.max(0, durationSeconds - 1);
    const connectedAt = this.#context.clock.now() - durationSec * SECOND_MS;
    this.enterState('connecting', { connectedAt, durationSec });
    this.enterState('active');
  }
}
