import type { ChatDetail, Inbox } from '@sticker-trade/core/chats/chat';
import type { ChatRoutes } from '@sticker-trade/server/features/chats/routes';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMe } from '@/features/accounts/use-me';
import { apiClient, json } from '@/platform/api';
import { queryClient } from '@/platform/query-client';

export const chatsApi = apiClient<ChatRoutes>();

export const CHAT_LIST_KEY = ['chats', 'list'];
export const INBOX_KEY = ['inbox'];
export const chatKey = (chatId: string): string[] => ['chats', 'one', chatId];

/** After anything that changes a chat or its offers. It resolves once what is on screen is fresh. */
export async function refreshChats(): Promise<void> {
  await queryClient.invalidateQueries({
    predicate: ({ queryKey: [name] }) => name === 'chats' || name === 'offers' || name === 'inbox',
  });
}

export function useChat(id: string): UseQueryResult<ChatDetail> {
  return useQuery({
    queryKey: chatKey(id),
    queryFn: (): Promise<ChatDetail> => json(chatsApi.chats[':id'].$get({ param: { id } })),
  });
}

export function useInbox(refetchInterval?: number): Inbox | undefined {
  const { adult } = useMe();
  const { data } = useQuery({
    queryKey: INBOX_KEY,
    queryFn: () => json(chatsApi.inbox.$get()),
    enabled: adult,
    refetchInterval,
  });
  return adult ? data : undefined;
}
