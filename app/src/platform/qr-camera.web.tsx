import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { decodeQr } from './decode-qr.web';
import type { QrCameraProps } from './qr-camera';

const BETWEEN_FRAMES_MS = 120;
/** An album's code is dense: at the default 640 by 480 its squares blur together. */
const CAMERA = {
  video: { facingMode: 'environment', width: { ideal: 1920 }, height: { ideal: 1080 } },
};

async function watch(
  video: HTMLVideoElement,
  signal: AbortSignal,
  onCode: (text: string) => void,
): Promise<void> {
  const stream = await navigator.mediaDevices.getUserMedia(CAMERA);
  try {
    video.srcObject = stream;
    while (!signal.aborted) {
      const code = await decodeQr(
        video,
        { width: video.videoWidth, height: video.videoHeight },
        'quick',
      );
      if (code && !signal.aborted) onCode(code);
      await new Promise((resolve) => setTimeout(resolve, BETWEEN_FRAMES_MS));
    }
  } finally {
    for (const track of stream.getTracks()) track.stop();
  }
}

export function QrCamera({ onCode, onUnavailable }: QrCameraProps): ReactElement {
  const video = useRef<HTMLVideoElement>(null);
  const found = useEffectEvent(onCode);
  const failed = useEffectEvent(onUnavailable);
  useEffect(() => {
    const stop = new AbortController();
    if (video.current)
      watch(video.current, stop.signal, (code) => found(code)).catch(() => failed());
    return () => stop.abort();
  }, []);
  return (
    <video
      ref={video}
      autoPlay
      muted
      playsInline
      aria-hidden
      style={{ width: '100%', height: '100%', objectFit: 'cover' }}
    />
  );
}
