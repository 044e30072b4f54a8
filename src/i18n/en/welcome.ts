export const welcome = {
  tagline: 'Keep the Qur’an you have memorized',
  plan: 'A daily plan from the pages you know',
  missedDays: 'Miss a day and the plan adjusts',
  offline: 'The whole Mushaf offline. No ads.',
  continueAsGuest: 'Continue as guest',
} as const;
