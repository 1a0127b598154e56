import type { Holders } from '@sticker-trade/core/alerts/alert';
import { router, useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AdultGate } from '@/features/accounts/adult-gate';
import { Avatar } from '@/ui/avatar';
import { VerifiedBadge } from '@/ui/badges';
import { RowGroup } from '@/ui/card';
import { Column, Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { QueryView } from '@/ui/query-view';
import { Screen } from '@/ui/screen';
import { Rating } from '@/ui/stars';
import { ShowMore } from '@/ui/show-more';
import { EmptyState } from '@/ui/states';
import { StickerTile } from '@/ui/sticker-tile';
import { Text } from '@/ui/text';
import { useHolderPages } from './use-alerts';

function HolderRow({ holder }: { holder: Holders['holders'][number] }): ReactElement {
  const { t } = useTranslation(['alerts', 'common']);
  const trades = t('holders.count', { count: holder.completedTrades });
  return (
    <ListRow
      left={<Avatar name={holder.displayName} />}
      title={holder.displayName}
      subtitle={`${t('common:distance', { km: holder.distanceKm })} · ${trades}`}
      right={
        <Row>
          {holder.verified && <VerifiedBadge compact />}
          <Rating average={holder.ratingAvg} count={holder.ratingCount} />
        </Row>
      }
      onPress={() => router.push(`/collectors/${holder.userId}`)}
    />
  );
}

function HolderList(): ReactElement {
  const { t } = useTranslation('alerts');
  const query = useHolderPages(useLocalSearchParams<{ id: string }>().id);
  const sticker = query.data?.[0]?.sticker;
  return (
    <Screen title={t('holders.title')}>
      {sticker && (
        <Row gap="lg">
          <Column aria-hidden>
            <StickerTile sticker={sticker} copies={1} width={64} />
          </Column>
          <Column grow gap="xs">
            <Text variant="heading">{`${sticker.number} ${sticker.playerName}`.trim()}</Text>
            <Text color="quiet">{sticker.team}</Text>
          </Column>
        </Row>
      )}
      <QueryView query={query} needsNetwork>
        {(pages) =>
          pages[0]?.holders.length ? (
            <RowGroup>
              {pages.flatMap(({ holders }) =>
                holders.map((holder) => <HolderRow key={holder.userId} holder={holder} />),
              )}
            </RowGroup>
          ) : (
            <EmptyState
              icon={SearchX}
              title={t('holders.emptyTitle')}
              message={t('holders.emptyMessage')}
              action={{ label: t('seeMatches'), onPress: () => router.navigate('/matches') }}
            />
          )
        }
      </QueryView>
      <ShowMore query={query} />
    </Screen>
  );
}

export function HoldersScreen(): ReactElement {
  const { t } = useTranslation('alerts');
  return (
    <AdultGate title={t('holders.title')}>
      <HolderList />
    </AdultGate>
  );
}
