import { listMemorizedPages, replaceMemorizedPages } from './memorizedPages';
import { deleteEntries, saveEntries } from './revisionEntries';
import { createTestDatabase } from '../../../test/createTestDatabase';
import { buildEntry } from '../../../test/factories/buildEntry';
import { memorizedPages } from '../schema';

const FIRST_DATES = { addedAt: '2027-03-01', queueStartDate: '2027-03-01' };
const LATER_DATES = { addedAt: '2027-03-05', queueStartDate: '2027-03-06' };
const PAGE_582 = { page: 582, surahNumbers: [78] };
const PAGE_604 = { page: 604, surahNumbers: [112] };

async function createDatabaseWithPage604(recentDayCount = 14) {
  const { read, write } = await createTestDatabase();
  await write((scope) => replaceMemorizedPages(scope, [PAGE_604], FIRST_DATES), 1000);
  return {
    read,
    write,
    listPages: () => read((scope) => listMemorizedPages(scope, '2027-03-05', recentDayCount)),
  };
}

describe.each([1, 14])('listMemorizedPages with %i recent days', (recentDayCount) => {
  test('reports a page with no entry as new', async () => {
    const { listPages } = await createDatabaseWithPage604(recentDayCount);
    expect(await listPages()).toEqual([
      { ...PAGE_604, ...FIRST_DATES, lastRevisedDate: null, strength: 'new' },
    ]);
  });

  test('takes the strength from the latest entry before the date', async () => {
    const { write, listPages } = await createDatabaseWithPage604(recentDayCount);
    await write((scope) =>
      saveEntries(scope, [
        buildEntry({ page: 604, date: '2027-03-05', rating: 'strong' }),
        buildEntry({ page: 604, date: '2027-03-03', startedAt: 2, rating: 'weak' }),
        buildEntry({ page: 604, date: '2027-03-03', startedAt: 1, rating: 'okay' }),
        buildEntry({ page: 604, date: '2027-03-02', rating: 'okay' }),
      ]),
    );
    expect(await listPages()).toMatchObject([{ lastRevisedDate: '2027-03-03', strength: 'weak' }]);
  });

  test('ignores a deleted entry', async () => {
    const { write, listPages } = await createDatabaseWithPage604(recentDayCount);
    const entry = buildEntry({ page: 604 });
    await write((scope) => saveEntries(scope, [entry]));
    await write((scope) => deleteEntries(scope, [entry.id]));
    expect(await listPages()).toMatchObject([{ lastRevisedDate: null, strength: 'new' }]);
  });
});

describe('replaceMemorizedPages', () => {
  test('adds the marked pages and removes the others', async () => {
    const { write, listPages } = await createDatabaseWithPage604();
    await write((scope) => replaceMemorizedPages(scope, [PAGE_582], LATER_DATES));
    expect(await listPages()).toMatchObject([{ ...PAGE_582, ...LATER_DATES }]);
  });

  test('keeps the dates of a page whose surahs change', async () => {
    const { write, listPages } = await createDatabaseWithPage604();
    const wholePage = { page: 604, surahNumbers: [112, 113, 114] };
    await write((scope) => replaceMemorizedPages(scope, [wholePage], LATER_DATES));
    expect(await listPages()).toMatchObject([{ ...wholePage, ...FIRST_DATES }]);
  });

  test('does not rewrite an unchanged page', async () => {
    const { read, write } = await createDatabaseWithPage604();
    await write((scope) => replaceMemorizedPages(scope, [PAGE_604], LATER_DATES), 2000);
    expect(await read(({ db }) => db.select().from(memorizedPages))).toMatchObject([
      { updatedAt: 1000 },
    ]);
  });
});
