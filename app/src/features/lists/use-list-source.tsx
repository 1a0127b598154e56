import { SIZE_LIMITS } from '@sticker-trade/core/limits/limits';
import { isTooLong } from '@sticker-trade/core/lists/read-list';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { pastedText } from '@/platform/clipboard';
import { pickPhoto } from '@/platform/pick-photo';
import { readQr } from '@/platform/read-qr';
import { pickFile } from '@/platform/text-files';
import { toast } from '@/ui/toast';
import { ScannerSheet } from './scanner-sheet';

export interface ListSource {
  /** What is in the text box. It stays there, to be corrected, after the list is read. */
  text: string;
  setText: (text: string) => void;
  /** The list that was last handed in, until it is put aside. */
  list: string | undefined;
  putAside: () => void;
  submit: () => void;
  paste: () => void;
  openFile: () => void;
  openPicture: () => void;
  scan: () => void;
  /** The camera's sheet, for the screen to mount. */
  scanner: ReactNode;
}

type Problem = 'empty' | 'tooLong' | 'nothingCopied' | 'notText' | 'noCode';

/** Every way in which a list arrives: typed, pasted, in a file, in a picture or before the camera. */
export function useListSource(initial?: string): ListSource {
  const { t } = useTranslation('lists');
  const [text, setText] = useState(initial ?? '');
  const [list, setList] = useState(initial);
  const [scanning, setScanning] = useState(false);

  const complain = (problem: Problem): void =>
    toast(t(`source.${problem}`, { kb: SIZE_LIMITS.listBytes / 1024 }));
  const take = (given: string | undefined, whenEmpty: Problem): void => {
    setScanning(false);
    if (!given?.trim()) return complain(whenEmpty);
    if (isTooLong(given)) return complain('tooLong');
    setText(given);
    setList(given);
  };
  const readFile = async (): Promise<void> => {
    const file = await pickFile();
    if (!file) return;
    if (file.size > SIZE_LIMITS.listBytes) return complain('tooLong');
    take(new TextDecoder('utf-8', { fatal: true }).decode(await file.arrayBuffer()), 'notText');
  };
  const readPicture = async (): Promise<void> => {
    const uri = await pickPhoto('gallery');
    if (uri) take(await readQr(uri), 'noCode');
  };
  const openPicture = (): void => void readPicture().catch(() => complain('noCode'));

  return {
    text,
    setText,
    list,
    putAside: () => setList(undefined),
    submit: () => take(text, 'empty'),
    paste: () => void pastedText().then((pasted) => take(pasted, 'nothingCopied')),
    openFile: () => void readFile().catch(() => complain('notText')),
    openPicture,
    scan: () => setScanning(true),
    scanner: scanning && (
      <ScannerSheet
        onCode={(code) => take(code, 'noCode')}
        onUsePicture={openPicture}
        onDismiss={() => setScanning(false)}
      />
    ),
  };
}
