import type {
  FileLocation,
  FileStore,
  PickedFile,
  TransferOptions,
} from '../../src/services/fileStore';

const getUri = ({ root, path }: FileLocation) => `file:///${root}/${path}`;

/** Holds each file as text, and transfers files through `fetch`. */
export class InMemoryFileStore implements FileStore {
  readonly contentsByUri = new Map<string, string>();
  isDiskFull = false;
  /** The result of `pickFile`. */
  pickedFile: PickedFile | null = null;

  constructor(private readonly fetch: typeof globalThis.fetch) {}

  async findUri(file: FileLocation) {
    return this.contentsByUri.has(getUri(file)) ? getUri(file) : null;
  }

  async readText(file: FileLocation) {
    return this.readUri(getUri(file));
  }

  async writeText(file: FileLocation, text: string) {
    if (this.isDiskFull) throw new Error('No space left on device');
    this.contentsByUri.set(getUri(file), text);
    return getUri(file);
  }

  async copyFile(sourceUri: string, destination: FileLocation) {
    return this.writeText(destination, this.readUri(sourceUri));
  }

  async moveFile(sourceUri: string, destination: FileLocation) {
    await this.copyFile(sourceUri, destination);
    this.contentsByUri.delete(sourceUri);
  }

  async deleteFile(file: FileLocation) {
    this.contentsByUri.delete(getUri(file));
  }

  async deleteDirectory(directory: FileLocation) {
    this.listUris(directory).forEach((uri) => this.contentsByUri.delete(uri));
  }

  async getFileSize(file: FileLocation) {
    return this.contentsByUri.get(getUri(file))?.length ?? null;
  }

  async getDirectorySize(directory: FileLocation) {
    return this.listUris(directory).reduce((size, uri) => size + this.readUri(uri).length, 0);
  }

  async listFileNames(directory: FileLocation) {
    return this.listUris(directory).map((uri) => uri.replace(`${getUri(directory)}/`, ''));
  }

  getFreeBytes() {
    return this.isDiskFull ? 0 : Number.MAX_SAFE_INTEGER;
  }

  async download(url: string, destination: FileLocation, options?: TransferOptions) {
    const response = await this.fetch(new Request(url, options));
    if (response.ok) await this.writeText(destination, await response.text());
    return { status: response.status };
  }

  async upload(file: FileLocation, url: string, options?: TransferOptions) {
    const body = await this.readText(file);
    const response = await this.fetch(new Request(url, { ...options, method: 'PUT', body }));
    return { status: response.status, body: await response.text() };
  }

  async pickFile() {
    return this.pickedFile;
  }

  readUri(uri: string): string {
    const content = this.contentsByUri.get(uri);
    if (content === undefined) throw new Error(`File ${uri} does not exist`);
    return content;
  }

  private listUris(directory: FileLocation): string[] {
    return [...this.contentsByUri.keys()].filter((uri) => uri.startsWith(`${getUri(directory)}/`));
  }
}
