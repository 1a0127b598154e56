import * as Clipboard from 'expo-clipboard';

/** Resolves to whether the text was copied. */
export function copyText(text: string): Promise<boolean> {
  return Clipboard.setStringAsync(text).catch(() => false);
}

/** Empty when there is nothing to paste, or the person would not allow it. */
export function pastedText(): Promise<string> {
  return Clipboard.getStringAsync().catch(() => '');
}
