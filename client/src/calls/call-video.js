import { updateEncoding } from './media-link';
import { VideoGate } from './video-gate';
import { estimateVideoBytesPerMinute, getVideoLimits, HD_RESOLUTION } from './video-limits';

const CAMERA_FORMAT = { width: 1280, height: HD_RESOLUTION, frameRate: 30 };

/** The video half of a PeerCall. Video flows only while both users have accepted its cost. */
export class CallVideo {
  /** The flags of the peer's latest signal. */
  peerFlags = {};

  #context;
  #gate = new VideoGate();
  /** 'undecided', 'accepted' or 'declined'. */
  #consent = 'undecided';
  #promptReason = 'peerCamera';
  #isCameraOn = false;
  #isCameraUnavailable = false;
  #facingMode = 'user';
  /** `{ stream, facingMode }` while the camera is open. */
  #camera = null;
  #sender = null;
  #remoteStream = null;
  #isHd = false;
  #isClosed = false;

  constructor(context) {
    this.#context = context;
  }

  /** Turning the camera on also accepts the cost of video. */
  setCameraOn(isCameraOn) {
    this.#isCameraOn = isCameraOn;
    this.#isCameraUnavailable = false;
    if (isCameraOn) this.#consent = 'accepted';
    else this.#gate = new VideoGate();
  }

  flipCamera() {
    this.#facingMode = this.#facingMode === 'user' ? 'environment' : 'user';
  }

  answerPrompt(isAccepted) {
    this.#consent = isAccepted ? 'accepted' : 'declined';
    if (!isAccepted) this.setCameraOn(false);
  }

  revokeConsent(promptReason) {
    if (this.#consent !== 'accepted') return;
    this.#consent = 'undecided';
    this.#promptReason = promptReason;
  }

  setRemoteTrack(track) {
    this.#remoteStream ??= this.#context.adapters.webRtc.createStream(track);
  }

  applySample(sample) {
    this.#isHd = sample.receivedResolution >= HD_RESOLUTION;
    if (this.#isAgreed && this.#isCameraOn && this.#context.visibility.isForeground) {
      this.#gate.applySample(sample, this.#context.clock.now());
    }
  }

  /** Opens, flips or closes the camera as the user has asked. */
  async updateCamera() {
    // Most phones cannot open two cameras at once.
    if (this.#camera && (!this.#isCameraOn || this.#camera.facingMode !== this.#facingMode)) {
      await this.#sender?.replaceTrack(null);
      this.#closeCamera();
    }
    if (this.#isCameraOn && !this.#camera) await this.#openCamera();
    // A decision lasts until both cameras are off.
    if (!this.#isCameraOn && !this.peerFlags.isCameraOn) {
      this.#consent = 'undecided';
      this.#promptReason = 'peerCamera';
    }
  }

  /** Gives the RTCRtpSender the camera and the limits that both phones' settings allow. */
  async updateSender(sender) {
    this.#sender = sender;
    const track = this.#camera?.stream.getTracks()[0] ?? null;
    if (sender.track !== track) await sender.replaceTrack(track);
    if (!track) return;
    const { resolution, ...limits } = this.#getLimits();
    const { width, height } = track.getSettings();
    const scaleResolutionDownBy = Math.max(1, Math.min(width, height) / resolution);
    await updateEncoding(sender, { ...limits, scaleResolutionDownBy });
  }

  /** Returns the video flow from the peer's point of view, as buildSdp takes it. */
  getPeerFlow() {
    return {
      sendsVideo: this.#isAgreed && this.peerFlags.isCameraOn,
      receivesVideo: this.#isAgreed && this.#isCameraOn && this.#gate.state !== 'paused',
    };
  }

  getFlags() {
    return {
      isCameraOn: this.#isCameraOn,
      acceptsVideo: this.#consent === 'accepted',
      declinesVideo: this.#consent === 'declined',
      isDataSaverOn: this.#context.getSettings().dataSaver,
      isVideoPaused: this.#gate.state !== 'open',
      // Both systems stop the camera of an app in the background.
      isCameraSuspended: this.#isCameraOn && !this.#context.visibility.isForeground,
    };
  }

  getSnapshot() {
    const peer = this.peerFlags;
    const isAnyCameraOn = this.#isCameraOn || Boolean(peer.isCameraOn);
    const isOwnVideoPaused = this.#isAgreed && this.#gate.state !== 'open';
    const isPeerVisible = peer.isCameraOn && !peer.isVideoPaused && !peer.isCameraSuspended;
    return {
      isActive: this.#isAgreed && isAnyCameraOn,
      isCameraOn: this.#isCameraOn,
      isCameraUnavailable: this.#isCameraUnavailable,
      isFrontCamera: this.#facingMode === 'user',
      localStream: this.#camera?.stream ?? null,
      remoteStream: this.#isAgreed && isPeerVisible ? this.#remoteStream : null,
      isHd: this.#isHd,
      isOwnVideoPaused,
      isPaused: isOwnVideoPaused || (this.#isAgreed && peer.isVideoPaused),
      promptReason: isAnyCameraOn && this.#consent === 'undecided' ? this.#promptReason : null,
      isAwaitingPeer: this.#isCameraOn && !peer.acceptsVideo && !peer.declinesVideo,
      isDeclinedByPeer: this.#isCameraOn && Boolean(peer.declinesVideo),
      bytesPerMinute: estimateVideoBytesPerMinute(this.#getLimits()),
    };
  }

  close() {
    this.#isClosed = true;
    this.#closeCamera();
    if (this.#remoteStream) this.#context.adapters.webRtc.releaseStream(this.#remoteStream);
    this.#remoteStream = null;
  }

  get #isAgreed() {
    return this.#consent === 'accepted' && Boolean(this.peerFlags.acceptsVideo);
  }

  #getLimits() {
    return getVideoLimits(this.#context.getSettings().dataSaver || this.peerFlags.isDataSaverOn);
  }

  async #openCamera() {
    const { adapters, tasks } = this.#context;
    const facingMode = this.#facingMode;
    const stream = await adapters.webRtc
      .openStream({ video: { ...CAMERA_FORMAT, facingMode } })
      // A missing or busy camera must not end the call.
      .catch((error) => tasks.reportError(error));
    if (stream) this.#camera = { stream, facingMode };
    else this.setCameraOn(false);
    this.#isCameraUnavailable = !stream;
    if (this.#isClosed) this.#closeCamera();
  }

  #closeCamera() {
    if (this.#camera) this.#context.adapters.webRtc.releaseStream(this.#camera.stream);
    this.#camera = null;
  }
}
