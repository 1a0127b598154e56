import type { TextLine, TextRecognitionResult } from '@react-native-ml-kit/text-recognition';
import { boxOf, type Box } from '@sticker-trade/core/scan/geometry';
import type { PhotoText } from '@sticker-trade/core/scan/photo-text';
import { NativeModules } from 'react-native';
import type { LocalPhoto } from './local-photo';

interface NativeReader {
  recognize(uri: string, script: 'Latin'): Promise<TextRecognitionResult>;
}

/** ML Kit's corners run clockwise from the text's own top left. Its frame is always upright. */
function boxOfLine({ cornerPoints, frame }: TextLine): Box | undefined {
  if (cornerPoints) return boxOf([...cornerPoints]);
  if (!frame) return undefined;
  const { left, top, width, height } = frame;
  return { x: left + width / 2, y: top + height / 2, width, height, angle: 0 };
}

/**
 * The lines that the phone itself reads in a photo. Gives nothing when the build has no reader or
 * the reader fails, since the server reads every photo anyway.
 */
export async function readText(photo: LocalPhoto): Promise<PhotoText | undefined> {
  const reader = NativeModules.TextRecognition as NativeReader | null | undefined;
  const result = await reader?.recognize(photo.uri, 'Latin').catch(() => undefined);
  if (!result) return undefined;
  const lines = result.blocks
    .flatMap((block) => block.lines)
    .flatMap((line) => {
      const box = boxOfLine(line);
      return box ? [{ text: line.text, box }] : [];
    });
  return { width: photo.width, height: photo.height, lines };
}
