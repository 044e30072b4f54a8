import type { SyncSocket } from '../../src/services/syncSocket';

export class FakeSyncSocket implements SyncSocket {
  private listener: (() => void) | undefined;

  get isConnected() {
    return this.listener !== undefined;
  }

  connect(_token: string, onSyncRequired: () => void) {
    this.listener = onSyncRequired;
    return () => {
      this.listener = undefined;
    };
  }

  emitSyncRequired() {
    this.listener?.();
  }
}
