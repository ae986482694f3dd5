// expo-localization would also work out number formats, which slows the start.
export const phoneLanguages = (): string[] => navigator.languages.map((tag) => tag.split('-')[0] ?? tag);
