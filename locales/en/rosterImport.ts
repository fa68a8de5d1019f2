export const rosterImport = {} as const;
