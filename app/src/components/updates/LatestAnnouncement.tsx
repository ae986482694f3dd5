export function LatestAnnouncement() {
  return null;
}
