import type { Catalog } from '@sticker-trade/core/catalogs/catalog';
import { collectionFrom } from '@sticker-trade/core/lists/preview';
import type { SharedList } from '@sticker-trade/core/lists/share-link';
import { sidesOf } from '@sticker-trade/core/lists/swap-in-person';
import { router, useLocalSearchParams } from 'expo-router';
import Unlink from 'lucide-react-native/icons/unlink';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCatalog } from '@/features/catalogs/use-catalog';
import { useCatalogNames } from '@/features/catalogs/use-names';
import { refusalOf } from '@/platform/api';
import { useSession } from '@/platform/session';
import { Button } from '@/ui/button';
import { QueryView } from '@/ui/query-view';
import { Screen } from '@/ui/screen';
import { EmptyState } from '@/ui/states';
import { Text } from '@/ui/text';
import { ListInput } from './list-input';
import { ListQuestions } from './list-questions';
import { useSharedList } from './lists-api';
import { SwapSides } from './swap-sides';
import { useListSource } from './use-list-source';
import { useReading } from './use-reading';
import { useVisitorList } from './visitor-list';

interface SharedProps {
  token: string;
  shared: SharedList;
  catalog: Catalog;
}

/** Their lists or, once the visitor has given their own, the swap between the two. */
function Lists({
  token,
  shared,
  catalog,
  list,
  onCompare,
}: SharedProps & { list?: string; onCompare: () => void }): ReactElement {
  const { t } = useTranslation('lists');
  const { catalogName } = useCatalogNames();
  const session = useSession();
  const read = useReading(list ?? '', catalog);
  const name = shared.displayName;
  const sides = useMemo(() => {
    const copies = new Map(Object.entries(shared.copies));
    if (list)
      return sidesOf(
        catalog.stickers,
        { copies: collectionFrom(read.reading, catalog) },
        { copies },
      );
    return {
      receive: catalog.stickers.filter(({ id }) => (copies.get(id) ?? 0) > 1),
      give: catalog.stickers.filter(({ id }) => !copies.get(id)),
    };
  }, [shared, catalog, list, read.reading]);
  const join = (): void => {
    useVisitorList.setState({ list });
    const next = `/lists/join?token=${encodeURIComponent(token)}`;
    router.push(session ? next : { pathname: '/sign-in', params: { next } });
  };

  return (
    <Screen
      title={t('shared.title', { name })}
      subtitle={catalogName(catalog)}
      scroll={false}
      back={session !== null}
      band={
        list ? (
          <Text variant="title" color="onBand">
            {t('shared.balance', { receive: sides.receive.length, give: sides.give.length })}
          </Text>
        ) : undefined
      }
      footer={
        <>
          <Button
            kind={list ? 'outline' : 'primary'}
            label={t(list ? 'import.edit' : 'shared.compare')}
            onPress={onCompare}
          />
          {session?.userId !== shared.userId && (
            <Button
              kind={list ? 'primary' : 'outline'}
              label={t(session ? 'shared.chat' : 'shared.join', { name })}
              onPress={join}
            />
          )}
        </>
      }
    >
      <SwapSides
        {...{ catalog, sides }}
        labels={list ? undefined : { receive: t('shared.spares'), give: t('shared.needs') }}
        header={<ListQuestions {...read} />}
      />
    </Screen>
  );
}

function Shared(props: SharedProps): ReactElement {
  const { t } = useTranslation('lists');
  const source = useListSource();
  const [comparing, setComparing] = useState(false);
  const compare = (): void => {
    source.putAside();
    setComparing(true);
  };
  if (source.list || !comparing)
    return <Lists key={source.list} {...props} list={source.list} onCompare={compare} />;
  return (
    <Screen
      title={t('shared.compare')}
      back={() => setComparing(false)}
      footer={<Button label={t('swap.see')} onPress={source.submit} />}
    >
      <Text color="quiet">{t('shared.compareHint')}</Text>
      <ListInput label={t('source.yours')} catalog={props.catalog} source={source} />
      {source.scanner}
    </Screen>
  );
}

/** The page behind a share link. It needs no sign-in. */
export function SharedListScreen(): ReactElement {
  const { t } = useTranslation(['lists', 'common']);
  const { token } = useLocalSearchParams<{ token: string }>();
  const shared = useSharedList(token);
  const catalog = useCatalog(shared.data?.catalogId);
  const isGone = refusalOf(shared.error, 'not-found');
  if (shared.data && catalog.data && !isGone)
    return <Shared token={token} shared={shared.data} catalog={catalog.data} />;
  return (
    <Screen title={t('common:appName')} back={false}>
      {isGone ? (
        <EmptyState
          icon={Unlink}
          title={t('shared.goneTitle')}
          message={t('shared.goneMessage')}
          action={{ label: t('shared.openApp'), onPress: () => router.replace('/') }}
        />
      ) : (
        <QueryView<unknown> query={shared.data ? catalog : shared}>{() => null}</QueryView>
      )}
    </Screen>
  );
}
