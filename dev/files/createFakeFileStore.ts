import type { FileLocation, FileStore, PickedFile } from '../../src/services/fileStore';

const DATABASE_NAME = 'files';
const STORE_NAME = 'blobs';

const getKey = ({ root, path }: FileLocation) => `${root}/${path}`;
const getKeyRange = (directory: FileLocation) =>
  IDBKeyRange.bound(`${getKey(directory)}/`, `${getKey(directory)}/\uffff`);

/** The fragment gives the URI a file name, as a phone's file URI has. */
const createUri = (blob: Blob, { path }: FileLocation) => `${URL.createObjectURL(blob)}#/${path}`;

function waitForResult<Result>(request: IDBRequest<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

/** Keeps files in the browser's IndexedDB, so they survive a reload. */
export function createFakeFileStore(): FileStore {
  const openRequest = indexedDB.open(DATABASE_NAME);
  openRequest.onupgradeneeded = () => openRequest.result.createObjectStore(STORE_NAME);
  const database = waitForResult(openRequest);

  async function runRequest<Result>(createRequest: (store: IDBObjectStore) => IDBRequest<Result>) {
    const transaction = (await database).transaction(STORE_NAME, 'readwrite');
    return waitForResult(createRequest(transaction.objectStore(STORE_NAME)));
  }

  const findBlob = (file: FileLocation) =>
    runRequest<Blob | undefined>((store) => store.get(getKey(file)));

  async function readBlob(file: FileLocation): Promise<Blob> {
    const blob = await findBlob(file);
    if (!blob) throw new Error(`File ${getKey(file)} does not exist`);
    return blob;
  }

  async function writeBlob(file: FileLocation, blob: Blob): Promise<string> {
    await runRequest((store) => store.put(blob, getKey(file)));
    return createUri(blob, file);
  }

  async function copyFile(sourceUri: string, destination: FileLocation): Promise<string> {
    const response = await fetch(sourceUri);
    return writeBlob(destination, await response.blob());
  }

  return {
    async findUri(file) {
      const blob = await findBlob(file);
      return blob ? createUri(blob, file) : null;
    },
    readText: async (file) => (await readBlob(file)).text(),
    writeText: (file, text) => writeBlob(file, new Blob([text])),
    copyFile,
    async moveFile(sourceUri, destination) {
      await copyFile(sourceUri, destination);
      URL.revokeObjectURL(sourceUri);
    },
    deleteFile: (file) => runRequest((store) => store.delete(getKey(file))),
    deleteDirectory: (directory) => runRequest((store) => store.delete(getKeyRange(directory))),
    getFileSize: async (file) => (await findBlob(file))?.size ?? null,
    async getDirectorySize(directory) {
      const blobs = await runRequest<Blob[]>((store) => store.getAll(getKeyRange(directory)));
      return blobs.reduce((size, blob) => size + blob.size, 0);
    },
    async listFileNames(directory) {
      const keys = await runRequest((store) => store.getAllKeys(getKeyRange(directory)));
      return keys.map((key) => String(key).replace(`${getKey(directory)}/`, ''));
    },
    getFreeBytes: () => Number.MAX_SAFE_INTEGER,
    async download(url, destination, options) {
      const response = await fetch(url, { ...options, cache: 'no-store' });
      if (response.ok) await writeBlob(destination, await response.blob());
      return { status: response.status };
    },
    async upload(file, url, options) {
      const response = await fetch(url, { ...options, method: 'PUT', body: await readBlob(file) });
      return { status: response.status, body: await response.text() };
    },
    pickFile,
  };
}

function pickFile(): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(file ? { sizeBytes: file.size, readText: () => file.text() } : null);
    };
    input.click();
  });
}
