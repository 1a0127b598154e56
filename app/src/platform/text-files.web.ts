import { getDocumentAsync } from 'expo-document-picker';
import { saveBlob } from './save-blob.web';

export async function pickFile(): Promise<Blob | undefined> {
  return (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
}

export function saveTextFile(name: string, text: string, mimeType: string): Promise<void> {
  saveBlob(name, new Blob([text], { type: mimeType }));
  return Promise.resolve();
}

const PRINT_FRAME = 'print-frame';

/** expo-print would print the app's own window here, so the page gets a frame of its own. */
export function printPage(html: string): Promise<void> {
  document.getElementById(PRINT_FRAME)?.remove();
  const frame = Object.assign(document.createElement('iframe'), {
    id: PRINT_FRAME,
    srcdoc: html,
    tabIndex: -1,
    ariaHidden: 'true',
  });
  frame.style.cssText = 'position:fixed;width:0;height:0;border:0';
  return new Promise((resolve) => {
    frame.onload = () => {
      resolve();
      frame.contentWindow?.print();
    };
    document.body.append(frame);
  });
}
