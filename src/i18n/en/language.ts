export const language = {
  title: 'Language',
  // Each language has its own name, so that its readers find it in either interface.
  names: { system: 'Phone’s language', en: 'English', ar: 'العربية' },
  restartMessage: 'Dawr will restart to change the language. Your pages and history are kept.',
  restart: 'Restart now',
} as const;
