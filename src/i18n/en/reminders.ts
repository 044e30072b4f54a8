export const reminders = {
  title: 'Daily reminder',
  description: 'Lists the day’s pages, unless you have already finished them',
  enable: 'Remind me',
  blocked: { label: 'Notifications are off', description: 'Allow them in your phone’s settings' },
  notification: {
    title: 'Today’s revision',
    body_one: '{{count, number}} page to revise: {{pages}}',
    body_other: '{{count, number}} pages to revise: {{pages}}',
  },
} as const;
