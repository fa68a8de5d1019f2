export const scorebook = {} as const;
