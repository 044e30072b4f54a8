import type { FileStore } from '../../src/services/fileStore';
import type { MicrophonePermission, Recorder, RecorderOptions } from '../../src/services/recorder';

export class FakeRecorder implements Recorder {
  permission: MicrophonePermission = 'granted';
  private options: RecorderOptions | null = null;
  private durationMs = 0;

  constructor(private readonly fileStore: FileStore) {}

  get isRecording() {
    return this.options !== null;
  }

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    return this.permission === 'granted';
  }

  async start(options: RecorderOptions) {
    if (this.options) throw new Error('start was called while a recording is running');
    this.options = options;
    this.durationMs = 0;
    await this.fileStore.writeText(OUTPUT_FILE, 'recorded audio');
  }

  async stop() {
    if (!this.options) throw new Error('stop was called while no recording is running');
    this.options = null;
    return { uri: (await this.fileStore.findUri(OUTPUT_FILE))!, durationMs: this.durationMs };
  }

  advanceSeconds(seconds: number) {
    const { maxDurationSec, onProgress, onEnd } = this.options!;
    this.durationMs = Math.min(this.durationMs + seconds * 1000, maxDurationSec * 1000);
    onProgress(this.durationMs);
    if (this.durationMs === maxDurationSec * 1000) onEnd();
  }

  /** Acts as a phone call does. */
  interrupt() {
    this.options!.onEnd();
  }
}

const OUTPUT_FILE = { root: 'document', path: 'Audio/recording.m4a' } as const;
