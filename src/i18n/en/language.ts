export const language = {
  title: 'Language',
  // Each language has its own name, so that its readers find it in either interface.
  names: { system: 'Phone’s language', en: 'English', ar: 'العربية' },
  restartMessage: 'Dawr restarts to change its language. Your pages and history stay as they are.',
  restart: 'Restart now',
} as const;
