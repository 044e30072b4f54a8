import type { MemorizedPage, Strength } from '../memorizedPages';

export const STRENGTHS: readonly Strength[] = ['strong', 'okay', 'weak', 'new'];

export function countStrengths(strengths: readonly Strength[]): Record<Strength, number> {
  const counts = { strong: 0, okay: 0, weak: 0, new: 0 };
  for (const strength of strengths) counts[strength] += 1;
  return counts;
}

/** Returns the weak pages, least recently revised first. Ties keep the order of `pages`. */
export function listWeakPages(pages: MemorizedPage[]): MemorizedPage[] {
  const getRevisionTime = (page: MemorizedPage) => Date.parse(page.lastRevisedDate ?? page.addedAt);
  return pages
    .filter(({ strength }) => strength === 'weak')
    .sort((first, second) => getRevisionTime(first) - getRevisionTime(second));
}
