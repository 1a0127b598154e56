import type { ChatStart } from '@sticker-trade/core/chats/chat';
import type { Swap } from '@sticker-trade/core/offers/even-swap';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { json } from '@/platform/api';
import { chatsApi, refreshChats } from './chats-api';

interface Start extends ChatStart {
  /** Opens the composer over the chat, filled with this swap. */
  swap?: Swap;
}

/** Start trade and Contact: opens the chat with someone, or the Paywall past the plan's limit. */
export function useStartChat(): UseMutationResult<{ id: string }, Error, Start> {
  return useMutation({
    mutationFn: ({ userId, listingId, shareToken }: Start) =>
      json(chatsApi.chats.$post({ json: { userId, listingId, shareToken } })),
    onSuccess: (chat, { swap }) => {
      void refreshChats();
      router.push(`/chats/${chat.id}`);
      if (!swap) return;
      const params = { give: swap.give.join(), receive: swap.receive.join() };
      router.push({ pathname: `/chats/${chat.id}/compose`, params });
    },
  });
}
