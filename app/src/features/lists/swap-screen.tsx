import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCatalogNames } from '@/features/catalogs/use-names';
import type { OpenAlbum } from '@/features/inventory/use-albums';
import { useCollection } from '@/features/inventory/use-inventory';
import { WithAlbum } from '@/features/inventory/with-album';
import { Button } from '@/ui/button';
import { Screen } from '@/ui/screen';
import { Segmented } from '@/ui/segmented';
import { Text } from '@/ui/text';
import { AlbumQr } from './album-qr';
import { ListInput } from './list-input';
import { SwapTable } from './swap-table';
import { useListSource } from './use-list-source';

const WAYS = ['code', 'list'] as const;

function SwapInPerson({ album, catalog }: OpenAlbum): ReactElement {
  const { t } = useTranslation('lists');
  const { catalogName } = useCatalogNames();
  const collection = useCollection(album.id);
  const source = useListSource();
  const [way, setWay] = useState<(typeof WAYS)[number]>('code');

  if (source.list)
    return (
      <SwapTable {...{ album, catalog, collection }} list={source.list} onBack={source.putAside} />
    );
  return (
    <Screen
      title={t('swap.title')}
      subtitle={catalogName(catalog)}
      footer={
        way === 'code' ? (
          <Button icon={ScanQrCode} label={t('swap.scan')} onPress={source.scan} />
        ) : (
          <Button label={t('swap.see')} onPress={source.submit} />
        )
      }
    >
      <Segmented
        label={t('swap.way')}
        value={way}
        onChange={setWay}
        options={WAYS.map((value) => ({ value, label: t(`swap.${value}`) }))}
      />
      {way === 'code' ? (
        <>
          <AlbumQr {...{ catalog, collection }} />
          <Text color="quiet" center>
            {t('swap.intro')}
          </Text>
        </>
      ) : (
        <ListInput label={t('source.theirs')} {...{ catalog, source }} />
      )}
      {source.scanner}
    </Screen>
  );
}

export function SwapScreen(): ReactElement {
  const { t } = useTranslation('lists');
  return (
    <WithAlbum title={t('swap.title')}>
      {(open) => <SwapInPerson key={open.album.id} {...open} />}
    </WithAlbum>
  );
}
