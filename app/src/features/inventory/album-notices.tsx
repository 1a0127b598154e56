import { progressOf } from '@sticker-trade/core/inventory/progress';
import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useQueries } from '@tanstack/react-query';
import { catalogQuery } from '@/features/catalogs/use-catalog';
import { useOnline } from '@/platform/online';
import { Banner } from '@/ui/banner';
import { Text } from '@/ui/text';
import { unsyncedIn } from './inventory-store';
import { useAlbums, type OpenAlbum } from './use-albums';
import { useCollectionValue, useInventoryState, useInventoryStore } from './use-inventory';

const NAMED_SETBACKS = 12;

/** One line that is always there, so that the grid never moves under a finger when it changes. */
export function StatusLine({ album, catalog }: OpenAlbum): ReactElement {
  const { t } = useTranslation('album');
  const online = useOnline();
  const unsent = useInventoryState((state) => (online ? 0 : unsyncedIn(state)));
  const empty = useCollectionValue(
    album.id,
    (held) => progressOf(catalog.stickers, held).owned === 0,
  );
  const settled = empty ? t('allMissing') : t('longPressHint');
  return (
    <Text variant="small" color={empty ? 'ink' : 'quiet'} center>
      {unsent > 0 ? t('unsent', { count: unsent }) : settled}
    </Text>
  );
}

export function ReadOnlyBanner(): ReactElement {
  const { t } = useTranslation('album');
  return (
    <Banner
      tone="gold"
      icon={Lock}
      message={t('readOnly.banner')}
      action={{ label: t('readOnly.action'), onPress: () => router.push('/albums') }}
    />
  );
}

/** Names the stickers whose edits did not take, until the person dismisses it. */
export function SetbackBanner(): ReactElement | null {
  const { t } = useTranslation('album');
  const store = useInventoryStore();
  const setbacks = useInventoryState((now) => now.setbacks);
  const albums = useAlbums().data ?? [];
  const catalogs = useQueries({
    queries: setbacks.length > 0 ? albums.map(({ catalogId }) => catalogQuery(catalogId)) : [],
  });
  const outcome = setbacks[0]?.outcome;
  if (!outcome) return null;

  const ids = new Set(setbacks.flatMap((each) => (each.outcome === outcome ? each.stickerId : [])));
  const named = catalogs
    .flatMap(({ data }) => data?.stickers.filter(({ id }) => ids.has(id)) ?? [])
    .slice(0, NAMED_SETBACKS)
    .map(({ number }) => number);
  if (ids.size > named.length) named.push(t('setbacks.more', { count: ids.size - named.length }));
  const dismiss = (): void => void store.dismissSetbacks(outcome).catch(console.warn);
  return (
    <Banner
      tone="spare"
      message={t(`setbacks.${outcome}`, { numbers: named.join(', ') })}
      action={{ label: t('setbacks.dismiss'), onPress: dismiss }}
    />
  );
}
