import { MATCH_ORDERS, type MatchFilters, type MatchOrder } from '@sticker-trade/core/matches/wire';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import Route from 'lucide-react-native/icons/route';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { AdultGate } from '@/features/accounts/adult-gate';
import { useMe } from '@/features/accounts/use-me';
import { openPaywall, usePlanGate } from '@/features/accounts/use-plan-gate';
import { useLatestAlerts } from '@/features/alerts/use-alerts';
import { useOnline } from '@/platform/online';
import { Chip } from '@/ui/chip';
import { Column, Row } from '@/ui/layout';
import { QueryView } from '@/ui/query-view';
import { Screen } from '@/ui/screen';
import { Segmented } from '@/ui/segmented';
import { ShowMore } from '@/ui/show-more';
import { Slider } from '@/ui/slider';
import { SPACE } from '@/ui/theme';
import { countFilters, FiltersChip } from './match-filters';
import { MatchRow } from './match-row';
import { NoMatches } from './no-matches';
import { useMatches } from './use-matches';
import { useRadius } from './use-radius';

const CARD_WIDTH = 380;
const MAX_COLUMNS = 3;

function Matches(): ReactElement {
  const { t } = useTranslation('matches');
  const { zoneLabel } = useMe();
  const gate = usePlanGate();
  const online = useOnline();
  const unread = useLatestAlerts().data?.unread;
  const radius = useRadius();
  const [sort, setSort] = useState<MatchOrder>('swap');
  const [chosen, setFilters] = useState<MatchFilters>({});
  const filters = gate.allows('matchFilters') ? chosen : {};
  const query = useMatches({ radiusKm: radius.km, sort, ...filters });
  const listed = online ? (query.data?.pages.flatMap((page) => page.matches) ?? []) : [];
  // Someone whose rank falls between two pages is served twice.
  const matches = [...new Map(listed.map((match) => [match.userId, match])).values()];

  const { width, fontScale } = useWindowDimensions();
  const columns = Math.min(MAX_COLUMNS, Math.floor(width / fontScale / CARD_WIDTH) || 1);

  const controls = (
    <Row wrap align="flex-end" style={styles.controls}>
      <Column basis={280}>
        <Slider
          label={t('radius')}
          valueText={t('radiusValue', { km: radius.shownKm })}
          value={radius.shownKm}
          min={1}
          max={radius.maxKm}
          onChange={radius.set}
          onBeyondMax={gate.plan === 'free' ? () => openPaywall('radiusKm') : undefined}
        />
      </Column>
      <Row wrap style={styles.chips}>
        <Chip icon={Route} label={t('planner')} onPress={() => router.push('/planner')} />
        <FiltersChip filters={filters} onChange={setFilters} />
      </Row>
      <Column basis={280}>
        <Segmented
          label={t('order.label')}
          value={sort}
          options={MATCH_ORDERS.map((value) => ({ value, label: t(`order.${value}`) }))}
          onChange={setSort}
        />
      </Column>
    </Row>
  );
  // The states stand under the list, so that the slider stays under the finger while it loads.
  const ending = (
    <QueryView query={query} needsNetwork>
      {() =>
        matches.length > 0 ? (
          <ShowMore query={query} />
        ) : (
          <NoMatches
            radius={radius}
            onClearFilters={countFilters(filters) > 0 ? () => setFilters({}) : undefined}
          />
        )
      }
    </QueryView>
  );

  return (
    <Screen
      title={t('title')}
      subtitle={zoneLabel?.split(', ', 2).join(', ')}
      scroll={false}
      width="wide"
      actions={[
        { icon: Bell, label: t('alerts'), badge: unread, onPress: () => router.push('/alerts') },
      ]}
    >
      <FlatList
        key={columns}
        numColumns={columns}
        data={matches}
        keyExtractor={(match) => match.userId}
        renderItem={({ item }) => (
          <View style={[styles.cell, { width: `${100 / columns}%` }]}>
            <MatchRow match={item} />
          </View>
        )}
        ListHeaderComponent={controls}
        ListFooterComponent={ending}
        contentContainerStyle={styles.list}
        refreshing={false}
        onRefresh={() => void query.refetch()}
        onEndReached={() => {
          if (query.hasNextPage && !query.isFetching && !query.isError) void query.fetchNextPage();
        }}
      />
    </Screen>
  );
}

export function MatchesScreen(): ReactElement {
  return (
    <AdultGate title={useTranslation('matches').t('title')}>
      <Matches />
    </AdultGate>
  );
}

const styles = StyleSheet.create({
  list: { padding: SPACE.md, paddingTop: SPACE.sm },
  controls: { columnGap: SPACE.xl, rowGap: SPACE.xs, padding: SPACE.xs },
  chips: { flexShrink: 1, rowGap: 0 },
  cell: { padding: SPACE.xs },
});
