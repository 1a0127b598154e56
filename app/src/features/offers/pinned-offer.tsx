import type { ChatDetail } from '@sticker-trade/core/chats/chat';
import { REQUEST_LIMITS } from '@sticker-trade/core/chats/slots';
import { MINUTE } from '@sticker-trade/core/limits/durations';
import type { TradeOffer } from '@sticker-trade/core/offers/offer';
import { router } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useMe } from '@/features/accounts/use-me';
import { formatDateTime } from '@/i18n/format';
import { useKeyboardShown } from '@/platform/keyboard';
import { Button, type Action } from '@/ui/button';
import { IconButton } from '@/ui/icon-button';
import { Column, Row } from '@/ui/layout';
import { Menu } from '@/ui/menu';
import { Text } from '@/ui/text';
import { makeStyles, RADIUS, SPACE } from '@/ui/theme';
import { useOfferActions } from './offer-actions';
import { OfferFailure } from './offer-failure';
import { OfferSummary, StatusTag } from './offer-summary';
import { useOfferStep } from './use-offer';
import { useStandingOffer } from './use-standing-offer';

function urgency({ status }: TradeOffer): number {
  return status === 'proposed' ? 2 : Number(status !== 'completed');
}

/** The chat's live offer with its one main action, or the way to make one. It yields to the keyboard. */
export function PinnedOffer({ chat }: { chat: ChatDetail }): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation('offers');
  const [turn, setTurn] = useState({ seq: 0, place: 0 });
  const typing = useKeyboardShown();

  const offers = [...chat.offers].sort((a, b) => urgency(b) - urgency(a) || b.seq - a.seq);
  // Any change to an offer brings the most pressing one back to the front.
  const seq = Math.max(0, ...offers.map((offer) => offer.seq));
  const place = turn.seq === seq ? turn.place % offers.length : 0;
  const offer = offers[place];
  const requestFull =
    chat.stage === 'request-sent' && chat.unanswered.offers >= REQUEST_LIMITS.offers;
  const mayOffer = chat.status === 'open' && !chat.readOnly && !requestFull;
  const makeOffer = mayOffer &&
    !offers.some(({ status }) => status === 'proposed') && {
      label: t('action.make'),
      icon: ArrowLeftRight,
      onPress: () => router.push(`/chats/${chat.id}/compose`),
    };
  if (typing || (!offer && !makeOffer)) return null;

  const position = { place: place + 1, total: offers.length };
  const pager = offers.length > 1 && (
    <Button
      compact
      kind="text"
      icon={ChevronRight}
      label={t('nextOffer', position)}
      aria-label={t('nextOfferLabel', position)}
      onPress={() => setTurn({ seq, place: place + 1 })}
    />
  );
  return (
    <ScrollView testID="pinned-offer" style={styles.pin} contentContainerStyle={styles.content}>
      {offer ? (
        <OfferCard key={offer.id} {...{ chat, offer, pager, makeOffer }} />
      ) : (
        makeOffer && <Button {...makeOffer} />
      )}
    </ScrollView>
  );
}

interface OfferCardProps {
  chat: ChatDetail;
  offer: TradeOffer;
  pager: ReactElement | false;
  makeOffer: Action | false;
}

function OfferCard({ chat, offer: stored, pager, makeOffer }: OfferCardProps): ReactElement {
  const { t } = useTranslation('offers');
  const { offer, now } = useStandingOffer(stored);
  const [menuOpen, setMenuOpen] = useState(false);
  const step = useOfferStep(offer.id, ({ id, status }) => {
    if (status === 'completed') router.push(`/offers/${id}/rate`);
  });
  const { main, second, more } = useOfferActions(chat, offer, step.mutate);
  const notes = useNotes(offer, chat.partner.displayName, now);

  return (
    <>
      <Row wrap>
        <StatusTag status={offer.status} />
        <Column gap="none" basis={100}>
          {notes.map((note) => (
            <Text key={note} variant="small" color="quiet">
              {note}
            </Text>
          ))}
        </Column>
        {pager}
      </Row>
      <OfferSummary offer={offer} />
      <OfferFailure error={step.error} />
      <Row wrap>
        {main && <Button {...main} compact loading={step.isPending} style={{ flexGrow: 2 }} />}
        {second && (
          <Button
            {...second}
            compact
            kind="secondary"
            disabled={step.isPending}
            style={{ flexGrow: 1 }}
          />
        )}
        {(more.length > 0 || makeOffer) && (
          <IconButton
            icon={Ellipsis}
            fill="well"
            label={t('options')}
            onPress={() => setMenuOpen(true)}
          />
        )}
      </Row>
      <Menu
        visible={menuOpen}
        title={t('offer')}
        items={[makeOffer, ...more]}
        onDismiss={() => setMenuOpen(false)}
      />
    </>
  );
}

function useNotes(offer: TradeOffer, name: string, now: number): string[] {
  const { t } = useTranslation('offers');
  const myId = useMe().id;
  const { status, meetAt, reservedUntil, completedBy } = offer;
  const minutes = reservedUntil ? Math.floor((Date.parse(reservedUntil) - now) / MINUTE) : 0;
  return [
    status === 'proposed' &&
      t(offer.fromUserId === myId ? 'note.waiting' : 'note.yourTurn', { name }),
    status === 'proposed' && offer.replacesId !== null && t('note.correction'),
    meetAt !== null && t('note.meet', { time: formatDateTime(meetAt) }),
    reservedUntil !== null &&
      t(minutes < 60 ? 'note.lastHour' : 'note.countdown', {
        hours: Math.floor(minutes / 60),
        minutes: minutes % 60,
      }),
    completedBy.length === 1 &&
      t(completedBy.includes(myId) ? 'note.youMarked' : 'note.theyMarked', { name }),
  ].filter((note) => note !== false);
}

const useStyles = makeStyles((colors) => ({
  pin: {
    flexGrow: 0,
    flexShrink: 0,
    maxHeight: '65%',
    margin: SPACE.sm,
    marginBottom: 0,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  content: { gap: SPACE.sm, padding: SPACE.md },
}));
