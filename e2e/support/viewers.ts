import { expect, type Page } from '@playwright/test';

/** Starts the open video at double speed. */
export async function playVideo(page: Page) {
  for (const rate of ['1', '1.25', '1.5']) {
    await page.getByRole('button', { name: `Speed: ${rate}×` }).click();
  }
  await page.getByRole('button', { name: 'Play', exact: true }).click();
}

export async function scrollPdfToEnd(page: Page) {
  await expect(page.getByText(/^Page 1 of/)).toBeVisible();
  await page
    .frameLocator('iframe')
    .locator('.container')
    .evaluate(container => container.scrollTo(0, container.scrollHeight));
}
