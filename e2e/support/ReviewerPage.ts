import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Locator, Page } from '@playwright/test';

import { ROOT_DIRECTORY } from '../../dev/runner/paths';
import { createEvidence } from '../../testdata/createEvidence';
import { vectors, type Evidence, type FileContents } from '../../testdata/vectors';
import { getBundleContents } from '../../testdata/writeBundle';
import { expect, test as baseTest } from './fixtures';

/** The reviewer's page on the real server, trusting the vectors' key in place of the server's. */
export class ReviewerPage {
  readonly verdict: Locator;

  constructor(
    readonly page: Page,
    private readonly serverUrl: string,
  ) {
    this.verdict = page.locator('[data-verdict]');
  }

  async open(token?: string): Promise<void> {
    await this.page.goto(`${this.serverUrl}/verify${token ? `#${token}` : ''}`);
  }

  async chooseFiles(contents: FileContents): Promise<void> {
    const files = Object.entries(contents).map(([name, content]) => ({
      name,
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(content),
    }));
    await this.page.locator('input[type=file]').setInputFiles(files);
  }

  async chooseArchive(path: string): Promise<void> {
    await this.chooseFiles({ 'export.zip': readFileSync(path) });
  }

  async checkEvidence(evidence: Evidence): Promise<void> {
    await this.chooseFiles(getBundleContents(evidence));
    await expect(this.verdict).toBeVisible();
  }

  /** Answers the share routes with `evidence`, which may be what the real server would refuse. */
  async routeShare({ manifest, files }: Evidence): Promise<void> {
    const entries = Object.entries(files).map(
      ([name, content]) => [name, Buffer.from(content)] as const,
    );
    const videos = entries.map(([fileName, body], index) => ({
      index,
      fileName,
      sizeBytes: body.length,
    }));
    const json = { expiresAt: '2027-02-08T09:41:00.000Z', videos };
    await this.page.route('**/shared', (route) => route.fulfill({ json }));
    await this.page.route('**/shared/manifest', (route) => route.fulfill({ json: manifest }));
    for (const [index, [, body]] of entries.entries()) {
      await this.page.route(`**/shared/videos/${index}`, (route) => route.fulfill({ body }));
    }
  }
}

/** Three playable clips with an impact. */
export async function createPlayableEvidence(): Promise<Evidence> {
  const video = readFileSync(join(ROOT_DIRECTORY, 'testdata/blank-30s.mp4'));
  const evidence = await createEvidence(
    [1, 2, 3].map((count) => Buffer.concat([video, Buffer.alloc(count)])),
  );
  evidence.manifest.impactEvents = [{ t: '2027-01-09T08:41:54.000Z', peakG: 3.1, segmentIds: [] }];
  return evidence;
}

export const test = baseTest.extend<{ reviewer: ReviewerPage }>({
  viewport: { width: 1280, height: 900 },

  reviewer: async ({ page, backend }, provide) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.message));
    await page.exposeFunction('reportViolation', (directive: string) => errors.push(directive));
    await page.addInitScript(
      `addEventListener('securitypolicyviolation', (event) => reportViolation(event.violatedDirective))`,
    );
    await page.route('**/receipt-keys', (route) => route.fulfill({ json: { keys: vectors.keys } }));
    const reviewer = new ReviewerPage(page, backend.url);
    await reviewer.open();
    await provide(reviewer);
    expect(errors, 'uncaught errors and content security policy violations').toEqual([]);
  },
});
