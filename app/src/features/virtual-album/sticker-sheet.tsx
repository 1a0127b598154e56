import type { Sticker } from '@sticker-trade/core/catalogs/catalog';
import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCatalogNames } from '@/features/catalogs/use-names';
import { Photo } from '@/features/photos/photo';
import { Button } from '@/ui/button';
import { Column } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { RADIUS } from '@/ui/theme';
import { Slot } from './slot';

interface StickerSheetProps {
  sticker: Sticker;
  copies: number;
  url: string | undefined;
  onDismiss: () => void;
}

/** One sticker enlarged, with the way to photograph it again. */
export function StickerSheet({ sticker, copies, url, onDismiss }: StickerSheetProps): ReactElement {
  const { t } = useTranslation('virtualAlbum');
  const { stickerLabel } = useCatalogNames();
  const shown = copies > 0 ? url : undefined;
  function photograph(): void {
    onDismiss();
    router.push({ pathname: '/scan', params: { stickerId: sticker.id } });
  }
  return (
    <Sheet
      visible
      title={sticker.number}
      onDismiss={onDismiss}
      footer={<Button icon={Camera} label={t(shown ? 'retake' : 'scanIt')} onPress={photograph} />}
    >
      <Column align="center">
        {shown ? (
          <Photo url={shown} label={stickerLabel(sticker)} fit="contain" style={styles.photo} />
        ) : (
          <Slot
            sticker={sticker}
            owned={copies > 0}
            url={undefined}
            size={{ width: 150, height: 200 }}
          />
        )}
        <Text color="quiet" center>
          {stickerLabel(sticker, copies)}
        </Text>
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', height: 380, borderRadius: RADIUS.card },
});
