import type { Catalog } from '@sticker-trade/core/catalogs/catalog';
import { stickerLines, withoutFlags } from '@sticker-trade/core/lists/write-text';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FileText from 'lucide-react-native/icons/file-text';
import Image from 'lucide-react-native/icons/image';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RowGroup } from '@/ui/card';
import { Field } from '@/ui/field';
import { ListRow } from '@/ui/list-row';
import type { ListSource } from './use-list-source';

interface ListInputProps {
  label: string;
  catalog: Catalog;
  source: ListSource;
}

export function ListInput({ label, catalog, source }: ListInputProps): ReactElement {
  const { t } = useTranslation('lists');
  const sample = (...places: number[]): string =>
    withoutFlags(stickerLines(places.flatMap((at) => catalog.stickers[at] ?? [])).join('\n'));
  return (
    <>
      <Field
        label={label}
        multiline
        autoCorrect={false}
        autoCapitalize="none"
        placeholder={t('source.example', {
          missing: sample(11, 16, 23),
          duplicates: sample(15, 25),
        })}
        value={source.text}
        onChangeText={source.setText}
        style={styles.box}
      />
      <RowGroup>
        <ListRow icon={ClipboardPaste} title={t('source.paste')} onPress={source.paste} />
        <ListRow icon={ScanQrCode} title={t('source.scan')} onPress={source.scan} />
        <ListRow icon={Image} title={t('source.picture')} onPress={source.openPicture} />
        <ListRow icon={FileText} title={t('source.file')} onPress={source.openFile} />
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({ box: { height: 160 } });
