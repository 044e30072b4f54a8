export const formats = {
  // date-fns patterns.
  date: {
    weekdayDayMonth: 'EEEE, d MMMM',
    shortWeekdayDayMonth: 'EEE, d MMMM',
    dayMonth: 'd MMM',
    dayMonthYear: 'd MMM yyyy',
    monthYear: 'LLLL yyyy',
    shortMonth: 'LLL',
    year: 'yyyy',
    shortWeekdayShortMonth: 'EEE d MMM',
    weekday: 'EEEE',
    weekdayInitial: 'EEEEE',
    time: 'HH:mm',
    twelveHourTime: 'h:mm\u00a0aaa',
  },
  listSeparator: ', ',
  detailSeparator: ' · ',
  durationSeparator: ' ',
  denominator: '/ {{total, number}}',
  seconds: '{{seconds, number}} s',
  minutes: '{{minutes, number}} min',
  hours: '{{hours, number}} h',
} as const;
