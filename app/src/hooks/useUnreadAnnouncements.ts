export function useUnreadAnnouncements(): number {
  return 0;
}
