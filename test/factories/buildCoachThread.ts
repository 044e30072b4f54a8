import { randomUUID } from 'node:crypto';

import type { CoachMessage } from '../../src/domain/coach/messages';

/** Returns alternating questions and replies, oldest first, from `Message 1` on. */
export function buildCoachThread(messageCount: number): CoachMessage[] {
  return Array.from({ length: messageCount }, (_, index) => ({
    id: randomUUID(),
    role: index % 2 === 0 ? 'user' : 'assistant',
    text: `Message ${index + 1}`,
    createdAt: Date.parse('2027-01-01T09:00:00Z') + index * 1000,
  }));
}
