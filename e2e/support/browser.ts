import { chromium, type Browser } from 'playwright-core';
import which from 'which';

const browserNames = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

/** Starts the Chromium at CHROMIUM_PATH, else the one on PATH, else the installed Google Chrome. */
export function launchChromium(extraArgs: string[] = []): Promise<Browser> {
  const executablePath =
    process.env.CHROMIUM_PATH ?? browserNames.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  return chromium.launch({
    ...(executablePath ? { executablePath } : { channel: 'chrome' }),
    args: [
      '--disable-gpu',
      '--disable-quic',
      '--disable-background-networking',
      '--disable-component-update',
      ...extraArgs,
    ],
  });
}
