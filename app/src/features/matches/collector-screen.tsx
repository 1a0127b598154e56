import type { CollectorDetail } from '@sticker-trade/core/matches/wire';
import { router, useLocalSearchParams } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AdultGate } from '@/features/accounts/adult-gate';
import { StandingFigures } from '@/features/accounts/standing';
import { useSafetyItems } from '@/features/blocks/safety-items';
import { useStartChat } from '@/features/chats/use-start-chat';
import { RatingList } from '@/features/ratings/rating-list';
import { formatNumber } from '@/i18n/format';
import { refusalOf } from '@/platform/api';
import { useOnline } from '@/platform/online';
import { Avatar } from '@/ui/avatar';
import { VerifiedBadge } from '@/ui/badges';
import { Button } from '@/ui/button';
import { Card, Section } from '@/ui/card';
import { Column, Row } from '@/ui/layout';
import { Menu } from '@/ui/menu';
import { QueryView } from '@/ui/query-view';
import { goBack, Screen } from '@/ui/screen';
import { EmptyState } from '@/ui/states';
import { Text } from '@/ui/text';
import { StickerList } from './sticker-list';
import { useCollector } from './use-matches';

function Hero({ collector }: { collector: CollectorDetail }): ReactElement {
  const { t } = useTranslation(['matches', 'common']);
  const distance = t('common:distance', { km: collector.distanceKm });
  return (
    <Row gap="md">
      <Avatar name={collector.displayName} size={52} />
      <Column gap="xs" grow align="flex-start">
        <Text variant="label" color="onBand">
          {`${distance} · ${t(`activity.${collector.lastActive}`)}`}
        </Text>
        <Text variant="small" color="onBandQuiet">
          {collector.zoneLabel}
        </Text>
        {collector.verified && <VerifiedBadge />}
      </Column>
    </Row>
  );
}

interface DirectionProps {
  albums: CollectorDetail['albums'];
  side: 'theyHave' | 'theyNeed';
}

function Direction({ albums, side }: DirectionProps): ReactElement {
  const { t } = useTranslation('matches');
  const filled = albums.filter((album) => album[side].length > 0);
  const total = filled.reduce((sum, album) => sum + album[side].length, 0);
  const count = (
    <Text variant="title" color={side === 'theyHave' ? 'primary' : 'spare'}>
      {formatNumber(total)}
    </Text>
  );
  return (
    <Section title={t(`collector.${side}`)} right={count}>
      {filled.map(({ catalogId, [side]: ids }) => (
        <StickerList key={catalogId} catalogId={catalogId} ids={ids} named={albums.length > 1} />
      ))}
      {total === 0 && (
        <Text color="quiet">
          {t(side === 'theyHave' ? 'collector.noneForYou' : 'collector.noneForThem')}
        </Text>
      )}
    </Section>
  );
}

function Details({ collector }: { collector: CollectorDetail }): ReactElement {
  const { t } = useTranslation('matches');
  return (
    <>
      {collector.albums.length > 0 ? (
        <>
          <Direction albums={collector.albums} side="theyHave" />
          <Direction albums={collector.albums} side="theyNeed" />
        </>
      ) : (
        <Text color="quiet">{t('collector.noSharedAlbum')}</Text>
      )}
      <Section title={t('collector.reputation')}>
        <Card>
          <StandingFigures person={collector} />
        </Card>
        <RatingList userId={collector.userId} />
      </Section>
    </>
  );
}

function Collector({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation(['matches', 'common']);
  const query = useCollector(userId);
  const start = useStartChat();
  const online = useOnline();
  const safetyItems = useSafetyItems(goBack);
  const [menuOpen, setMenuOpen] = useState(false);
  const gone = refusalOf(query.error, 'not-found') !== undefined;
  const collector = gone ? undefined : query.data;

  return (
    <Screen
      title={collector?.displayName ?? t('collector.title')}
      hero={collector && <Hero collector={collector} />}
      actions={[
        collector !== undefined && {
          icon: Ellipsis,
          label: t('common:more'),
          onPress: () => setMenuOpen(true),
        },
      ]}
      footer={
        collector && (
          <Button
            icon={ArrowLeftRight}
            label={t('collector.start')}
            disabled={!online}
            loading={start.isPending}
            onPress={() => start.mutate({ userId })}
          />
        )
      }
    >
      {gone ? (
        <EmptyState
          icon={UserX}
          title={t('collector.gone')}
          action={{ label: t('collector.toMatches'), onPress: () => router.dismissTo('/matches') }}
        />
      ) : (
        <QueryView query={query} needsNetwork>
          {(data) => <Details collector={data} />}
        </QueryView>
      )}
      {collector && (
        <Menu
          visible={menuOpen}
          title={collector.displayName}
          items={safetyItems({ kind: 'collector', id: userId }, collector)}
          onDismiss={() => setMenuOpen(false)}
        />
      )}
    </Screen>
  );
}

export function CollectorScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <AdultGate title={useTranslation('matches').t('collector.title')}>
      <Collector userId={id} />
    </AdultGate>
  );
}
