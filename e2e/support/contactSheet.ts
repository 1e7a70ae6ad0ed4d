import type { Page } from '@playwright/test';

const GAP = 12;

interface ContactSheet {
  path: string;
  images: Buffer[];
  imageWidth: number;
  columnCount: number;
}

/** Saves the images side by side in one PNG, using `page` to lay them out. */
export async function saveContactSheet(page: Page, sheet: ContactSheet): Promise<void> {
  const { path, images, imageWidth, columnCount } = sheet;
  const elements = images.map(
    (image) =>
      `<img width="${imageWidth}" src="data:image/png;base64,${image.toString('base64')}">`,
  );
  await page.setViewportSize({ width: columnCount * (imageWidth + GAP) + GAP, height: 100 });
  await page.setContent(
    `<body style="display: flex; flex-wrap: wrap; gap: ${GAP}px; margin: ${GAP}px; background: #667">${elements.join('')}`,
  );
  await page.screenshot({ path, fullPage: true });
}
