export const dataTransfer = {} as const;
