import { writeChecklist } from '@sticker-trade/core/lists/write-checklist';
import { writeCsv } from '@sticker-trade/core/lists/write-csv';
import { withoutFlags, writeText } from '@sticker-trade/core/lists/write-text';
import Copy from 'lucide-react-native/icons/copy';
import Printer from 'lucide-react-native/icons/printer';
import QrCode from 'lucide-react-native/icons/qr-code';
import Share2 from 'lucide-react-native/icons/share-2';
import Table from 'lucide-react-native/icons/table';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCatalogNames } from '@/features/catalogs/use-names';
import type { OpenAlbum } from '@/features/inventory/use-albums';
import { useCollection } from '@/features/inventory/use-inventory';
import { WithAlbum } from '@/features/inventory/with-album';
import { currentLanguage } from '@/i18n/i18n';
import { printPage, saveTextFile } from '@/platform/text-files';
import { Button } from '@/ui/button';
import { Card, RowGroup } from '@/ui/card';
import { Column } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { Segmented } from '@/ui/segmented';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { FewAtFirst } from './few-at-first';
import { QrSheet } from './qr-sheet';
import { copyAndTell, sendText } from './send-text';
import { ShareLinkSection } from './share-link-section';

const CHOICES = ['both', 'missing', 'duplicates'] as const;

function withoutChatMarks(line: string): string {
  return line.replace(/^\*(.*)\*/, '$1').replace(/^(\w+) \W+:/, '$1:');
}

function Share({ album, catalog }: OpenAlbum): ReactElement {
  const { t } = useTranslation(['lists', 'common']);
  const { catalogName, sectionName } = useCatalogNames();
  const collection = useCollection(album.id);
  const [choice, setChoice] = useState<(typeof CHOICES)[number]>('both');
  const [showsQr, setShowsQr] = useState(false);
  const text = writeText(
    catalog,
    collection,
    currentLanguage(),
    choice === 'both' ? undefined : [choice],
  );
  const attempt = (work: Promise<void>): void => void work.catch(() => toast(t('common:failed')));
  const checklist = { title: catalogName(catalog), legend: t('share.legend'), sectionName };

  return (
    <Screen
      title={t('share.title')}
      subtitle={catalogName(catalog)}
      footer={
        <Button
          icon={Share2}
          label={t('share.send')}
          disabled={!text}
          onPress={() => void sendText(text)}
        />
      }
    >
      <Segmented
        label={t('share.what')}
        value={choice}
        onChange={setChoice}
        options={CHOICES.map((value) => ({ value, label: t(`share.${value}`) }))}
      />
      <Card>
        <Column gap="xs">
          {!text && <Text color="quiet">{t('share.noDuplicates')}</Text>}
          <FewAtFirst key={choice} items={withoutFlags(text).split('\n').filter(Boolean)} first={5}>
            {(line, at) => (
              <Text key={at} variant={line.startsWith('*') ? 'strong' : 'small'}>
                {withoutChatMarks(line)}
              </Text>
            )}
          </FewAtFirst>
        </Column>
      </Card>
      <RowGroup>
        <ListRow
          icon={Copy}
          title={t('share.copy')}
          disabled={!text}
          onPress={() => void copyAndTell(text)}
        />
        <ListRow icon={QrCode} title={t('qr.show')} onPress={() => setShowsQr(true)} />
        <ListRow
          icon={Table}
          title={t('share.csv')}
          onPress={() =>
            attempt(
              saveTextFile(
                `${catalog.id}.csv`,
                writeCsv(catalog, collection, currentLanguage()),
                'text/csv',
              ),
            )
          }
        />
        <ListRow
          icon={Printer}
          title={t('share.print')}
          onPress={() => attempt(printPage(writeChecklist(catalog, collection, checklist)))}
        />
      </RowGroup>
      <ShareLinkSection albumId={album.id} />
      <QrSheet {...{ catalog, collection }} visible={showsQr} onDismiss={() => setShowsQr(false)} />
    </Screen>
  );
}

export function ShareScreen(): ReactElement {
  const { t } = useTranslation('lists');
  return <WithAlbum title={t('share.title')}>{(open) => <Share {...open} />}</WithAlbum>;
}
