import type { Player, PlayerStatus, PlayRequest } from '../../src/services/player';

/** A player whose position moves only when a test moves it. */
export class FakePlayer implements Player {
  request: PlayRequest | null = null;
  status: PlayerStatus = { state: 'paused', positionMs: 0 };
  speed = 1;

  play(request: PlayRequest) {
    this.request = request;
    this.speed = request.speed;
    this.emitStatus({ state: 'playing', positionMs: request.startMs });
  }

  pause() {
    this.status = { ...this.status, state: 'paused' };
  }

  resume() {
    this.emitStatus({ state: 'playing' });
  }

  setSpeed(speed: number) {
    this.speed = speed;
  }

  stop() {
    this.pause();
    this.request = null;
  }

  /** Acts as the native player does on progress, on a fault or on a lock-screen command. */
  emitStatus(changes: Partial<PlayerStatus>) {
    this.status = { ...this.status, ...changes };
    this.request?.onStatus(this.status);
  }
}
