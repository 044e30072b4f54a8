import { parseVerseKey } from '../../src/domain/mushaf/verseKey';
import type { AudioSegment } from '../../src/domain/reciter/timings';
import { getBundledPage } from '../../src/mushaf/bundledPages';

export const SEGMENT_DURATION_MS = 1000;

export function buildSegments(page: number): AudioSegment[] {
  return getBundledPage(page)
    .verses.flatMap(({ verseKey }) => {
      const { surahNumber, ayahNumber } = parseVerseKey(verseKey);
      const hasBasmala = ayahNumber === 1 && surahNumber !== 1 && surahNumber !== 9;
      const kinds: AudioSegment['kind'][] = hasBasmala ? ['basmala', 'ayah'] : ['ayah'];
      return kinds.map((kind) => ({ kind, verseKey }));
    })
    .map((segment, index) => ({
      ...segment,
      startMs: index * SEGMENT_DURATION_MS,
      endMs: (index + 1) * SEGMENT_DURATION_MS,
    }));
}

/** Serves the reciter routes. */
export class FakeAudioServer {
  reciters = [
    { id: 1, name: 'First reciter' },
    { id: 2, name: 'Second reciter' },
  ];
  missingPages: number[] = [];
  fault: 'offline' | 'serverError' | null = null;
  readonly requests: Request[] = [];

  get requestedPaths() {
    return this.requests.map(({ url }) => url.replace('http://localhost', ''));
  }

  readonly fetch: typeof fetch = async (input, init) => {
    if (this.fault === 'offline') throw new TypeError('Network request failed');
    if (this.fault === 'serverError') return new Response('Bad gateway', { status: 502 });
    const request = new Request(input, init);
    this.requests.push(request);

    const [, resource, reciterId, page, subresource] = new URL(request.url).pathname.split('/');
    if (resource === 'reciters') return Response.json({ reciters: this.reciters });
    const hasReciter = this.reciters.some(({ id }) => id === Number(reciterId));
    if (!hasReciter || this.missingPages.includes(Number(page))) {
      return new Response(null, { status: 404 });
    }
    return subresource === 'timings'
      ? Response.json({ segments: buildSegments(Number(page)) })
      : new Response('mp3 frames');
  };
}
