export const reciter = {} as const;
