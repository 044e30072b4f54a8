export const settings = {
  revision: 'Revision',
  storageUnreadable: 'The space in use could not be checked.',
} as const;
