import type { ReportSubject } from '@sticker-trade/core/moderation/report';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import { openReport } from '@/features/moderation/open-report';
import type { MenuItem } from '@/ui/menu';
import { useBlock, type Someone } from './use-block';

/** Report and Block, for the end of a menu. Someone who has deleted their account has no name. */
export function useSafetyItems(
  onBlocked?: () => void,
): (subject: ReportSubject, author: Someone) => (MenuItem | false)[] {
  const { t } = useTranslation('chats');
  const block = useBlock(onBlocked);
  return (subject, author) => [
    {
      label: t('report'),
      icon: Flag,
      onPress: () => openReport(subject),
    },
    author.displayName !== '' && {
      label: t('block.named', { name: author.displayName }),
      icon: Ban,
      danger: true,
      onPress: () => block(author),
    },
  ];
}
