import type { ChatDetail } from '@sticker-trade/core/chats/chat';
import type { ChatEvent, HistoryPage } from '@sticker-trade/core/chats/message';
import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';
import { json } from '@/platform/api';
import { useForeground, useOnline } from '@/platform/online';
import { queryClient } from '@/platform/query-client';
import { useSession } from '@/platform/session';
import { chatKey, chatsApi, INBOX_KEY, refreshChats } from './chats-api';
import { followChat, type Following } from './follow-chat';
import { timelineOf, withEarlier, withEvents, type Timeline } from './timeline';

/** A burst of messages is marked as read in one request. */
const READ_AFTER_MS = 300;

const timelineKey = (chatId: string): string[] => ['timeline', chatId];

function change(chatId: string, edit: (timeline: Timeline) => Timeline): void {
  queryClient.setQueryData<Timeline>(timelineKey(chatId), (timeline) => timeline && edit(timeline));
}

function fetchHistory(id: string, before?: number): Promise<HistoryPage> {
  return json(
    chatsApi.chats[':id'].messages.$get({ param: { id }, query: { before: before?.toString() } }),
  );
}

export function applyEvents(chatId: string, events: readonly ChatEvent[]): void {
  if (events.length === 0) return;
  change(chatId, (timeline) => withEvents(timeline, events));
  const talking = queryClient.getQueryData<ChatDetail>(chatKey(chatId))?.stage === 'talking';
  // An event past a gap was left out. The fresh chat's `seq` then sets off the poll that fills it.
  const reached = queryClient.getQueryData<Timeline>(timelineKey(chatId))?.seq ?? 0;
  if (!talking || events.some(({ type, seq }) => type === 'offer-updated' || seq > reached)) {
    void refreshChats();
  }
}

interface LiveTimeline {
  query: UseQueryResult<Timeline>;
  loadEarlier: () => void;
  loadingEarlier: boolean;
}

/**
 * A chat's messages, kept live and marked as read while they are in front of the person.
 * `knownSeq` is how far the chat is known to go by other means.
 */
export function useTimeline(chatId: string, knownSeq = 0): LiveTimeline {
  const query = useQuery({
    queryKey: timelineKey(chatId),
    queryFn: async () => timelineOf(await fetchHistory(chatId)),
    // Events keep it fresh, and comparing thousands of messages on each one would be slow.
    staleTime: Infinity,
    structuralSharing: false,
  });
  const seq = query.data?.seq;
  const token = useSession()?.token;
  const watching = [useIsFocused(), useForeground(), useOnline(), seq !== undefined].every(Boolean);
  const following = useRef<Following>(undefined);

  useEffect(() => {
    if (!watching || !token) return;
    following.current = followChat(chatId, token, {
      seq: () => queryClient.getQueryData<Timeline>(timelineKey(chatId))?.seq ?? 0,
      onEvents: (events) => applyEvents(chatId, events),
      onChanged: () => void refreshChats(),
    });
    return following.current.stop;
  }, [chatId, token, watching]);

  const behind = seq !== undefined && knownSeq > seq;
  useEffect(() => {
    if (behind) following.current?.catchUp();
  }, [behind]);

  useEffect(() => {
    if (!watching || !seq) return;
    const timer = setTimeout(() => {
      json(chatsApi.chats[':id'].read.$post({ param: { id: chatId }, json: { seq } }))
        .then(() => queryClient.invalidateQueries({ queryKey: INBOX_KEY }))
        // The chat stays unread, and the next visit marks it.
        .catch(() => undefined);
    }, READ_AFTER_MS);
    return () => clearTimeout(timer);
  }, [chatId, seq, watching]);

  const earlier = useMutation({
    mutationFn: (before?: number) => fetchHistory(chatId, before),
    onSuccess: (page) => change(chatId, (timeline) => withEarlier(timeline, page)),
  });
  const oldest = query.data?.messages.at(-1)?.seq;
  // A page is on screen a moment before its request counts as settled.
  const loadingEarlier = earlier.isPending && earlier.variables === oldest;
  return {
    query,
    loadEarlier: () => void (query.data?.hasEarlier && !loadingEarlier && earlier.mutate(oldest)),
    loadingEarlier,
  };
}
