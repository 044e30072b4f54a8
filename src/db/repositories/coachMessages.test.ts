import {
  appendQuestion,
  deleteAllCoachMessages,
  deleteCoachMessage,
  listCoachMessages,
  saveReply,
} from './coachMessages';
import { createTestDatabase } from '../../../test/createTestDatabase';
import { buildCoachThread } from '../../../test/factories/buildCoachThread';
import type { CoachMessage } from '../../domain/coach/messages';
import { coachMessages } from '../schema';
import { saveRows } from '../syncedRows';

async function createThreadDatabase(thread: CoachMessage[]) {
  const { read, write } = await createTestDatabase();
  await write((scope) => saveRows(scope, coachMessages, thread));
  const listTexts = async () =>
    (await read((scope) => listCoachMessages(scope, { limit: 10 }))).map(({ text }) => text);
  return { read, write, listTexts };
}

test('messages are listed newest first', async () => {
  const { listTexts } = await createThreadDatabase(buildCoachThread(3));

  expect(await listTexts()).toEqual(['Message 3', 'Message 2', 'Message 1']);
});

test('a cursor continues among messages that share a time', async () => {
  const thread = buildCoachThread(4).map((message) => ({ ...message, createdAt: 5 }));
  const { read } = await createThreadDatabase(thread);

  const newer = await read((scope) => listCoachMessages(scope, { limit: 2 }));
  const older = await read((scope) => listCoachMessages(scope, { limit: 9, before: newer[1] }));

  expect([...newer, ...older].map(({ id }) => id).sort()).toEqual(
    thread.map(({ id }) => id).sort(),
  );
});

test('a question ends the thread even if the clock has moved back', async () => {
  const { write, listTexts } = await createThreadDatabase(buildCoachThread(2));

  await write((scope) => appendQuestion(scope, { id: 'new', text: 'Question' }), 1000);

  expect(await listTexts()).toEqual(['Question', 'Message 2', 'Message 1']);
});

test('a reply follows its own question, before later messages', async () => {
  const thread = buildCoachThread(2);
  const { write, listTexts } = await createThreadDatabase(thread);

  await write((scope) => saveReply(scope, thread[0]!.id, { id: 'new', text: 'Reply' }));

  expect(await listTexts()).toEqual(['Message 2', 'Reply', 'Message 1']);
});

test('deleting one message keeps the others', async () => {
  const thread = buildCoachThread(3);
  const { write, listTexts } = await createThreadDatabase(thread);

  await write((scope) => deleteCoachMessage(scope, thread[2]!.id));

  expect(await listTexts()).toEqual(['Message 2', 'Message 1']);
});

test('clearing leaves tombstones to sync, without their text', async () => {
  const { read, write } = await createThreadDatabase(buildCoachThread(2));

  await write(deleteAllCoachMessages, 2000);

  const tombstone = { text: '', deletedAt: 2000, isDirty: true };
  expect(await read(({ db }) => db.select().from(coachMessages))).toMatchObject([
    tombstone,
    tombstone,
  ]);
});
