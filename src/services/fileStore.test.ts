import { File } from 'expo-file-system';

import { deviceFileStore } from './fileStore';

const mockFileUris = new Set<string>();

jest.mock('expo-crypto', () => ({ randomUUID: () => 'partial' }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache', document: 'file:///document' },
  File: class {
    static downloadFileAsync = jest.fn();
    parentDirectory = { create() {} };
    uri: string;

    constructor(...parts: string[]) {
      this.uri = parts.join('/');
    }
    get exists() {
      return mockFileUris.has(this.uri);
    }
    delete() {
      mockFileUris.delete(this.uri);
    }
    move(destination: { uri: string }) {
      this.delete();
      mockFileUris.add(destination.uri);
    }
  },
}));

/** Downloads as Android does: the target file exists before the body is complete. */
function downloadFile(failure?: string) {
  mockFileUris.clear();
  jest.mocked(File.downloadFileAsync).mockImplementation(async (_url, target) => {
    mockFileUris.add(target.uri);
    if (failure) throw new Error(`Unable to download a file: ${failure}`);
    return target as File;
  });
  return deviceFileStore.download('http://localhost/audio/1/1', { root: 'cache', path: '1.mp3' });
}

test('a complete download is moved to its destination', async () => {
  await downloadFile();

  expect([...mockFileUris]).toEqual(['file:///cache/1.mp3']);
});

test('a partial download leaves no file', async () => {
  await expect(downloadFile('unexpected end of stream')).rejects.toThrow('end of stream');

  expect([...mockFileUris]).toEqual([]);
});

test.each([
  ['Android', 'response has status: 404'],
  ['iOS', 'response has status 404'],
])('the HTTP status is read from the error on %s', async (_platform, failure) => {
  expect(await downloadFile(failure)).toEqual({ status: 404 });
});
