import type { BlockRoutes } from '@sticker-trade/server/features/blocks/routes';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { apiClient, json } from '@/platform/api';
import { queryClient } from '@/platform/query-client';
import { confirm } from '@/ui/confirm';
import { toast } from '@/ui/toast';

export const blocksApi = apiClient<BlockRoutes>();

export interface Someone {
  userId: string;
  displayName: string;
}

/** Asks, then blocks. Give `onBlocked` on a screen that shows only that person, to leave it. */
export function useBlock(onBlocked?: () => void): (person: Someone) => void {
  const { t } = useTranslation('chats');
  const { mutate } = useMutation({
    mutationFn: ({ userId }: Someone) => json(blocksApi.blocks.$post({ json: { userId } })),
    onSuccess: (_done, { displayName: name }) => {
      onBlocked?.();
      toast(t('block.done', { name }));
      // They vanish from matches, listings and alerts as well as from chats.
      void queryClient.invalidateQueries();
    },
  });
  return (person) =>
    void confirm({
      title: t('block.question', { name: person.displayName }),
      message: t('block.effect'),
      confirmLabel: t('block.action'),
      danger: true,
    }).then((agreed) => agreed && mutate(person));
}
