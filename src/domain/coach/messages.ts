import { normalizeTypedText } from '../typedText';

/** In Unicode code points, as the server counts. */
const MAX_QUESTION_LENGTH = 2000;
const MAX_REPLY_LENGTH = 8000;

export interface CoachMessage {
  id: string;
  role: 'user' | 'assistant';
  text: string;
  /** Epoch milliseconds. It orders the thread, and `id` breaks a tie. */
  createdAt: number;
}

/** Returns by how many characters `draft` exceeds `MAX_QUESTION_LENGTH` once trimmed, or 0. */
export function countExcessCharacters(draft: string): number {
  return Math.max(0, [...draft.trim()].length - MAX_QUESTION_LENGTH);
}

export function isValidQuestion(draft: string): boolean {
  return normalizeTypedText(draft) !== '' && countExcessCharacters(draft) === 0;
}

export function isWithinLengthLimit({ role, text }: Pick<CoachMessage, 'role' | 'text'>): boolean {
  return [...text].length <= (role === 'user' ? MAX_QUESTION_LENGTH : MAX_REPLY_LENGTH);
}
