import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import type { Page } from 'playwright-core';
import sharp from 'sharp';
import { expect } from 'vitest';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

interface Recorded {
  shares: { text?: string; name: string; dataUrl: string; duringTap: boolean }[];
  windows: string[];
  /** How the next share sheets end. */
  ending: 'share' | 'AbortError' | 'NotAllowedError';
}

declare global {
  var recorded: Recorded;
}

function installStandIns(canShareFiles: boolean): void {
  globalThis.recorded = { shares: [], windows: [], ending: 'share' };
  window.open = (url) => (recorded.windows.push(String(url)), null);
  const share = async ({ text, files = [] }: ShareData) => {
    if (recorded.ending !== 'share') throw new DOMException('', recorded.ending);
    const duringTap = navigator.userActivation.isActive;
    for (const file of files) {
      const reader = new FileReader();
      reader.readAsDataURL(file);
      await new Promise((resolve) => (reader.onload = resolve));
      recorded.shares.push({ text, name: file.name, dataUrl: reader.result as string, duringTap });
    }
  };
  for (const name of ['share', 'canShare']) Reflect.deleteProperty(Navigator.prototype, name);
  if (canShareFiles) Object.assign(navigator, { share, canShare: () => true });
}

/** Stands in for the share sheet and for new windows from the next page load on, so that no test opens a real chat. */
export async function recordSharing(page: Page, { canShareFiles = true } = {}) {
  await page.addInitScript(installStandIns, canShareFiles);
  const count = () => page.evaluate(() => recorded.shares.length);
  return {
    count,
    windows: () => page.evaluate(() => recorded.windows),
    endSheetsWith: (ending: Recorded['ending']) => page.evaluate((next) => void (recorded.ending = next), ending),
    /** The oldest share that no earlier call has returned. */
    async next() {
      await expect.poll(count).toBeGreaterThan(0);
      const { dataUrl, ...share } = await page.evaluate(() => recorded.shares.shift()!);
      return { ...share, png: Buffer.from(dataUrl.split(',')[1] ?? '', 'base64') };
    },
  };
}

// The app's own decoder, which would otherwise be fetched from a CDN.
const decoder = await readFile(createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm'));
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(decoder).buffer } });

/** The card's QR after a messenger has had its way: at most 1600 on the long side, as a rough JPEG. */
export async function qrAfterMessenger(png: Buffer): Promise<string | undefined> {
  const jpeg = await sharp(png).resize(1600, 1600, { fit: 'inside' }).jpeg({ quality: 60 }).toBuffer();
  return (await readBarcodes(jpeg, { formats: ['QRCode'] }))[0]?.text;
}
