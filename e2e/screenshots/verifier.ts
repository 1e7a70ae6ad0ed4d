import { join } from 'node:path';

import { ROOT_DIRECTORY } from '../../dev/runner/paths';
import { LOCALES } from '../../src/types/domain';
import { signChain } from '../../testdata/createEvidence';
import { getVector } from '../../testdata/vectors';
import { listSeriousViolations } from '../support/accessibility';
import { saveContactSheet } from '../support/contactSheet';
import { expect } from '../support/fixtures';
import type { Phone } from '../support/Phone';
import { createPlayableEvidence, test } from '../support/ReviewerPage';

const OUTPUT_DIRECTORY = join(ROOT_DIRECTORY, 'screenshots');
const LAYOUTS = [
  { width: 1280, height: 800, imageWidth: 640, columnCount: 4 },
  { width: 320, height: 568, imageWidth: 320, columnCount: 8 },
];

const scene = test.extend<{ capture: (name: string) => Promise<void> }>({
  capture: async ({ page, browser }, provide) => {
    const sheetPage = await browser.newPage();
    await provide(async (name) => {
      for (const { width, height, ...sheet } of LAYOUTS) {
        await page.setViewportSize({ width, height });
        const images: Buffer[] = [];
        for (const colorScheme of ['light', 'dark'] as const) {
          await page.emulateMedia({ colorScheme });
          for (const locale of LOCALES) {
            await page.locator('select').selectOption(locale);
            await page.evaluate(() =>
              new Promise(requestAnimationFrame).then(() => document.fonts.ready),
            );
            const path = join(OUTPUT_DIRECTORY, name, `${width}-${colorScheme}-${locale}.png`);
            images.push(await page.screenshot({ path, fullPage: true }));
            const pageWidth = await page.evaluate(() => document.documentElement.scrollWidth);
            expect.soft(pageWidth, `overflow: ${path}`).toBe(width);
          }
          expect
            .soft(await listSeriousViolations(page), `axe: ${name}, ${colorScheme}`)
            .toEqual([]);
        }
        const path = join(OUTPUT_DIRECTORY, `${name}.${width}.png`);
        await saveContactSheet(sheetPage, { path, images, ...sheet });
      }
      await page.locator('select').selectOption('en');
    });
    await sheetPage.close();
  },
});

scene('verifier start', async ({ reviewer, page, capture }) => {
  await capture('verifier-start');
  await reviewer.chooseFiles({ 'manifest.json': '{"format": "roadseal.man' });
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('verifier-unreadable');
});

scene('verifier progress', async ({ reviewer, page, capture }) => {
  await reviewer.routeShare(getVector('unchanged'));
  await page.route('**/shared/videos/2', () => {});
  await reviewer.open('TOKEN');
  await expect(page.getByText('2 of 3')).toBeVisible();
  await capture('verifier-progress');
});

for (const ending of ['revoked', 'expired']) {
  scene(`verifier ${ending}`, async ({ reviewer, page, capture }) => {
    await page.route('**/shared', (route) =>
      route.fulfill({ status: 410, json: { code: `share_${ending}` } }),
    );
    await reviewer.open('TOKEN');
    await expect(page.getByRole('alert')).toContainText(ending);
    await capture(`verifier-${ending}`);
  });
}

/** Records a drive with an impact and resolves to its share link. */
async function shareDrive(phone: Phone): Promise<string> {
  await phone.signUp();
  const [{ tripId = '' } = {}] = await phone.recordDrive({
    seconds: 90,
    impacts: [{ atSeconds: 54, peakG: 3.1 }],
  });
  await phone.waitUntilBackedUp();
  return phone.page.evaluate(
    async (target) => {
      const { exports, shares } = window.simulator.services;
      const range = exports.getChoices(target)?.ranges.trip;
      if (!range) throw new Error('the trip has no sealed segment');
      return (await shares.createShare(range, 30)).url;
    },
    { tripId },
  );
}

scene('verifier green', async ({ phone, page, capture }) => {
  await page.goto(await shareDrive(phone));
  await page.getByRole('slider').fill('48000');
  await page.getByRole('slider').blur();
  await expect(page.locator('video')).toHaveJSProperty('seeking', false);
  await capture('verifier-green');
  await page.pdf({
    path: join(OUTPUT_DIRECTORY, 'verifier-report.pdf'),
    format: 'A4',
    displayHeaderFooter: true,
  });
});

scene('verifier portrait', async ({ phone, page, capture }) => {
  await phone.setControls({ orientation: 'portrait' });
  await page.goto(await shareDrive(phone));
  await expect(page.locator('[data-portrait=true]')).toBeVisible();
  await capture('verifier-portrait');
});

scene('verifier amber', async ({ reviewer, capture }) => {
  const evidence = await createPlayableEvidence();
  const lateManifest = structuredClone(evidence.manifest);
  signChain(lateManifest, 58 * 60_000);
  evidence.manifest.segments.splice(2, 1, ...lateManifest.segments.slice(2));
  await reviewer.checkEvidence(evidence);
  await capture('verifier-amber');
});

scene('verifier red', async ({ reviewer, page, capture }) => {
  const evidence = await createPlayableEvidence();
  Object.assign(evidence.files, { 'clip-0002.mp4': 're-encoded', 'crash.mp4': 'not sealed' });
  await reviewer.checkEvidence(evidence);
  await page.getByRole('button', { name: 'Next clip' }).click();
  await capture('verifier-red');
});

scene('verifier unplayable', async ({ reviewer, page, capture }) => {
  await reviewer.checkEvidence(getVector('clip appended 3 days later'));
  await page.getByRole('button', { name: 'Show' }).click();
  await expect(page.getByText('cannot play')).toBeVisible();
  await capture('verifier-unplayable');
});
