export const cycle = {
  title: 'Cycle length',
  description: 'Days to revise all your pages once',
  every_one: 'Every day',
  every_other: 'Every {{count, number}} days',
  decrease: 'One day shorter',
  increase: 'One day longer',
  heavyQuota_one: '{{count, number}} page a day is a lot to keep up.',
  heavyQuota_other: '{{count, number}} pages a day is a lot to keep up.',
  useSuggestion_one: 'Use {{count, number}} day',
  useSuggestion_other: 'Use {{count, number}} days',
} as const;
