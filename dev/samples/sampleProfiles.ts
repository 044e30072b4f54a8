export interface SampleProfile {
  label: string;
  description: string;
  /** The memorized pages run from this one to the end of the Mushaf. */
  firstPage: number;
  cycleDays: number;
  /** The history ends yesterday, so today is still to be revised. */
  dayCount: number;
}

export const SAMPLE_PROFILES = {
  beginner: {
    label: 'Beginner',
    description: 'Five days of the last three pages',
    firstPage: 602,
    cycleDays: 3,
    dayCount: 5,
  },
  threeMonths: {
    label: 'Three months',
    description: 'Juz 29 and 30, with a pause',
    firstPage: 562,
    cycleDays: 7,
    dayCount: 92,
  },
  tenYears: {
    label: 'Ten years',
    description: 'A hafiz with about 77,000 entries',
    firstPage: 1,
    cycleDays: 30,
    dayCount: 3653,
  },
} satisfies Record<string, SampleProfile>;

export type SampleName = keyof typeof SAMPLE_PROFILES;
