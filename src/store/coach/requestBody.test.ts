// Pins everything that leaves the app for the coach.
import { askCoach } from './askThunks';
import { buildHelpText } from './helpText';
import { clearThread } from './threadThunks';
import { createCoachStore } from '../../../test/createCoachStore';
import { createGuestStore } from '../../../test/createTestStore';
import { buildCoachThread } from '../../../test/factories/buildCoachThread';
import { buildEntry } from '../../../test/factories/buildEntry';
import { saveEntries } from '../../db/repositories/revisionEntries';
import { coachMessages } from '../../db/schema';
import { saveRows } from '../../db/syncedRows';
import { commitPlanChange } from '../plan/commit';
import { changeSetting } from '../settings/thunks';
import { writeUserData } from '../userData/thunks';

test('the body is exactly the summary of the last 7 days and the messages', async () => {
  const { store, services, coachRoute } = await createCoachStore();
  services.clock.setTime('2027-01-08T13:11:00');
  const mistakes = [{ verseKey: '85:1', wordIndex: 0 }];
  const recordingId = services.createId();
  const entries = [
    buildEntry({ page: 582, date: '2027-01-01', rating: 'weak' }),
    buildEntry({ page: 583, date: '2027-01-02', rating: 'okay', durationSec: 0 }),
    buildEntry({ page: 589, date: '2027-01-07', rating: 'strong', durationSec: 95, recordingId }),
    buildEntry({ page: 590, date: '2027-01-08', rating: 'weak', durationSec: 240, mistakes }),
  ];
  await store.dispatch(commitPlanChange((scope) => saveEntries(scope, entries)));
  await store.dispatch(askCoach('How did my week go?'));

  await store.dispatch(askCoach(' ماذا أراجع أولًا؟\n'));

  expect(coachRoute).toHaveBeenLastCalledWith({
    summary: {
      memorizedPageCount: 23,
      recentEntries: [
        { page: 583, rating: 'okay', durationSec: 0 },
        { page: 589, rating: 'strong', durationSec: 95 },
        { page: 590, rating: 'weak', durationSec: 240 },
      ],
      currentStreak: 2,
      weakPages: [582, 590],
      helpText: buildHelpText(),
    },
    messages: [
      { role: 'user', text: 'How did my week go?' },
      { role: 'assistant', text: 'Reply' },
      { role: 'user', text: 'ماذا أراجع أولًا؟' },
    ],
  });
});

test('a long thread sends the question and the 19 messages before it', async () => {
  const { store, coachRoute } = await createCoachStore();
  const thread = buildCoachThread(50);
  await store.dispatch(writeUserData((scope) => saveRows(scope, coachMessages, thread)));

  await store.dispatch(askCoach('Question'));

  const sentTexts = coachRoute.mock.lastCall![0].messages.map(({ text }) => text);
  expect(sentTexts).toEqual([...thread.slice(31).map(({ text }) => text), 'Question']);
});

test('cleared messages are not sent', async () => {
  const { store, coachRoute } = await createCoachStore();
  await store.dispatch(askCoach('Private question'));
  await store.dispatch(clearThread());

  await store.dispatch(askCoach('Question'));

  expect(coachRoute.mock.lastCall![0].messages).toEqual([{ role: 'user', text: 'Question' }]);
});

test('nothing is sent while the coach is off', async () => {
  const { store, coachRoute } = await createCoachStore();
  await store.dispatch(changeSetting('coachEnabled', false));

  await store.dispatch(askCoach('Question'));

  expect(coachRoute).not.toHaveBeenCalled();
});

test('nothing is sent for a guest whose imported settings have the coach on', async () => {
  const { store, services } = await createGuestStore();
  await store.dispatch(changeSetting('coachEnabled', true));

  await store.dispatch(askCoach('Question'));

  expect(services.fetch).not.toHaveBeenCalled();
});
