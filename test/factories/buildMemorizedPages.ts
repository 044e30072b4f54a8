import type { MemorizedPage } from '../../src/domain/memorizedPages';

export function listPageRange(firstPage: number, lastPage: number): number[] {
  return Array.from({ length: lastPage - firstPage + 1 }, (_, index) => firstPage + index);
}

export function buildMemorizedPages(
  pages: number[],
  overrides: Partial<MemorizedPage> = {},
): MemorizedPage[] {
  return pages.map((page) => ({
    page,
    surahNumbers: [],
    addedAt: '2027-03-01',
    queueStartDate: '2027-03-01',
    lastRevisedDate: null,
    strength: 'new',
    ...overrides,
  }));
}
