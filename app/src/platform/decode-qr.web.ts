const LONGEST_SIDE = 2000;

/** The decoder is our own script, loaded on demand: expo-camera would fetch one from elsewhere. */
export async function decodeQr(
  source: CanvasImageSource,
  size: { width: number; height: number },
  effort: 'quick' | 'thorough',
): Promise<string | undefined> {
  const { decodeQR } = await import('qr/decode.js');
  const scale = Math.min(1, LONGEST_SIDE / Math.max(size.width, size.height));
  const [width, height] = [Math.round(size.width * scale), Math.round(size.height * scale)];
  const context = Object.assign(document.createElement('canvas'), { width, height }).getContext(
    '2d',
    { willReadFrequently: true },
  );
  if (!context || width === 0) return undefined;
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.drawImage(source, 0, 0, width, height);
  try {
    return decodeQR(
      context.getImageData(0, 0, width, height),
      effort === 'thorough' ? { effort: Infinity, timeLimit: 3000 } : { timeLimit: 150 },
    );
  } catch {
    // It throws when it finds no code.
    return undefined;
  }
}
