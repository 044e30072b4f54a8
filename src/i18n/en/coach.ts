export const coach = {
  privacy: 'Sees your progress. Never your voice or location.',
  guest: {
    title: 'Sign in to use the coach',
    message:
      'It can sum up your week and suggest what to revise first. Signing in keeps your pages and history.',
    signIn: 'Sign in',
  },
  off: {
    title: 'The coach is off',
    message: 'It uses AI to sum up your week and suggest what to revise first.',
    turnOn: 'Turn on the coach',
  },
  sharedData: {
    title: 'What the coach sees',
    heading: 'Sent only when you ask a question',
    memorizedPageCount: 'How many pages you have memorized',
    recentEntries:
      'Page, rating and time taken for each revision of the last {{days, number}} days',
    currentStreak: 'Your current streak',
    weakPages: 'Your weak pages',
    messages: 'The last {{messages, number}} messages of this chat',
    helpText: 'A fixed guide to how Dawr works',
    never: 'Never your e-mail address, location or recordings.',
  },
  empty: {
    title: 'How can I help?',
    message: 'The coach is an AI and can make mistakes. For religious rulings, ask a scholar.',
  },
  prompts: {
    week: 'How did my week go?',
    priority: 'What should I revise first?',
    schedule: 'How does the schedule work?',
  },
  composer: {
    label: 'Ask your coach',
    send: 'Send',
    tooLong_one: 'Shorten your question by {{count, number}} character.',
    tooLong_other: 'Shorten your question by {{count, number}} characters.',
  },
  thread: {
    today: 'Today',
    yesterday: 'Yesterday',
    user: 'Your question',
    assistant: 'The coach’s reply',
    openPage: 'Open page {{page, number}}',
    waiting: 'The coach is thinking',
    notAnswered: 'Not answered',
    edit: 'Edit',
  },
  status: {
    needsConnection: 'The coach needs a connection',
    unanswered: 'Your question is saved, but has no answer yet.',
    rateLimited: 'You’ve reached the question limit. You can ask again at {{time}}.',
    notConfigured: 'The coach is not set up on this server. The rest of Dawr works as usual.',
    questionTooLong: 'That question is too long for the coach. Tap Edit to shorten it.',
  },
  clear: {
    action: 'Clear chat',
    title: 'Clear this chat?',
    message: 'Its messages will be deleted from all your devices. Your revision history stays.',
    failed: 'The chat could not be cleared. Check that your phone has free space.',
  },
} as const;
