import type { Filter } from '@sticker-trade/core/inventory/filters';
import { router } from 'expo-router';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Lock from 'lucide-react-native/icons/lock';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useCatalogNames } from '@/features/catalogs/use-names';
import { useOwnBack } from '@/platform/system-back';
import { Button } from '@/ui/button';
import { Field } from '@/ui/field';
import { IconButton } from '@/ui/icon-button';
import { Column, Row } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { EmptyState } from '@/ui/states';
import { SPACE } from '@/ui/theme';
import { AlbumGrid } from './album-grid';
import { ReadOnlyBanner, SetbackBanner, StatusLine } from './album-notices';
import { useAlbumPreferences } from './album-preferences';
import { AlbumOptions, Shortcuts } from './album-tools';
import { AlbumProgress, FilterBar } from './album-totals';
import { Celebration } from './celebration';
import type { OpenAlbum } from './use-albums';
import { useShownGroups } from './use-shown-groups';
import { WithAlbum } from './with-album';

/** In a window lower than this, the filters scroll away to leave room for the stickers. */
const SHORT_WINDOW = 500;

export function AlbumScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <WithAlbum title={t('tabs.album')}>
      {(open) => <Album key={open.album.id} {...open} />}
    </WithAlbum>
  );
}

function Album(open: OpenAlbum): ReactElement {
  const { t } = useTranslation('album');
  const { catalogName } = useCatalogNames();
  const [filter, setFilter] = useState<Filter>('all');
  // Undefined while the search box is closed.
  const [query, setQuery] = useState<string>();
  const [optionsOpen, setOptionsOpen] = useState(false);
  const locked = useAlbumPreferences((preferences) => preferences.locked);
  const searched = useDeferredValue(query);
  const groups = useShownGroups(open, filter, searched);
  useOwnBack(query === undefined ? undefined : () => setQuery(undefined));

  const showAll = (): void => {
    setFilter('all');
    setQuery(undefined);
  };
  const example = open.catalog.stickers[9]?.number ?? '1';
  const { height, fontScale } = useWindowDimensions();
  const short = height / fontScale < SHORT_WINDOW;
  const bar = (
    <View style={styles.bar}>
      <FilterBar {...open} value={filter} onChange={setFilter} />
      <SetbackBanner />
    </View>
  );

  return (
    <Screen
      title={catalogName(open.catalog)}
      scroll={false}
      width="wide"
      actions={[
        { icon: Search, label: t('search'), onPress: () => setQuery(query ?? '') },
        { icon: LibraryBig, label: t('picker.title'), onPress: () => router.push('/albums') },
        {
          icon: locked ? Lock : EllipsisVertical,
          label: t('tools.options'),
          onPress: () => setOptionsOpen(true),
        },
      ]}
      band={
        query === undefined ? (
          <Row gap="lg">
            <AlbumProgress {...open} />
            <Button
              kind="band"
              icon={ScanLine}
              label={t('scan')}
              onPress={() => router.push('/scan')}
            />
          </Row>
        ) : (
          <Field
            autoFocus
            hideLabel
            icon={Search}
            label={t('searchHint')}
            placeholder={t('searchHint')}
            value={query}
            onChangeText={setQuery}
            maxLength={200}
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="search"
            right={
              <IconButton icon={X} label={t('closeSearch')} onPress={() => setQuery(undefined)} />
            }
          />
        )
      }
    >
      {!short && bar}
      <AlbumGrid
        {...open}
        groups={groups}
        view={`${filter}/${searched ?? ''}`}
        header={
          <>
            {short && bar}
            {query === undefined && (
              <Column style={styles.header} gap="sm">
                {open.album.readOnly && <ReadOnlyBanner />}
                <Shortcuts />
                <StatusLine {...open} />
              </Column>
            )}
          </>
        }
        empty={
          <EmptyState
            icon={Search}
            title={t(searched ? 'nothing.search' : `nothing.${filter}`)}
            message={searched ? t('nothing.searchHint', { example }) : undefined}
            action={{ label: t('nothing.showAll'), onPress: showAll }}
          />
        }
      />
      {optionsOpen && <AlbumOptions onClose={() => setOptionsOpen(false)} />}
      <Celebration />
    </Screen>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
  header: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm },
});
