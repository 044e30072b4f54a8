import { getQuota } from './quota';

const QUOTA_THRESHOLD = 40;
/** About one juz a day. */
const SUGGESTED_QUOTA = 21;
const COMMON_CYCLE_DAYS = [3, 7, 10, 14, 21, 30];

/** Returns a longer cycle if the quota is over 40 pages a day; otherwise `null`. */
export function suggestCycleDays(pageCount: number, cycleDays: number): number | null {
  if (getQuota(pageCount, cycleDays) <= QUOTA_THRESHOLD) return null;
  return COMMON_CYCLE_DAYS.find((days) => getQuota(pageCount, days) <= SUGGESTED_QUOTA) ?? null;
}
