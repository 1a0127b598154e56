import type { OfferSticker, TradeOffer } from '@sticker-trade/core/offers/offer';
import type { OfferStatus } from '@sticker-trade/core/offers/transitions';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Tag } from '@/ui/badges';
import { Section } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';
import { StickerTile } from '@/ui/sticker-tile';
import { Text } from '@/ui/text';
import { useWide } from '@/ui/theme';
import type { Tone } from '@/ui/tones';
import { Touchable } from '@/ui/touchable';
import { SIDES, useSides, type Side } from './offer-sides';

const STATUS_TONES: Partial<Record<OfferStatus, Tone>> = {
  proposed: 'spare',
  accepted: 'primary',
  reserved: 'gold',
  completed: 'primary',
};

export function StatusTag({ status }: { status: OfferStatus }): ReactElement {
  return <Tag label={useTranslation('offers').t(`status.${status}`)} tone={STATUS_TONES[status]} />;
}

function Tiles({
  stickers,
  width,
}: {
  stickers: readonly OfferSticker[];
  width: number;
}): ReactElement[] {
  return stickers.map((sticker) => (
    <StickerTile
      key={sticker.id}
      {...{ sticker, width }}
      copies={1}
      label={`${sticker.number} ${sticker.playerName}`.trim()}
    />
  ));
}

function SidePreview({ side, stickers }: { side: Side; stickers: OfferSticker[] }): ReactElement {
  const { t } = useTranslation('offers');
  const room = useWide() ? 7 : 3;
  const width = useWindowDimensions().width < 360 ? 34 : 40;
  const shown = stickers.slice(0, stickers.length > room ? room - 1 : room);
  return (
    <Column gap="xs" grow align={side === 'give' ? 'flex-start' : 'flex-end'}>
      <Text variant="heading" maxFontSizeMultiplier={1.5}>{`${t(side)} ${stickers.length}`}</Text>
      <Row gap="xs" wrap style={{ minHeight: 50 }}>
        <Tiles stickers={shown} width={width} />
        {stickers.length === 0 && <Text color="quiet">{t('nothing')}</Text>}
        {shown.length < stickers.length && (
          <Text variant="heading" color="quiet">{`+${stickers.length - shown.length}`}</Text>
        )}
      </Row>
    </Column>
  );
}

/** "You give / You get" at a glance. A tap shows every sticker. */
export function OfferSummary({ offer }: { offer: TradeOffer }): ReactElement {
  const { t } = useTranslation('offers');
  const { give, get } = useSides(offer);
  const [open, setOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={t('details', { give: give.length, get: get.length })}
        onPress={() => setOpen(true)}
      >
        <Row gap="xs">
          <SidePreview side="give" stickers={give} />
          <Icon icon={ArrowLeftRight} color="quiet" />
          <SidePreview side="get" stickers={get} />
        </Row>
      </Touchable>
      {open && <OfferSheet offer={offer} onDismiss={() => setOpen(false)} />}
    </>
  );
}

export function OfferSheet({
  offer,
  onDismiss,
}: {
  offer: TradeOffer;
  onDismiss: () => void;
}): ReactElement {
  const { t } = useTranslation('offers');
  const sides = useSides(offer);
  return (
    <Sheet visible title={`${t('offer')} · ${t(`status.${offer.status}`)}`} onDismiss={onDismiss}>
      {SIDES.map((side) => (
        <Section key={side} title={`${t(side)} ${sides[side].length}`}>
          <Row wrap>
            <Tiles stickers={sides[side]} width={48} />
          </Row>
        </Section>
      ))}
    </Sheet>
  );
}
