import type { components } from '../../api/schema';
import { AudioError } from '../../domain/reciter/AudioError';
import { buildVerseTimings, type TimingsByVerseKey } from '../../domain/reciter/timings';
import { LOW_STORAGE_BYTES } from '../../domain/storage';
import type { FileLocation, FileStore } from '../../services/fileStore';
import type { Services } from '../../services/services';

export const AUDIO_CACHE_DIRECTORY: FileLocation = { root: 'cache', path: 'reciters' };

interface AudioKey {
  reciterId: number;
  page: number;
}

export interface PageAudio extends AudioKey {
  uri: string;
  timings: TimingsByVerseKey;
}

/** Lets playback join the download that a prefetch or an earlier tap started. */
const pendingDownloadsByUrl = new Map<string, Promise<void>>();

/** Returns the page's audio, after downloading what the cache lacks. Rejects with an `AudioError`. */
export async function cachePageAudio(
  { apiUrl, fileStore }: Pick<Services, 'apiUrl' | 'fileStore'>,
  key: AudioKey,
): Promise<PageAudio> {
  const { audioFile, timingsFile } = getCacheFiles(key);
  const url = `${apiUrl}/audio/${key.reciterId}/${key.page}`;
  const [uri] = await Promise.all([
    cacheFile(fileStore, url, audioFile),
    cacheFile(fileStore, `${url}/timings`, timingsFile),
  ]);
  try {
    const { segments }: components['schemas']['PageTimings'] = JSON.parse(
      await fileStore.readText(timingsFile),
    );
    return { ...key, uri, timings: buildVerseTimings(segments) };
  } catch (cause) {
    await evictPageAudio(fileStore, key);
    throw new AudioError('unplayable', { cause });
  }
}

export async function isPageAudioCached(fileStore: FileStore, key: AudioKey): Promise<boolean> {
  const files = Object.values(getCacheFiles(key));
  const sizes = await Promise.all(files.map((file) => fileStore.getFileSize(file)));
  return !sizes.includes(null);
}

export async function evictPageAudio(fileStore: FileStore, key: AudioKey): Promise<void> {
  await Promise.all(Object.values(getCacheFiles(key)).map((file) => fileStore.deleteFile(file)));
}

function getCacheFiles({ reciterId, page }: AudioKey) {
  const { root, path } = AUDIO_CACHE_DIRECTORY;
  return {
    audioFile: { root, path: `${path}/${reciterId}/${page}.mp3` },
    timingsFile: { root, path: `${path}/${reciterId}/${page}.json` },
  };
}

/** Returns the URI of `file`, after downloading it from `url` if it does not exist. */
async function cacheFile(fileStore: FileStore, url: string, file: FileLocation): Promise<string> {
  const cachedUri = await fileStore.findUri(file);
  if (cachedUri) return cachedUri;

  const download =
    pendingDownloadsByUrl.get(url) ??
    downloadFile(fileStore, url, file).finally(() => pendingDownloadsByUrl.delete(url));
  pendingDownloadsByUrl.set(url, download);
  await download;

  const uri = await fileStore.findUri(file);
  if (!uri) throw new AudioError('unplayable');
  return uri;
}

async function downloadFile(fileStore: FileStore, url: string, file: FileLocation): Promise<void> {
  const { status } = await fileStore.download(url, file).catch((cause) => {
    const isDiskFull = fileStore.getFreeBytes() < LOW_STORAGE_BYTES;
    throw new AudioError(isDiskFull ? 'diskFull' : 'offline', { cause });
  });
  if (status !== 200) throw new AudioError(status === 404 ? 'pageMissing' : 'serverError');
}
