import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

export type PickedFile = Pick<Blob, 'size' | 'arrayBuffer'>;

/** Any file, since phones label CSV files in many ways. Nothing when the person backs out. */
export async function pickFile(): Promise<PickedFile | undefined> {
  const uri = (await getDocumentAsync()).assets?.[0]?.uri;
  return uri === undefined ? undefined : new File(uri);
}

/** Hands the text over as a file: through the share sheet on a phone, as a download on the web. */
export async function saveTextFile(name: string, text: string, mimeType: string): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType });
}

export async function printPage(html: string): Promise<void> {
  await printAsync({ html }).catch((error: { code?: string }) => {
    // iOS reports a closed print window as an error.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  });
}
