import { fontNames } from '../theme/tokens';

// Saving the app for offline use downloads all of it, so that waits until the first screen has had the network.
const saveForOfflineAfterMs = 3000;

/** Fetches the first screen's fonts while the network is idle. Nothing waits for them. */
export function startPlatform(): Promise<void> {
  for (const name of [fontNames.icons, fontNames.serif]) document.fonts.load(`1rem ${name}`).catch(() => undefined);
  return Promise.resolve();
}

/** Tells screen readers which language to speak. */
export function showLanguage(language: string): void {
  document.documentElement.lang = language;
}

/** Removes the couple's names that an invite link's page shows while the app loads. */
export function uncoverApp(): void {
  document.getElementById('first-paint')?.remove();
  // Service workers exist only under HTTPS and on localhost.
  if (!('serviceWorker' in navigator)) return;
  setTimeout(
    () => void navigator.serviceWorker.register('/service-worker.js').catch(() => undefined),
    saveForOfflineAfterMs,
  );
}
