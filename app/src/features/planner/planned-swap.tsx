import type { Catalog } from '@sticker-trade/core/catalogs/catalog';
import type { TradePlan } from '@sticker-trade/core/planner/wire';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStartChat } from '@/features/chats/use-start-chat';
import { StickerList } from '@/features/matches/sticker-list';
import { Avatar } from '@/ui/avatar';
import { VerifiedBadge } from '@/ui/badges';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Column, Row } from '@/ui/layout';
import { Rating } from '@/ui/stars';
import { Text } from '@/ui/text';
import { TARGET } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

const SIDES = ['receive', 'give'] as const;

export function PlannedSwap({
  swap,
  catalog,
}: {
  swap: TradePlan['swaps'][number];
  catalog: Catalog;
}): ReactElement {
  const { t } = useTranslation(['planner', 'common']);
  const startChat = useStartChat();
  const [open, setOpen] = useState(false);
  const { userId, displayName } = swap;
  return (
    <Card role="group" aria-label={displayName}>
      <Touchable onPress={() => router.push(`/collectors/${userId}`)} style={{ minHeight: TARGET }}>
        <Row gap="md">
          <Avatar name={displayName} />
          <Column gap="none" grow>
            <Text variant="strong">{displayName}</Text>
            <Row wrap>
              <Text variant="small" color="quiet">
                {t('common:distance', { km: swap.distanceKm })}
              </Text>
              <Rating average={swap.ratingAvg} count={swap.ratingCount} />
              {swap.verified && <VerifiedBadge />}
            </Row>
          </Column>
          <Text
            variant="title"
            color="primary"
            aria-label={t('stickers', { count: swap.receive.length })}
          >
            {`+${swap.receive.length}`}
          </Text>
        </Row>
      </Touchable>
      {open &&
        SIDES.map((side) => (
          <Column key={side} gap="xs">
            <Text variant="label">{t(side, { count: swap[side].length })}</Text>
            <StickerList catalogId={catalog.id} ids={swap[side]} named={false} />
          </Column>
        ))}
      <Row wrap>
        <Button
          kind="text"
          compact
          label={t(open ? 'hide' : 'show')}
          aria-expanded={open}
          onPress={() => setOpen(!open)}
        />
        <Button
          compact
          label={t('offer')}
          style={{ flexGrow: 1 }}
          loading={startChat.isPending}
          onPress={() => startChat.mutate({ userId, swap })}
        />
      </Row>
    </Card>
  );
}
