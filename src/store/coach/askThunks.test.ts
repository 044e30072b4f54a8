import { askCoach, requestReply } from './askThunks';
import { draftChanged, selectDraft } from './draftSlice';
import { createCoachStore, readThread } from '../../../test/createCoachStore';
import { createErrorResponse } from '../../../test/fakes/InMemoryServer';
import { restartApp, signIn } from '../../../test/sync/devices';
import { connectivityChanged } from '../connectivity/slice';
import { selectUser } from '../session/selectors';
import { signOut } from '../session/signInThunks';

type CoachDevice = Awaited<ReturnType<typeof createCoachStore>>;

let device: CoachDevice;

beforeEach(async () => {
  device = await createCoachStore();
});

const askQuestion = () => device.store.dispatch(askCoach('Question'));

async function askWithoutConnection() {
  device.coachRoute.mockRejectedValueOnce(new TypeError('Network request failed'));
  await askQuestion();
}

async function failMessageInserts(role: string) {
  const connection = await device.services.openSqlConnection();
  await connection.execute(`
    create trigger diskFull before insert on coachMessages when new.role = '${role}'
    begin select raise(abort, 'database or disk is full'); end`);
}

test('a question and its reply are stored', async () => {
  await askQuestion();

  expect((await readThread(device)).texts).toEqual(['Question', 'Reply']);
});

test('a double tap asks once', async () => {
  await Promise.all([askQuestion(), askQuestion()]);

  expect((await readThread(device)).texts).toEqual(['Question', 'Reply']);
});

test('sending the draft empties it', async () => {
  device.store.dispatch(draftChanged('Question'));

  await askQuestion();

  expect(selectDraft(device.store.getState())).toBe('');
});

test('sending a suggested prompt keeps the draft', async () => {
  device.store.dispatch(draftChanged('Half a thought'));

  await askQuestion();

  expect(selectDraft(device.store.getState())).toBe('Half a thought');
});

test.each([
  [500, 'internal_server_error', 'connectionFailed'],
  [502, 'coach_model_failed', 'connectionFailed'],
  [503, 'coach_not_configured', 'notConfigured'],
  [422, 'coach_message_too_long', 'questionTooLong'],
  [429, 'too_many_requests', 'rateLimited'],
])('%i %s keeps the question, with the status %s', async (statusCode, code, kind) => {
  device.coachRoute.mockResolvedValue(createErrorResponse(statusCode, code));

  await askQuestion();

  expect(await readThread(device)).toMatchObject({ texts: ['Question'], status: { kind } });
});

test('the rate limit ends after Retry-After', async () => {
  const headers = { 'Retry-After': '90' };
  device.coachRoute.mockResolvedValue(createErrorResponse(429, 'too_many_requests', headers));

  await askQuestion();

  const retryAt = device.services.clock.now() + 90_000;
  expect((await readThread(device)).status).toEqual({ kind: 'rateLimited', retryAt });
});

test('a failed question is still unanswered after a restart', async () => {
  await askWithoutConnection();

  const thread = await readThread(await restartApp(device));

  expect(thread).toMatchObject({ texts: ['Question'], status: { kind: 'unanswered' } });
});

test('reconnecting ends a connection failure', async () => {
  await askWithoutConnection();

  device.store.dispatch(connectivityChanged({ isOnline: true }));

  expect((await readThread(device)).status).toEqual({ kind: 'unanswered' });
});

test('a double tap on the retry stores one reply', async () => {
  await askWithoutConnection();
  const { lastMessage } = await readThread(device);
  const retryQuestion = () => device.store.dispatch(requestReply(lastMessage));

  await Promise.all([retryQuestion(), retryQuestion()]);

  expect((await readThread(device)).texts).toEqual(['Question', 'Reply']);
});

test('a question that cannot be saved stays in the draft', async () => {
  device.store.dispatch(draftChanged('Question'));
  await failMessageInserts('user');

  await expect(askQuestion()).rejects.toThrow();

  expect(selectDraft(device.store.getState())).toBe('Question');
});

test('a reply that cannot be saved is reported', async () => {
  await failMessageInserts('assistant');

  await askQuestion();

  expect((await readThread(device)).status).toEqual({ kind: 'saveFailed' });
});

test('a 401 ends the session', async () => {
  device.coachRoute.mockResolvedValue(createErrorResponse(401, 'invalid_token'));

  await askQuestion();

  expect(selectUser(device.store.getState())).toBeNull();
});

test('a late reply does not reach the next account', async () => {
  device.coachRoute.mockImplementation(async () => {
    await device.store.dispatch(signOut());
    await signIn(device, device.server, 'bilal@example.com');
    return Response.json({ text: 'Reply' });
  });

  await askQuestion();

  expect((await readThread(device)).texts).toEqual([]);
});
