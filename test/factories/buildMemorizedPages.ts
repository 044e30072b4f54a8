import type { MemorizedPage } from '../../src/domain/memorizedPages';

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
