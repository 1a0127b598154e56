import type { Chat } from '@sticker-trade/core/chats/chat';
import { i18n } from '@/i18n/i18n';

export function partnerName({ partner }: Pick<Chat, 'partner'>): string {
  return partner.deleted ? i18n.t('deletedUser') : partner.displayName;
}
