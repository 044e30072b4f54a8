import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

/** iOS moves both roots when it updates the app, so store a location's `path` and never its URI. */
export interface FileLocation {
  /** The system may delete files under `cache` when storage is low. */
  root: 'document' | 'cache';
  path: string;
}

export interface TransferOptions {
  headers?: Record<string, string>;
  signal?: AbortSignal;
}

export interface PickedFile {
  sizeBytes: number;
  readText(): Promise<string>;
}

/** Each write creates the missing directories, and replaces an existing file. */
export interface FileStore {
  /** Returns the URI for the player or the share sheet, or `null` if there is no such file. */
  findUri(file: FileLocation): Promise<string | null>;
  readText(file: FileLocation): Promise<string>;
  /** Returns the file's URI. */
  writeText(file: FileLocation, text: string): Promise<string>;
  /** Returns the copy's URI. */
  copyFile(sourceUri: string, destination: FileLocation): Promise<string>;
  moveFile(sourceUri: string, destination: FileLocation): Promise<void>;
  /** Does nothing if there is no such file. */
  deleteFile(file: FileLocation): Promise<void>;
  /** Does nothing if there is no such directory. */
  deleteDirectory(directory: FileLocation): Promise<void>;
  /** Returns the file's bytes, or `null` if there is no such file. */
  getFileSize(file: FileLocation): Promise<number | null>;
  /** Returns the total bytes of the files under `directory`, or 0 if it does not exist. */
  getDirectorySize(directory: FileLocation): Promise<number>;
  /** Returns an empty list if there is no such directory. */
  listFileNames(directory: FileLocation): Promise<string[]>;
  getFreeBytes(): number;
  /**
   * `destination` is written only with the complete body of a 200 response.
   * Rejects on a network failure, an abort or a failed write.
   */
  download(
    url: string,
    destination: FileLocation,
    options?: TransferOptions,
  ): Promise<{ status: number }>;
  /** Sends `file` as the body of a PUT. Rejects on a network failure, an abort or a missing file. */
  upload(
    file: FileLocation,
    url: string,
    options?: TransferOptions,
  ): Promise<{ status: number; body: string }>;
  /** Opens the system's file picker. Returns `null` if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}

/** Both platforms report a download's HTTP status only in the error's message. */
const DOWNLOAD_STATUS_PATTERN = /response has status:? (\d{3})/;

const getFile = ({ root, path }: FileLocation) => new File(Paths[root], path);
const getDirectory = ({ root, path }: FileLocation) => new Directory(Paths[root], path);

function prepareDestination(location: FileLocation): File {
  const file = getFile(location);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const deviceFileStore: FileStore = {
  async findUri(location) {
    const file = getFile(location);
    return file.exists ? file.uri : null;
  },

  readText: (location) => getFile(location).text(),

  async writeText(location, text) {
    const file = prepareDestination(location);
    file.write(text);
    return file.uri;
  },

  async copyFile(sourceUri, destination) {
    const file = prepareDestination(destination);
    await new File(sourceUri).copy(file, { overwrite: true });
    return file.uri;
  },

  async moveFile(sourceUri, destination) {
    await new File(sourceUri).move(prepareDestination(destination), { overwrite: true });
  },

  deleteFile: async (location) => deleteIfPresent(getFile(location)),
  deleteDirectory: async (location) => deleteIfPresent(getDirectory(location)),

  async getFileSize(location) {
    const file = getFile(location);
    return file.exists ? file.size : null;
  },

  async getDirectorySize(location) {
    const directory = getDirectory(location);
    return directory.exists ? (directory.size ?? 0) : 0;
  },

  async listFileNames(location) {
    const directory = getDirectory(location);
    return directory.exists ? directory.list().map(({ name }) => name) : [];
  },
  getFreeBytes: () => Paths.availableDiskSpace,

  async download(url, destination, options) {
    // Android streams into the target file, and leaves it incomplete after a failure.
    const partial: FileLocation = { root: 'cache', path: `downloads/${randomUUID()}` };
    try {
      const file = await File.downloadFileAsync(url, prepareDestination(partial), options);
      await deviceFileStore.moveFile(file.uri, destination);
      return { status: 200 };
    } catch (error) {
      deleteIfPresent(getFile(partial));
      const status = DOWNLOAD_STATUS_PATTERN.exec(String(error))?.[1];
      if (status === undefined) throw error;
      return { status: Number(status) };
    }
  },

  // An iOS background session would wait for a connection instead of rejecting.
  upload: (location, url, options) =>
    getFile(location).upload(url, { ...options, httpMethod: 'PUT', sessionType: 'foreground' }),

  async pickFile() {
    // Messaging apps often drop a file's MIME type, so a filter would hide valid files.
    const { result: file } = await File.pickFileAsync({ mimeTypes: ['*/*'] });
    return file && { sizeBytes: file.size, readText: () => file.text() };
  },
};
