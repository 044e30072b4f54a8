export const reminders = {
  title: 'Daily reminder',
  description: 'It names the day’s pages, and stays quiet once you have finished them',
  enable: 'Remind me',
} as const;
