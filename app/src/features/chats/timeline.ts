import type { ChatEvent, HistoryPage, Message } from '@sticker-trade/core/chats/message';
import type { TradeOffer } from '@sticker-trade/core/offers/offer';

/** The part of a chat that this device has read. It is whole from its oldest message up to `seq`. */
export interface Timeline {
  /** Newest first. */
  messages: readonly Message[];
  offers: Readonly<Record<string, TradeOffer>>;
  seq: number;
  hasEarlier: boolean;
}

function withOffers(known: Timeline['offers'], offers: readonly TradeOffer[]): Timeline['offers'] {
  const newer = offers.filter(({ id, seq }) => seq >= (known[id]?.seq ?? 0));
  return newer.length === 0
    ? known
    : { ...known, ...Object.fromEntries(newer.map((offer) => [offer.id, offer])) };
}

export function timelineOf(latest: HistoryPage): Timeline {
  return withEarlier({ messages: [], offers: {}, seq: latest.seq, hasEarlier: false }, latest);
}

export function withEarlier(timeline: Timeline, page: HistoryPage): Timeline {
  const oldest = timeline.messages.at(-1)?.seq ?? Infinity;
  return {
    ...timeline,
    messages: [...timeline.messages, ...page.messages.filter(({ seq }) => seq < oldest).reverse()],
    offers: withOffers(timeline.offers, page.offers),
    hasEarlier: page.more,
  };
}

/** Takes events only in sequence. A repeat is ignored, and one past a gap is left for the poll. */
export function withEvents(timeline: Timeline, events: readonly ChatEvent[]): Timeline {
  return events.reduce((before, event) => {
    if (event.seq !== before.seq + 1) return before;
    return event.type === 'message'
      ? { ...before, seq: event.seq, messages: [event.message, ...before.messages] }
      : { ...before, seq: event.seq, offers: withOffers(before.offers, [event.offer]) };
  }, timeline);
}
