export type AudioFailure =
  'offline' | 'serverError' | 'noReciter' | 'pageMissing' | 'diskFull' | 'unplayable';

export class AudioError extends Error {
  constructor(
    readonly failure: AudioFailure,
    options?: ErrorOptions,
  ) {
    super(`Reciter audio is unavailable: ${failure}`, options);
  }
}

export function getAudioFailure(error: unknown): AudioFailure {
  return error instanceof AudioError ? error.failure : 'unplayable';
}
