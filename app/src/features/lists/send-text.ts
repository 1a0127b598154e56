import { i18n } from '@/i18n/i18n';
import { copyText } from '@/platform/clipboard';
import { shareText } from '@/platform/share-text';
import { toast } from '@/ui/toast';

export async function copyAndTell(text: string): Promise<void> {
  toast(i18n.t((await copyText(text)) ? 'lists:share.copied' : 'failed'));
}

/** Through the share sheet, or else the clipboard. */
export async function sendText(text: string): Promise<void> {
  if (!(await shareText(text).catch(() => false))) await copyAndTell(text);
}
