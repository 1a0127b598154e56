import { HOUR, MINUTE } from '@sticker-trade/core/limits/durations';
import type { TradeOffer } from '@sticker-trade/core/offers/offer';
import { AGREED_STATUSES, RESERVATION_MS } from '@sticker-trade/core/offers/transitions';
import Lock from 'lucide-react-native/icons/lock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate, formatTime } from '@/i18n/format';
import { useServerNow } from '@/platform/use-server-now';
import { Banner, OfflineBanner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Card, Section } from '@/ui/card';
import { Chip } from '@/ui/chip';
import { Column, Row } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Stepper } from '@/ui/stepper';
import { Text } from '@/ui/text';
import { OfferFailure } from './offer-failure';
import { OfferSummary } from './offer-summary';
import { useReservation } from './use-offer';
import { WithOffer } from './with-offer';

const SLOT_MS = 30 * MINUTE;
const SHORTCUT_HOURS = [1, 4, 12, 20];

export function ReserveScreen(): ReactElement {
  return (
    <WithOffer title={useTranslation('offers').t('reserve.title')} statuses={AGREED_STATUSES}>
      {(offer) => <Reserve offer={offer} />}
    </WithOffer>
  );
}

function Reserve({ offer }: { offer: TradeOffer }): ReactElement {
  const { t } = useTranslation(['offers', 'chats']);
  const reservation = useReservation(offer.id);
  const now = useServerNow(MINUTE);
  const slotIn = (ms: number): number => Math.ceil((now + ms) / SLOT_MS);
  const [chosen, setChosen] = useState(slotIn(HOUR));
  const min = slotIn(5 * MINUTE);
  const slot = Math.max(chosen, min);
  const meetAt = new Date(slot * SLOT_MS);

  return (
    <Screen
      title={t('reserve.title')}
      footer={
        <>
          <OfferFailure error={reservation.error} />
          <Button
            kind="gold"
            icon={Lock}
            label={t('reserve.action')}
            loading={reservation.isPending}
            onPress={() => reservation.mutate(meetAt)}
          />
        </>
      }
    >
      <OfflineBanner />
      <Card>
        <OfferSummary offer={offer} />
        <Text variant="small" color="quiet">
          {t('reserve.effect')}
        </Text>
      </Card>
      <Section title={t('reserve.meetTime')}>
        <Stepper
          label={t('reserve.meetTime')}
          value={slot}
          min={min}
          max={slotIn(RESERVATION_MS) - 1}
          onChange={setChosen}
        >
          <Column gap="none" grow aria-live="polite">
            <Text variant="display" center>
              {formatTime(meetAt)}
            </Text>
            <Text color="quiet" center>
              {formatDate(meetAt, { weekday: 'long', day: 'numeric', month: 'long' })}
            </Text>
          </Column>
        </Stepper>
        <Row wrap justify="center" style={{ rowGap: 0 }}>
          {SHORTCUT_HOURS.map((count) => (
            <Chip
              key={count}
              label={t('reserve.inHours', { count })}
              onPress={() => setChosen(slotIn(count * HOUR))}
            />
          ))}
        </Row>
      </Section>
      <Banner tone="neutral" icon={ShieldCheck} message={t('chats:meetSafely')} />
    </Screen>
  );
}
