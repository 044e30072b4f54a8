export const pageGrid = {
  juzTab: 'Juz',
  surahTab: 'Surah',
  wholeQuran: 'Whole Qur’an',
  goToJuz: 'Go to juz {{juz, number}}',
  allPages_one: 'All {{count, number}} page',
  allPages_other: 'All {{count, number}} pages',
  somePages_one: '{{markedCount, number}} of {{count, number}} page',
  somePages_other: '{{markedCount, number}} of {{count, number}} pages',
  pageRange: 'Pages {{firstPage, number}}–{{lastPage, number}}',
  search: {
    label: 'Search surahs',
    placeholder: 'Surah name or number',
    emptyTitle: 'No surah found',
    emptyMessage: 'Try another spelling, the Arabic name or the surah’s number.',
  },
} as const;
