import { useLocalSearchParams } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCatalogNames } from '@/features/catalogs/use-names';
import type { OpenAlbum } from '@/features/inventory/use-albums';
import { PhotoMenu } from '@/features/photos/photo-menu';
import { UploadList } from '@/features/photos/upload-list';
import type { UploadQueue } from '@/features/photos/use-upload-queue';
import { useOnline } from '@/platform/online';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Screen } from '@/ui/screen';
import { OfflineState } from '@/ui/states';
import { SampleButton } from './sample-button';
import { ScanGuide } from './scan-guide';
import { ScanProgress } from './scan-progress';
import { useQuota } from './use-quota';
import type { ShownScan } from './use-scan';

interface ScanStartProps extends OpenAlbum {
  queue: UploadQueue;
  /** The last scan, which found nothing. */
  missed: ShownScan | null | undefined;
  /** Given when the device has a connection but the server gave no answer. */
  reconnect?: () => void;
}

export function ScanStart({ catalog, queue, missed, reconnect }: ScanStartProps): ReactElement {
  const { t } = useTranslation('scan');
  const { stickerLabel } = useCatalogNames();
  const { stickerId } = useLocalSearchParams<{ stickerId?: string }>();
  const retaking = catalog.stickers.find(({ id }) => id === stickerId);
  const online = useOnline() && !reconnect;
  const { text, mayScan } = useQuota();
  const [choosing, setChoosing] = useState(false);
  const [upload] = queue.uploads;

  return (
    <Screen
      title={t('title')}
      subtitle={text}
      footer={
        online &&
        !upload && (
          <>
            <SampleButton catalogId={catalog.id} onPick={queue.add} />
            <Button icon={Camera} label={t('start')} onPress={() => setChoosing(mayScan())} />
          </>
        )
      }
    >
      {upload && upload.progress !== null ? (
        <ScanProgress photo={upload.photo} share={upload.progress} />
      ) : (
        <>
          <UploadList queue={queue} />
          {missed && !upload && (
            <Banner
              tone="gold"
              message={
                missed.emptySlots.length > 0
                  ? t('onlyEmptySlots', { count: missed.emptySlots.length })
                  : t('noMatch')
              }
            />
          )}
          {retaking && <Banner message={t('retaking', { sticker: stickerLabel(retaking) })} />}
          {online ? <ScanGuide catalog={catalog} /> : <OfflineState onRetry={reconnect} />}
        </>
      )}
      <PhotoMenu visible={choosing} onDismiss={() => setChoosing(false)} onPick={queue.add} />
    </Screen>
  );
}
