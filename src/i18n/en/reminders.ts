export const reminders = {
  title: 'Daily reminder',
  description: 'It names the day’s pages, and stays quiet once you have finished them',
  enable: 'Remind me',
  blocked: { label: 'Notifications are off', description: 'Allow them in your phone’s settings' },
  notification: {
    title: 'Today’s revision',
    body_one: '{{count, number}} page to revise: {{pages}}',
    body_other: '{{count, number}} pages to revise: {{pages}}',
  },
} as const;
