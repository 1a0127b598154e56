import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import type { MenuItem } from '@/ui/menu';
import { useBlock, type Someone } from './use-block';

interface Subject {
  kind: 'collector' | 'chat' | 'message' | 'listing' | 'rating';
  id: string;
}

/** Report and Block, for the end of a menu. Someone who has deleted their account has no name. */
export function useSafetyItems(
  onBlocked?: () => void,
): (subject: Subject, author: Someone) => (MenuItem | false)[] {
  const { t } = useTranslation('chats');
  const block = useBlock(onBlocked);
  return (subject, author) => [
    {
      label: t('report'),
      icon: Flag,
      onPress: () => router.push({ pathname: '/report', params: { ...subject } }),
    },
    author.displayName !== '' && {
      label: t('block.named', { name: author.displayName }),
      icon: Ban,
      danger: true,
      onPress: () => block(author),
    },
  ];
}
