import { join } from 'node:path';

import type { Locator, Page } from '@playwright/test';

import { ROOT_DIRECTORY } from '../../dev/runner/paths';
import type { Locale } from '../../src/types/domain';
import { listSeriousViolations } from './accessibility';
import { saveContactSheet } from './contactSheet';
import { expect, test } from './fixtures';
import type { Phone } from './Phone';

export { expect };

const OUTPUT_DIRECTORY = join(ROOT_DIRECTORY, 'screenshots');

const VIEWPORTS = {
  '390': { width: 390, height: 844 },
  '320': { width: 320, height: 568 },
  landscape: { width: 844, height: 390 },
};

const SIZES = selectValues('SIZES', ['390', '320', 'landscape'] as const);
const THEMES = selectValues('THEMES', ['dark', 'light'] as const);
const LOCALES = selectValues<Locale>('LOCALES', ['en', 'ko', 'ja', 'es']);

interface CaptureOptions {
  hasLandscape?: boolean;
  /** Scrolled into view before each picture, because a small screen may have it below the fold. */
  scrollTarget?: Locator;
}

/** Saves the page's current state in every theme, language and size, and checks it with axe. */
type Capture = (name: string, options?: CaptureOptions) => Promise<void>;

/** A test that brings the app into one or more states and calls `capture` on each. */
export const scene = test.extend<{ capture: Capture }>({
  capture: async ({ phone, browser }, provide) => {
    const sheetPage = await browser.newPage();
    await provide(async (name, options = {}) => {
      if (!new RegExp(process.env.STATES ?? '').test(name)) return;
      await whileFrozen(phone, () => captureVariants(phone, sheetPage, name, options));
    });
    await sheetPage.close();
  },
});

/** All of `values`, or those that the comma-separated environment variable names. */
function selectValues<Value extends string>(variable: string, values: readonly Value[]): Value[] {
  const names = process.env[variable]?.split(',') ?? values;
  const selected = values.filter((value) => names.includes(value));
  if (selected.length !== names.length) {
    throw new Error(`${variable}=${process.env[variable]}: expected some of ${values.join()}`);
  }
  return selected;
}

/** Pauses the clock, so that a passing state holds, and afterwards restores what `run` changed. */
async function whileFrozen(phone: Phone, run: () => Promise<void>): Promise<void> {
  const viewport = phone.page.viewportSize() ?? VIEWPORTS['390'];
  const { clockSpeed, theme, locale } = await phone.page.evaluate(() => ({
    ...window.simulator.hardware.controls.getState(),
    ...window.simulator.services.settings.settings$.get(),
  }));
  await phone.setControls({ clockSpeed: 0 });
  await run();
  await phone.page.setViewportSize(viewport);
  await phone.updateSettings({ theme, locale });
  await phone.setControls({ clockSpeed });
}

async function captureVariants(
  phone: Phone,
  sheetPage: Page,
  name: string,
  { hasLandscape = false, scrollTarget }: CaptureOptions,
): Promise<void> {
  const { page } = phone;
  // Resolved once, because the locator's text does not match in other languages.
  const targetElement = await scrollTarget?.elementHandle();
  const sizes = SIZES.filter((size) => hasLandscape || size !== 'landscape');
  for (const size of sizes) {
    await page.setViewportSize(VIEWPORTS[size]);
    const images: Buffer[] = [];
    for (const theme of THEMES) {
      for (const locale of LOCALES) {
        await phone.updateSettings({ theme, locale });
        await waitUntilPainted(page);
        await targetElement?.evaluate((node) => node.scrollIntoView({ block: 'center' }));
        const path = join(OUTPUT_DIRECTORY, name, `${size}-${theme}-${locale}.png`);
        images.push(await page.screenshot({ path, animations: 'disabled' }));
        if (size === sizes[0] && locale === LOCALES[0]) {
          expect.soft(await listSeriousViolations(page), `axe: ${name}, ${theme}`).toEqual([]);
        }
      }
    }
    await saveContactSheet(sheetPage, {
      path: join(OUTPUT_DIRECTORY, `${name}.${size}.png`),
      images,
      imageWidth: VIEWPORTS[size].width,
      columnCount: Math.min(images.length, size === 'landscape' ? 2 : 4),
    });
  }
}

function waitUntilPainted(page: Page): Promise<void> {
  return page.evaluate(async () => {
    await new Promise(requestAnimationFrame);
    // Safe-area insets reach the app at the end of a CSS transition.
    const transitions = document.getAnimations().filter((item) => item instanceof CSSTransition);
    await Promise.allSettled([
      document.fonts.ready,
      ...transitions.map(({ finished }) => finished),
    ]);
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
  });
}
