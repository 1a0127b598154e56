import type { Page } from '@playwright/test';

/** Gives the page a camera that films this picture, small and a little askew, as a hand would. */
export async function pointCameraAt(page: Page, png: Buffer): Promise<void> {
  await page.evaluate(
    async (address) => {
      const picture = await createImageBitmap(await (await fetch(address)).blob());
      const canvas = Object.assign(document.createElement('canvas'), { width: 1280, height: 720 });
      const context = canvas.getContext('2d');
      if (!context) throw new Error('No canvas');
      context.fillStyle = 'gray';
      context.fillRect(0, 0, canvas.width, canvas.height);
      context.translate(640, 360);
      context.rotate(0.1);
      navigator.mediaDevices.getUserMedia = () => {
        const stream = canvas.captureStream();
        setInterval(() => context.drawImage(picture, -250, -250, 500, 500), 200);
        return Promise.resolve(stream);
      };
    },
    `data:image/png;base64,${png.toString('base64')}`,
  );
}
