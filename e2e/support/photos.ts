import type { Page } from '@playwright/test';

/** Answers the photo menu, which must be open, with a picture from the gallery. */
export async function chooseFromGallery(page: Page, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from gallery' }).click();
  await (await chooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}
