import type { Page } from '@playwright/test';

import type { ProblemCode } from '../../src/services/api/errors';

/** Answers the matching requests as the server does when it refuses them. */
export async function refuseRequests(page: Page, url: string, status: number, code: ProblemCode) {
  await page.route(url, (route) =>
    route.fulfill({
      status,
      contentType: 'application/problem+json',
      headers: { 'Access-Control-Allow-Origin': '*' },
      json: { status, code, title: code, detail: 'refused by the test' },
    }),
  );
}

/** Leaves the matching requests unanswered. */
export async function holdRequests(page: Page, url: string) {
  await page.route(url, () => {});
}
