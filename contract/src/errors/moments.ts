export const momentsErrors = {} as const;
