import { resolve } from 'node:path';
import type { BrowserContextOptions, Page } from 'playwright-core';
import { afterAll } from 'vitest';
import { startTestServer, type TestAccount, type TestHost } from '../../server/test/support';
import { launchChromium } from './browser';
import { openPhone } from './phone';

type SiteOptions = Parameters<typeof startTestServer>[0] & { chromiumArgs?: string[] };

/** The real server with the web build, and a browser: `const site = await siteForFile()` at the top of a test file. */
export async function siteForFile({ chromiumArgs, ...options }: SiteOptions = {}) {
  const server = await startTestServer({ webDir: resolve('dist/web'), ...options });
  const browser = await launchChromium(chromiumArgs);
  afterAll(async () => {
    await browser.close();
    await server.close();
  });

  const phone = (context?: BrowserContextOptions) => openPhone(browser, server.url, context);

  return {
    server,
    /** A fresh install, on no page yet. */
    phone,

    /** A fresh install that has followed the guest's link and is on Home. */
    async guestPhone({ inviteUrl }: { inviteUrl: string }, context?: BrowserContextOptions): Promise<Page> {
      const page = await phone(context);
      const { pathname, hash } = new URL(inviteUrl);
      await page.goto(pathname + hash);
      await page.getByRole('tab').first().waitFor();
      return page;
    },

    /** A phone on which the host has already signed in. */
    async hostPhone(host: TestAccount & Partial<TestHost>, context?: BrowserContextOptions): Promise<Page> {
      const access = { token: host.token, userId: host.userId, phone: host.phone, weddingId: host.wedding?.id ?? null };
      const localStorage = [{ name: 'sessions', value: JSON.stringify({ role: 'host', guest: null, host: access }) }];
      const page = await phone({
        storageState: { cookies: [], origins: [{ origin: server.url, localStorage }] },
        ...context,
      });
      await page.goto('/');
      return page;
    },
  };
}
