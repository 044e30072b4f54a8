export const formats = {
  // date-fns patterns.
  date: {
    weekdayDayMonth: 'EEEE، d MMMM',
    shortWeekdayDayMonth: 'EEEE d MMMM',
    dayMonth: 'd MMMM',
    dayMonthYear: 'd MMMM yyyy',
    monthYear: 'LLLL yyyy',
    shortMonth: 'LLLL',
    year: 'yyyy',
    shortWeekdayShortMonth: 'EEEE d MMMM',
    weekday: 'EEEE',
    weekdayInitial: 'EEEEE',
    time: 'HH:mm',
    twelveHourTime: 'h:mm\u00a0a',
  },
  listSeparator: '، ',
  // A middle dot would read as the Arabic-Indic digit zero, and a bar as the digit one.
  detailSeparator: ' – ',
  durationSeparator: ' و ',
  denominator: 'من {{total, number}}',
  // After a time or a page, a dash would read as a range.
  withDuration: '{{text}} ({{duration}})',
  seconds: '{{seconds, number}} ث',
  minutes: '{{minutes, number}} د',
  hours: '{{hours, number}} س',
};
