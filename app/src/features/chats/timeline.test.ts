import { messageWith, offerWith } from '@/testing/chats';
import { timelineOf, withEarlier, withEvents } from './timeline';

const message = (seq) => messageWith({ id: String(seq), seq });
const sent = (seq) => ({ type: 'message', seq, message: message(seq) });
const page = (seqs, offers = []) => ({ messages: seqs.map(message), offers, more: false, seq: 4 });
const seqsOf = ({ messages }) => messages.map(({ seq }) => seq);

test('a repeated event is taken once, and one past a gap not at all', () => {
  const timeline = withEvents(timelineOf(page([3, 4])), [4, 5, 5, 7].map(sent));
  expect([seqsOf(timeline), timeline.seq]).toEqual([[5, 4, 3], 5]);
});

test('an earlier page doubles no message and brings back no older state of an offer', () => {
  const latest = timelineOf(page([3, 4], [offerWith({ seq: 4, status: 'accepted' })]));
  const timeline = withEarlier(latest, page([1, 2, 3], [offerWith()]));
  expect([seqsOf(timeline), timeline.offers.offer.status]).toEqual([[4, 3, 2, 1], 'accepted']);
});
