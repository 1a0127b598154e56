import { router } from 'expo-router';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Search from 'lucide-react-native/icons/search';
import Store from 'lucide-react-native/icons/store';
import Tag from 'lucide-react-native/icons/tag';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useDebounce } from 'use-debounce';
import { AdultGate } from '@/features/accounts/adult-gate';
import { usePlanGate } from '@/features/accounts/use-plan-gate';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Chip } from '@/ui/chip';
import { Field } from '@/ui/field';
import { Column, Row } from '@/ui/layout';
import { QueryView } from '@/ui/query-view';
import { Screen } from '@/ui/screen';
import { ShowMore } from '@/ui/show-more';
import { EmptyState } from '@/ui/states';
import { SPACE } from '@/ui/theme';
import { ListingTile } from './listing-tile';
import { useListings } from './use-listings';

const TILE_WIDTH = 220;
const TYPING_PAUSE_MS = 250;
const MAX_COLUMNS = 5;
const EVERYTHING = { text: '', missing: false, mine: false };

export function MarketScreen(): ReactElement {
  const { t } = useTranslation('market');
  return (
    <AdultGate title={t('title')}>
      <Market />
    </AdultGate>
  );
}

function Market(): ReactElement {
  const { t } = useTranslation('market');
  const { pass } = usePlanGate();
  const [{ text, missing, mine }, setFilter] = useState(EVERYTHING);
  const [words] = useDebounce(text.trim(), TYPING_PAUSE_MS);
  const query = useListings({
    text: words,
    missing: `${missing}`,
    mine: `${mine}`,
  });
  const km = query.data?.pages[0]?.radiusKm;
  const { width, fontScale } = useWindowDimensions();
  const columns = Math.min(MAX_COLUMNS, Math.ceil(width / fontScale / TILE_WIDTH));
  const sell = {
    icon: Tag,
    label: t('sell'),
    onPress: () => pass('listings') && router.push('/listings/new'),
  };

  function emptyState(): Omit<Parameters<typeof EmptyState>[0], 'icon'> {
    if (text || missing) {
      const action = { label: t('empty.clear'), onPress: () => setFilter({ ...EVERYTHING, mine }) };
      return { title: t('empty.filtered'), action };
    }
    if (mine) return { title: t('empty.mine'), message: t('empty.mineMessage'), action: sell };
    const action = { label: t('empty.action'), onPress: () => router.navigate('/matches') };
    return { title: t('empty.title'), message: t('empty.message'), action };
  }

  return (
    <Screen
      title={t('title')}
      subtitle={km ? t('within', { km }) : undefined}
      scroll={false}
      width="wide"
      band={
        <Row>
          <Column grow>
            <Field
              hideLabel
              icon={Search}
              label={t('search')}
              placeholder={t('search')}
              value={text}
              maxLength={100}
              autoCorrect={false}
              returnKeyType="search"
              onChangeText={(typed) => setFilter({ text: typed, missing, mine })}
            />
          </Column>
          <Button compact kind="gold" {...sell} label={t('sellShort')} aria-label={t('sell')} />
        </Row>
      }
    >
      <QueryView query={query} needsNetwork>
        {({ pages }) => (
          <FlatList
            key={columns}
            numColumns={columns}
            data={pages.flatMap((page) => page.listings)}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.list}
            onEndReached={() =>
              query.hasNextPage &&
              !query.isError &&
              void query.fetchNextPage({ cancelRefetch: false })
            }
            renderItem={({ item }) => (
              <View style={[styles.cell, { width: `${100 / columns}%` }]}>
                <ListingTile listing={item} />
              </View>
            )}
            ListHeaderComponent={
              <Column gap="xs" style={styles.header}>
                <Row wrap style={styles.chips}>
                  <Chip
                    label={t('onlyMissing')}
                    selected={missing}
                    onPress={() => setFilter({ text, missing: !missing, mine: false })}
                  />
                  <Chip
                    label={t('mine')}
                    selected={mine}
                    onPress={() => setFilter({ text, missing: false, mine: !mine })}
                  />
                </Row>
                <Banner tone="neutral" icon={HandCoins} message={t('noMoney')} />
              </Column>
            }
            ListEmptyComponent={<EmptyState icon={Store} {...emptyState()} />}
            ListFooterComponent={<ShowMore query={query} />}
          />
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, paddingHorizontal: SPACE.md, paddingBottom: SPACE.lg },
  header: { padding: SPACE.xs },
  chips: { rowGap: 0 },
  cell: { padding: SPACE.xs },
});
