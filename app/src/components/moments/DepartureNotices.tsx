export function DepartureNotices() {
  return null;
}
