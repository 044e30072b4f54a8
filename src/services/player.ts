import { type AudioPlayer, type AudioStatus, createAudioPlayer } from 'expo-audio';

import { pauseOnHeadphonesDisconnected } from './audioOutput';
import { activateAudioSession, deactivateAudioSession } from './audioSession';
import { STATUS_INTERVAL_MS } from '../domain/reciter/statusInterval';

export interface PlayerStatus {
  state: 'playing' | 'paused' | 'ended' | 'failed';
  positionMs: number;
}

export interface PlayRequest {
  uri: string;
  startMs: number;
  speed: number;
  /** Shown with the lock-screen controls. */
  metadata: { title: string; artist: string };
  /** Called from native events, so also while the screen is locked. */
  onStatus(status: PlayerStatus): void;
}

/** Plays one local file at a time. */
export interface Player {
  /** Replaces the current request, which receives no further status. A failure is a status. */
  play(request: PlayRequest): void;
  pause(): void;
  resume(): void;
  setSpeed(speed: number): void;
  /** Ends the current request, and removes the lock-screen controls. */
  stop(): void;
}

export class DevicePlayer implements Player {
  private native: AudioPlayer | null = null;
  private loadedUri: string | null = null;
  private hasLockScreenControls = false;
  private speed = 1;
  private request: PlayRequest | null = null;
  /** Native statuses are stale until `request` has loaded and seeked. */
  private phase: 'preparing' | 'started' | 'cancelled' = 'cancelled';
  /** A status that was sent before `pause` could otherwise start the next repeat. */
  private isPausePending = false;

  play(request: PlayRequest) {
    this.request = request;
    this.phase = 'preparing';
    this.isPausePending = false;
    this.speed = request.speed;
    this.startRequest(request).catch((error) => {
      console.warn(error);
      if (this.isPreparing(request)) request.onStatus({ state: 'failed', positionMs: 0 });
    });
  }

  pause() {
    if (this.phase === 'preparing') this.phase = 'cancelled';
    this.isPausePending = true;
    this.native?.pause();
  }

  resume() {
    const { native, request, speed } = this;
    if (!request) return;
    const hasStarted = native && this.phase === 'started';
    this.play({
      ...request,
      speed,
      startMs: hasStarted ? native.currentTime * 1000 : request.startMs,
    });
  }

  setSpeed(speed: number) {
    this.speed = speed;
    this.native?.setPlaybackRate(speed, 'high');
  }

  stop() {
    if (!this.request) return;
    this.pause();
    this.request = null;
    this.loadedUri = null;
    this.hasLockScreenControls = false;
    this.native?.clearLockScreenControls();
    deactivateAudioSession();
  }

  private isPreparing(request: PlayRequest): boolean {
    return this.request === request && this.phase === 'preparing';
  }

  private async startRequest(request: PlayRequest) {
    const native = (this.native ??= this.createNativePlayer());

    if (this.loadedUri !== request.uri) {
      this.loadedUri = null;
      native.pause();
      await loadFile(native, request.uri);
      if (!this.isPreparing(request)) return;
      await activateAudioSession();
      if (!this.isPreparing(request)) return;
      this.loadedUri = request.uri;
      if (this.hasLockScreenControls) native.updateLockScreenMetadata(request.metadata);
      else native.setActiveForLockScreen(true, request.metadata);
      this.hasLockScreenControls = true;
    }

    // The default tolerance on iOS is unlimited.
    await native.seekTo(request.startMs / 1000, 0, 0);
    if (!this.isPreparing(request)) return;
    this.setSpeed(this.speed);
    native.play();
    this.phase = 'started';
    request.onStatus({ state: 'playing', positionMs: request.startMs });
  }

  private createNativePlayer(): AudioPlayer {
    // iOS cannot reactivate the session in the background, as the next file or repeat would need.
    const options = { updateInterval: STATUS_INTERVAL_MS, keepAudioSessionActive: true };
    const native = createAudioPlayer(null, options);
    native.addListener('playbackStatusUpdate', (status) => this.reportStatus(status));
    pauseOnHeadphonesDisconnected(native);
    return native;
  }

  private reportStatus(status: AudioStatus) {
    // After a phone call, expo-audio resumes the interrupted player even if it has been stopped.
    if (!this.request && status.playing) this.native?.pause();
    if (!this.request || this.phase !== 'started') return;
    const state = getPlayerState(status);
    if (this.isPausePending && state === 'playing') return;
    this.isPausePending = false;
    // After a phone call, iOS resumes at normal speed.
    if (status.playing && status.playbackRate !== this.speed) this.setSpeed(this.speed);
    const positionMs = Math.round(status.currentTime * 1000);
    // The native player reports a pause while it fills its buffer after a seek.
    const isBuffering = state === 'paused' && Math.abs(positionMs - this.request.startMs) <= 1;
    if (!isBuffering) this.request.onStatus({ state, positionMs });
  }
}

function getPlayerState(status: AudioStatus): PlayerStatus['state'] {
  if (status.error) return 'failed';
  if (status.didJustFinish) return 'ended';
  return status.timeControlStatus === 'paused' ? 'paused' : 'playing';
}

function loadFile(native: AudioPlayer, uri: string): Promise<void> {
  return new Promise((resolve, reject) => {
    const subscription = native.addListener('playbackStatusUpdate', ({ error }) => {
      // The event's own `isLoaded` may describe the previous file.
      if (!error && !native.isLoaded) return;
      subscription.remove();
      if (error) reject(new Error(`Loading ${uri} failed: ${error}`));
      else resolve();
    });
    native.replace({ uri });
  });
}
