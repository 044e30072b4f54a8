export const memorized = {} as const;
