/** Returns the pages per day that cover `pageCount` pages in `cycleDays` days. */
export function getQuota(pageCount: number, cycleDays: number): number {
  return Math.max(1, Math.ceil(pageCount / cycleDays));
}

/** Returns the most pages that a day with `carriedCount` carried pages can have. */
export function getDayCapacity(quota: number, carriedCount: number): number {
  return Math.min(2 * quota, quota + carriedCount);
}
