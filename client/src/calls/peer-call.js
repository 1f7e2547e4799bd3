import { Call } from './call';
import { isIncomingRing } from './call-states';
import { CallVideo } from './call-video';
import { Negotiation } from './negotiation';
import { SignalSender } from './signal-sender';
import { SECOND_MS } from '../constants/time';

// On a congested link 'disconnected' usually recovers within two seconds.
const ICE_RESTART_DELAY_MS = 4 * SECOND_MS;

/** A call between two Pipit users, signalled through the relay. Its snapshot also has `video`. */
export class PeerCall extends Call {
  #context;
  #video;
  #negotiation = null;
  /** The peer's latest offer or answer. */
  #remoteSignal = null;
  /** The generation that has lost its route, and needs an ICE restart. */
  #lostGeneration = null;
  #restartTimer = null;
  #isEndedByPeer = false;

  constructor(context, fields) {
    super(context, fields);
    this.#context = context;
    this.#video = new CallVideo(context);
    this.signals = new SignalSender(context, this);
    this.#publishVideo();
    this.on('sample', (sample) => this.#handleSample(sample));
    this.on('ended', () => this.#handleEnd());
  }

  get isAwaitingAnswer() {
    return this.#isCaller && ['calling', 'ringing'].includes(this.snapshot.state);
  }

  /** Whether this phone made an offer that the peer neither answered nor ended. */
  get isOfferUnanswered() {
    return Boolean(this.#negotiation?.local) && !this.#remoteSignal && !this.#isEndedByPeer;
  }

  /** Places an outgoing call. */
  dial() {
    this.#startMedia({ withVideo: this.snapshot.media === 'video' });
  }

  /** Accepts an incoming call. Until now there was no peer connection, and so no address. */
  accept({ withVideo, declinesVideo = false }) {
    if (!isIncomingRing(this.snapshot)) return;
    if (declinesVideo) this.#video.answerPrompt(false);
    this.enterState('connecting', { media: withVideo ? 'video' : 'voice' });
    this.#startMedia({ withVideo });
  }

  setCameraOn(isCameraOn) {
    this.#video.setCameraOn(isCameraOn);
    if (isCameraOn) this.setSpeakerOn(true);
    this.#applyChanges();
  }

  flipCamera() {
    this.#video.flipCamera();
    this.#applyChanges();
  }

  answerVideoPrompt(isAccepted) {
    this.#video.answerPrompt(isAccepted);
    if (isAccepted) this.setSpeakerOn(true);
    this.#applyChanges();
  }

  /**
   * Stops video in both directions until the user accepts its cost again. `reason` names the
   * question under `call.videoPrompt` in the language files. A voice call is unaffected.
   */
  pauseVideoAndAsk(reason) {
    this.#video.revokeConsent(reason);
    this.#applyChanges();
  }

  /** Looks for a new route. The callee asks the caller, who makes every offer. */
  restartIce() {
    if (this.snapshot.connectedAt === null || this.isEnded) return;
    this.enterState('reconnecting');
    this.#lostGeneration = this.#negotiation.local.generation;
    this.#applyChanges();
  }

  /** Returns this phone's whole state as a signal, or null while it has nothing to say. */
  getSignal() {
    const { id: callId, endReason } = this.snapshot;
    if (endReason === 'merged' || this.#isEndedByPeer) return null;
    const local = this.#negotiation?.local;
    if (this.#isCaller && !local) return null;
    if (this.isEnded) return { kind: 'end', callId, reason: endReason };
    if (!local) return { kind: 'ringing', callId };
    const needsIceRestart = this.#lostGeneration === local.generation;
    const flags = { ...this.#video.getFlags(), needsIceRestart };
    return { kind: this.#isCaller ? 'offer' : 'answer', callId, flags, ...local };
  }

  applySignal(signal) {
    if (signal.kind === 'end') {
      this.#isEndedByPeer = true;
      this.end(signal.reason);
    } else if (signal.kind === 'ringing') {
      this.enterState('ringing');
    } else {
      this.#remoteSignal = signal;
      this.#video.peerFlags = signal.flags;
      if (signal.flags.needsIceRestart) {
        this.#lostGeneration = Math.max(this.#lostGeneration ?? 0, signal.generation);
      }
      if (signal.kind === 'answer') this.enterState('connecting');
      this.#applyChanges();
    }
  }

  get #isCaller() {
    return this.snapshot.direction === 'out';
  }

  #startMedia({ withVideo }) {
    this.runTask(async () => {
      const link = await this.openLink();
      this.#negotiation = new Negotiation(link.peerConnection, { isCaller: this.#isCaller });
      this.#subscribeToLink(link);
    });
    this.setCameraOn(withVideo);
  }

  #subscribeToLink(link) {
    link.on('state', (linkState) => this.#handleLinkState(linkState));
    link.peerConnection.addEventListener('track', ({ track }) => {
      if (track.kind === 'video') this.#video.setRemoteTrack(track);
    });
    link.peerConnection.addEventListener('icecandidate', () =>
      this.runTask(() => {
        this.#negotiation.readLocalDescription();
        this.signals.scheduleUpdate();
      }),
    );
  }

  /** Brings the camera, the peer connection and the peer in line with the current state. */
  #applyChanges() {
    this.#publishVideo();
    this.runTask(async () => {
      const negotiation = this.#negotiation;
      if (!negotiation) return;
      await this.#video.updateCamera();
      // The call can end while the camera opens, and Android crashes if a closed link negotiates.
      if (this.isEnded) return;
      if (this.#video.getFlags().isCameraOn) negotiation.addVideoSender();
      const needsOffer =
        !negotiation.local || negotiation.local.generation === this.#lostGeneration;
      if (this.#isCaller && needsOffer) await negotiation.createOffer();
      if (this.#remoteSignal) {
        await negotiation.applyRemote(this.#remoteSignal, this.#video.getPeerFlow());
        await this.#video.updateSender(negotiation.videoTransceiver.sender);
      }
      this.#publishVideo();
      this.signals.scheduleUpdate();
    });
  }

  #publishVideo() {
    const video = this.#video.getSnapshot();
    if (this.link) this.link.hasVideo = video.isActive && !video.isPaused;
    this.updateSnapshot({ video, media: video.isActive ? 'video' : this.snapshot.media });
  }

  #handleSample(sample) {
    if (this.isEnded) return;
    // A quick restart ends before the peer connection has noticed that its route was gone.
    const isRestarted = this.#remoteSignal.generation > (this.#lostGeneration ?? -1);
    if (isRestarted && sample.bytesIn > 0) this.activateIfConnected();
    if (this.snapshot.state === 'active') this.#video.applySample(sample);
    this.#applyChanges();
  }

  #handleLinkState(linkState) {
    const { clock, connection } = this.#context;
    clock.clearTimeout(this.#restartTimer);
    if (this.isEnded) return;
    if (linkState === 'disconnected') {
      this.#restartTimer = clock.setTimeout(() => this.restartIce(), ICE_RESTART_DELAY_MS);
    } else if (linkState === 'failed') {
      // Whatever broke the media route may have left the relay socket half-open.
      connection.reconnect();
      this.restartIce();
    }
  }

  #handleEnd() {
    this.#context.clock.clearTimeout(this.#restartTimer);
    this.#video.close();
    this.#publishVideo();
    this.signals.sendLatest();
  }
}
