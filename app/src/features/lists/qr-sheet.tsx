import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { AlbumQr } from './album-qr';

type QrSheetProps = ComponentProps<typeof AlbumQr> & { visible: boolean; onDismiss: () => void };

export function QrSheet({ visible, onDismiss, ...album }: QrSheetProps): ReactElement {
  const { t } = useTranslation('lists');
  return (
    <Sheet visible={visible} title={t('qr.label')} onDismiss={onDismiss}>
      <AlbumQr {...album} />
      <Text color="quiet" center>
        {t('qr.hint')}
      </Text>
    </Sheet>
  );
}
