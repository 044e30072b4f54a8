import { randomUUID } from 'node:crypto';

import { toInstant } from '../../src/domain/dates';
import type { RevisionEntry } from '../../src/domain/entries';

export function buildEntry(overrides: Partial<RevisionEntry> = {}): RevisionEntry {
  const date = overrides.date ?? '2027-03-01';
  return {
    id: randomUUID(),
    page: 582,
    date,
    startedAt: toInstant(date, '09:00'),
    durationSec: 90,
    rating: 'strong',
    recordingId: null,
    mistakes: [],
    ...overrides,
  };
}
