export const weddingDayErrors = {} as const;
