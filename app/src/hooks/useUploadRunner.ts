export function useUploadRunner(): void {}
