import { expect, type Page } from '@playwright/test';

/** Presses the last button with this name, which is a dialog's when one is open. */
export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).last().click();
}

export function waitForText(page: Page, text: string | RegExp): Promise<void> {
  return expect(page.getByText(text).last()).toBeVisible();
}
