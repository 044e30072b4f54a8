import { desc, eq, type SQL, sql } from 'drizzle-orm';

import type { CoachMessage } from '../../domain/coach/messages';
import { coachMessages } from '../schema';
import type { ReadScope, WriteScope } from '../scope';
import { deleteRows, matchLiveRows, saveRows, updateRows } from '../syncedRows';

const { id, role, text, createdAt } = coachMessages;

export type MessageCursor = Pick<CoachMessage, 'createdAt' | 'id'>;

/** Returns at most `limit` messages that are older than `before`, newest first. */
export function listCoachMessages(
  { db, userId }: ReadScope,
  { limit, before }: { limit: number; before?: MessageCursor },
): Promise<CoachMessage[]> {
  const isOlder = before && sql`(${createdAt}, ${id}) < (${before.createdAt}, ${before.id})`;
  return db
    .select({ id, role, text, createdAt })
    .from(coachMessages)
    .where(matchLiveRows(coachMessages, userId, isOlder))
    .orderBy(desc(createdAt), desc(id))
    .limit(limit);
}

/**
 * Saves a question at the end of the thread, even if the clock is behind the last message.
 * Returns `null` and saves nothing while the last question is unanswered, as after a double tap.
 */
export async function appendQuestion(
  scope: WriteScope,
  content: Pick<CoachMessage, 'id' | 'text'>,
): Promise<CoachMessage | null> {
  const [lastMessage] = await listCoachMessages(scope, { limit: 1 });
  if (lastMessage?.role === 'user') return null;
  const question: CoachMessage = {
    ...content,
    role: 'user',
    createdAt: Math.max(scope.now, (lastMessage?.createdAt ?? 0) + 1),
  };
  await saveRows(scope, coachMessages, [question]);
  return question;
}

/** Saves a reply directly after its question. Returns false if the question has been deleted. */
export async function saveReply(
  scope: WriteScope,
  questionId: string,
  reply: Pick<CoachMessage, 'id' | 'text'>,
): Promise<boolean> {
  const [question] = await scope.db
    .select({ createdAt })
    .from(coachMessages)
    .where(matchLiveRows(coachMessages, scope.userId, eq(id, questionId)));
  if (!question) return false;
  await saveRows(scope, coachMessages, [
    { ...reply, role: 'assistant', createdAt: question.createdAt + 1 },
  ]);
  return true;
}

export async function deleteCoachMessage(scope: WriteScope, messageId: string): Promise<void> {
  await eraseMessages(scope, eq(id, messageId));
}

export async function deleteAllCoachMessages(scope: WriteScope): Promise<void> {
  await eraseMessages(scope, undefined);
}

/** A tombstone stays on every device and on the server, so it must not keep the text. */
async function eraseMessages(scope: WriteScope, condition: SQL | undefined): Promise<void> {
  await updateRows(scope, coachMessages, condition, { text: '' });
  await deleteRows(scope, coachMessages, condition);
}
