import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { askCoach } from './askThunks';
import { buildHelpText } from './helpText';
import { createGuestStore } from '../../../test/createTestStore';
import { createConnectedServices, signIn } from '../../../test/sync/devices';
import { type RealServer, startRealServer } from '../../../test/sync/realServer';
import { createRange } from '../../domain/createRange';
import { RATINGS } from '../../domain/entries';
import { activateLanguage, i18n } from '../../i18n/i18n';
import { selectTodayDate } from '../plan/selectors';
import { logRevisions } from '../plan/thunks';
import { changeSetting } from '../settings/thunks';

const generateReply = jest.fn<string, [{ role: string; content: string }[]]>();
const modelServer = createServer(async (request, response) => {
  const content = generateReply(JSON.parse(await text(request)).messages);
  response.end(JSON.stringify({ choices: [{ message: { content } }] }));
});

let server: RealServer;

beforeAll(async () => {
  await once(modelServer.listen(0, '127.0.0.1'), 'listening');
  const { port } = modelServer.address() as AddressInfo;
  server = await startRealServer({
    COACH_MODEL_URL: `http://127.0.0.1:${port}`,
    COACH_MODEL_NAME: 'mock',
  });
});

afterAll(async () => {
  modelServer.close();
  await server.stop();
});

/** Pages that alternate ratings form no ranges, which gives the longest summary. */
async function createHafizStore() {
  const services = createConnectedServices(server);
  const device = await createGuestStore({ pages: createRange(1, 604), services });
  const { store } = device;
  const ratings = createRange(301, 600).map((page) => ({ page, rating: RATINGS[page % 3]! }));
  await signIn(device, server, `${randomUUID()}@example.com`);
  await store.dispatch(logRevisions(selectTodayDate(store.getState()), ratings));
  await store.dispatch(changeSetting('coachEnabled', true));
  return store;
}

test.each([
  { language: 'en', reply: 'word '.repeat(120) },
  { language: 'ar', reply: 'كلمة '.repeat(120) },
] as const)(
  'the smallest context holds the whole $language help text, 300 entries and a previous exchange',
  async ({ language, reply }) => {
    await activateLanguage(language);
    generateReply.mockReturnValue(reply);
    const store = await createHafizStore();

    await store.dispatch(askCoach(i18n.t('coach.prompts.week')));
    await store.dispatch(askCoach(i18n.t('coach.prompts.priority')));

    expect(generateReply.mock.lastCall![0]).toMatchObject([
      { role: 'system', content: expect.stringContaining(buildHelpText()) },
      { role: 'user' },
      { role: 'assistant' },
      { role: 'user' },
    ]);
  },
);
