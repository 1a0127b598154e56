import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCatalogNames } from '@/features/catalogs/use-names';
import type { OpenAlbum } from '@/features/inventory/use-albums';
import { WithAlbum } from '@/features/inventory/with-album';
import { Button } from '@/ui/button';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { ImportPreview } from './import-preview';
import { ListInput } from './list-input';
import { useListSource } from './use-list-source';
import { useVisitorList } from './visitor-list';

function Import({ album, catalog }: OpenAlbum): ReactElement {
  const { t } = useTranslation('lists');
  const { catalogName } = useCatalogNames();
  const source = useListSource(useVisitorList(({ list }) => list));
  useEffect(() => useVisitorList.setState({ list: undefined }), []);

  if (source.list)
    return <ImportPreview {...{ album, catalog }} list={source.list} onBack={source.putAside} />;
  return (
    <Screen
      title={t('import.title')}
      subtitle={catalogName(catalog)}
      footer={<Button label={t('import.preview')} onPress={source.submit} />}
    >
      <Text color="quiet">{t('import.intro')}</Text>
      <ListInput label={t('source.yours')} {...{ catalog, source }} />
      {source.scanner}
    </Screen>
  );
}

export function ImportScreen(): ReactElement {
  const { t } = useTranslation('lists');
  return (
    <WithAlbum title={t('import.title')}>
      {(open) => <Import key={open.album.id} {...open} />}
    </WithAlbum>
  );
}
