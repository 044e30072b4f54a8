export const settings = { revision: 'Revision' } as const;
