import { toInstant } from '../../src/domain/dates';
import type { Mistake, Rating, RevisionEntry } from '../../src/domain/entries';
import type { MemorizedPage } from '../../src/domain/memorizedPages';
import type { ScheduleDay } from '../../src/domain/schedule/types';
import { surahs } from '../../src/mushaf/pageIndex';

const TYPICAL_DURATION_SEC = { strong: 80, okay: 105, weak: 150 };
const ENTRY_INTERVAL_MS = 4 * 60_000;

/** A simulated memorizer. Its choices are the same on every run. */
export class SampleUser {
  private randomState = 20270108;
  private entryCount = 0;

  /** Entry IDs are `uuid` with a counter as its last group, so they are inserted in index order. */
  constructor(private readonly uuid: string) {}

  /** Returns the day's entries. The user usually finishes it, and sometimes adds an extra page. */
  reviseDay(day: ScheduleDay, pages: MemorizedPage[], canMissDay: boolean): RevisionEntry[] {
    const outcome = this.drawNumber();
    if (outcome < 0.03 && canMissDay) return [];

    const revisedPages = [...day.assignedPages];
    if (outcome < 0.15) revisedPages.splice(Math.ceil(revisedPages.length / 2));
    if (outcome > 0.7) revisedPages.push(pages[Math.floor(this.drawNumber() * pages.length)]!.page);

    const startTime = toInstant(day.date, '06:40');
    return revisedPages.map((page, index) => {
      const rating = this.drawRating(page);
      return {
        id: this.uuid.slice(0, -12) + String((this.entryCount += 1)).padStart(12, '0'),
        page,
        date: day.date,
        startedAt: startTime + index * ENTRY_INTERVAL_MS,
        durationSec: Math.round(TYPICAL_DURATION_SEC[rating] * (0.8 + 0.4 * this.drawNumber())),
        rating,
        recordingId: null,
        mistakes:
          rating === 'strong'
            ? []
            : listPossibleMistakes(page).filter(() => this.drawNumber() < 0.5),
      };
    });
  }

  private drawRating(page: number): Rating {
    const isDifficultPage = page % 16 === 14;
    const score = this.drawNumber() * (isDifficultPage ? 0.06 : 1);
    if (score < 0.035) return 'weak';
    return score < 0.3 ? 'okay' : 'strong';
  }

  /** Returns a number between 0 and 1, from the Park–Miller generator. */
  private drawNumber(): number {
    this.randomState = (this.randomState * 48_271) % 2_147_483_647;
    return this.randomState / 2_147_483_647;
  }
}

/** The page index locates only the first and the last ayah of each surah. */
function listPossibleMistakes(page: number): Mistake[] {
  const verseKeys = [
    ...surahs
      .filter((surah) => surah.lastPage === page)
      .map((surah) => `${surah.number}:${surah.ayahCount}`),
    ...surahs.filter((surah) => surah.firstPage === page).map((surah) => `${surah.number}:1`),
  ];
  return verseKeys.map((verseKey) => ({ verseKey, wordIndex: 0 }));
}
