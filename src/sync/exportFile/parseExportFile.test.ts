import { parseExportFile } from './parseExportFile';
import fixture from '../../../test/fixtures/version-0.1.0/export.json';

const validText = JSON.stringify(fixture);

const parseText = (text: string) =>
  parseExportFile({ sizeBytes: text.length, readText: async () => text });

function replaceField(table: keyof typeof fixture.tables, field: string, value: unknown) {
  const row = { ...fixture.tables[table][0], [field]: value };
  return JSON.stringify({ ...fixture, tables: { ...fixture.tables, [table]: [row] } });
}

test.each([
  ['a byte order mark', `\ufeff${validText}`],
  ['indentation and CRLF', JSON.stringify(fixture, null, '\t').replaceAll('\n', '\r\n')],
  ['an unknown field', JSON.stringify({ ...fixture, note: 'old phone' })],
  ['upper-case IDs', validText.replace(/[\da-f-]{36}/g, (id) => id.toUpperCase())],
])('a file with %s has the same rows', async (_name, text) => {
  expect(await parseText(text)).toEqual(await parseText(validText));
});

test.each([
  ['an empty file', '', 'foreign'],
  ['a spreadsheet', 'page,date\n582,2027-01-08', 'foreign'],
  ['JSON null', 'null', 'foreign'],
  ["another app's export", '{"format":"other","version":9}', 'foreign'],
  ['a truncated file', validText.slice(0, -20), 'incomplete'],
  ['a later version', '{"format":"dawr-export","version":2}', 'newerVersion'],
  ['a file without tables', '{"format":"dawr-export","version":1}', 'invalidValue'],
])('%s is refused', async (_name, text, kind) => {
  await expect(parseText(text)).rejects.toMatchObject({ problem: { kind } });
});

test.each([
  ['revisionEntries', 'page', 605],
  ['revisionEntries', 'date', '2027-02-30'],
  ['revisionEntries', 'id', '../recording'],
  ['revisionEntries', 'durationSec', 1.5],
  ['revisionEntries', 'updatedAt', Number.MAX_SAFE_INTEGER],
  ['scheduleDays', 'date', '0001-01-01'],
  ['memorizedPages', 'addedAt', undefined],
  ['memorizedPages', 'surahNumbers', []],
  ['memorizedPages', 'surahNumbers', [18]],
  ['settings', 'key', 'latitude'],
  ['settings', 'value', 0],
] as const)('an invalid %s.%s of %j is named', async (table, field, value) => {
  await expect(parseText(replaceField(table, field, value))).rejects.toMatchObject({
    problem: { kind: 'invalidValue', path: `tables.${table}.0.${field}` },
  });
});

test.each([
  ['coachMessages', 'text', 'a'.repeat(8001)],
  ['revisionEntries', 'mistakes', Array(256).fill({ verseKey: '78:1', wordIndex: 0 })],
] as const)('a %s.%s that is too long to sync is named', async (table, field, value) => {
  await expect(parseText(replaceField(table, field, value))).rejects.toMatchObject({
    problem: { path: `tables.${table}.0.${field}` },
  });
});

test('a file over 100 MB is refused without being read', async () => {
  const readText = jest.fn();
  await expect(parseExportFile({ sizeBytes: 100_000_001, readText })).rejects.toMatchObject({
    problem: { kind: 'tooLarge' },
  });
  expect(readText).not.toHaveBeenCalled();
});

test('a file that cannot be decoded is unreadable', async () => {
  const readText = () => Promise.reject(new Error('The text encoding is unknown'));
  await expect(parseExportFile({ sizeBytes: 1, readText })).rejects.toMatchObject({
    problem: { kind: 'unreadable' },
  });
});
