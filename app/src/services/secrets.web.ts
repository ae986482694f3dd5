export const readSecret = (name: string): string | null => localStorage.getItem(name);
export const writeSecret = (name: string, value: string): void => localStorage.setItem(name, value);
