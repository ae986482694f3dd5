import { createRequire } from 'node:module';
import type { AxeResults } from 'axe-core';
import { readFile } from 'node:fs/promises';
import type { Browser, BrowserContextOptions, Locator, Page } from 'playwright-core';
import { expect, onTestFinished } from 'vitest';

// Chromium reports every refused or failed request by itself; tests cause those on purpose.
const networkNoise = /^Failed to load resource|^WebSocket connection to/;

/**
 * A fresh install on a phone-sized screen, closed when the test ends.
 * The test fails on any console error, and on any request to another host.
 */
export async function openPhone(
  browser: Browser,
  serverUrl: string,
  options: BrowserContextOptions = {},
): Promise<Page> {
  const context = await browser.newContext({
    baseURL: serverUrl,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-IN',
    timezoneId: 'Asia/Kolkata',
    serviceWorkers: 'block',
    permissions: ['clipboard-read', 'clipboard-write'],
    ...options,
  });
  context.setDefaultTimeout(30_000);
  const problems: string[] = [];
  context.on('weberror', (failure) => problems.push(String(failure.error().stack)));
  context.on('console', (message) => {
    if (message.type() === 'error' && !networkNoise.test(message.text())) problems.push(message.text());
  });
  context.on('request', (request) => {
    if (request.url().startsWith('http') && !request.url().startsWith(serverUrl))
      problems.push(`Requested ${request.url()}`);
  });
  const page = await context.newPage();
  onTestFinished(async ({ task }) => {
    if (task.result?.state === 'fail')
      await screenshot(page, `failed-${task.name.replace(/\W+/g, '-').slice(0, 60)}-${++failures}`).catch(
        () => undefined,
      );
    await context.close();
    expect(problems).toEqual([]);
  });
  return page;
}
let failures = 0;

type Scope = Page | Locator;

export const button = (scope: Scope, name: string | RegExp): Locator =>
  scope.getByRole('button', { name, exact: true });
export const field = (scope: Scope, label: string | RegExp): Locator =>
  scope.getByRole('textbox', { name: label, exact: true });
export const openTab = (page: Page, name: string): Promise<void> =>
  page.getByRole('tab', { name, exact: true }).click();

/** Text on the screen in front: tabs that were opened earlier stay in the page, hidden from people. */
export const text = (scope: Scope, content: string | RegExp): Locator =>
  scope
    .getByText(content)
    .filter({ visible: true })
    .and(('page' in scope ? scope.page() : scope).locator(':not([aria-hidden="true"] *)'));

/** Waits until the text is on screen, and fails if it never is. */
export const sees = (scope: Scope, content: string | RegExp): Promise<void> => text(scope, content).first().waitFor();
export const seesNo = (scope: Scope, content: string | RegExp): Promise<void> =>
  expect.poll(() => text(scope, content).count()).toBe(0);

export async function screenshot(page: Page, name: string): Promise<void> {
  await page.screenshot({ path: `e2e/screenshots/${name}.png` });
}

/** As the browser's or phone's text size set to 200%. */
export async function enlargeText(page: Page): Promise<void> {
  await page.addStyleTag({ content: 'html{font-size:200%}' });
}

/** Visible text that runs past either side of the window, outside anything that scrolls sideways on purpose. */
export function clippedText(page: Page): Promise<string[]> {
  return page.locator('[dir="auto"]:not([aria-hidden="true"], [aria-hidden="true"] *):visible').evaluateAll((nodes) =>
    nodes
      .filter((node) => {
        for (let parent = node.parentElement; parent; parent = parent.parentElement) {
          if (getComputedStyle(parent).overflowX === 'auto') return false;
        }
        const { left, right } = node.getBoundingClientRect();
        return left < -1 || right > innerWidth + 1 || node.scrollWidth > node.clientWidth + 1;
      })
      .map((node) => node.textContent),
  );
}

/** axe's serious and critical findings on the current screen. */
export async function accessibilityFaults(page: Page): Promise<string[]> {
  await page.evaluate(await readFile(createRequire(import.meta.url).resolve('axe-core/axe.min.js'), 'utf8'));
  const { violations } = await page.evaluate<AxeResults>('axe.run()');
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`),
    );
}

/** Takes the screen's picture, and fails on clipped text or a serious axe finding. */
export async function looksRight(page: Page, name: string): Promise<void> {
  await screenshot(page, name);
  expect(await clippedText(page)).toEqual([]);
  expect(await accessibilityFaults(page)).toEqual([]);
}
