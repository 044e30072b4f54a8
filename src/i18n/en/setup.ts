export const setup = {
  title: 'What have you memorized?',
  subtitle: 'Tap a juz, a surah or single pages',
  emptySelection: 'Mark at least one page',
} as const;
