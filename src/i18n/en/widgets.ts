export const widgets = {
  ratio: '{{doneCount, number}}/{{assignedCount, number}}',
  count_one: '{{doneCount, number}} of {{count, number}} page',
  count_other: '{{doneCount, number}} of {{count, number}} pages',
  revision: 'Today’s revision',
  nextPage: 'Next page',
  allDone: 'All done',
  nothingDue: 'Nothing due',
  paused: 'Paused',
  openApp: 'Open Dawr',
  openAppReason: 'to see today’s revision',
} as const;
