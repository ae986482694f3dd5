export const hasDevanagari = (text: string): boolean => /[\u0900-\u097F]/.test(text);
