import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Images from 'lucide-react-native/icons/images';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LocalPhoto } from '@/platform/local-photo';
import { mayUseCamera, pickPhoto, type PhotoSource } from '@/platform/pick-photo';
import { shrinkPhoto } from '@/platform/shrink-photo';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Menu } from '@/ui/menu';
import { Sheet } from '@/ui/sheet';
import { hideToast, toast } from '@/ui/toast';

interface PhotoMenuProps {
  visible: boolean;
  onDismiss: () => void;
  /** Gets the photo resized for upload. Keep the menu mounted, as this comes after it closes. */
  onPick: (photo: LocalPhoto) => void;
}

/** Camera or gallery. When the camera is denied, it offers the gallery instead. */
export function PhotoMenu({ visible, onDismiss, onPick }: PhotoMenuProps): ReactElement {
  const { t } = useTranslation('photos');
  const [denied, setDenied] = useState(false);

  async function choose(source: PhotoSource): Promise<void> {
    const refused = source === 'camera' && !(await mayUseCamera());
    setDenied(refused);
    const uri = refused ? undefined : await pickPhoto(source);
    if (!uri) return;
    toast(t('preparing'));
    onPick(await shrinkPhoto(uri).finally(hideToast));
  }
  const from = (source: PhotoSource) => (): void =>
    void choose(source).catch(() => toast(t('unreadable')));
  const gallery = { label: t('gallery'), icon: Images, onPress: from('gallery') };

  return (
    <>
      <Menu
        visible={visible}
        title={t('add')}
        items={[{ label: t('camera'), icon: Camera, onPress: from('camera') }, gallery]}
        onDismiss={onDismiss}
      />
      <Sheet visible={denied} title={t('add')} onDismiss={() => setDenied(false)}>
        <Banner tone="neutral" icon={CameraOff} message={t('cameraDenied')} />
        <Button {...gallery} />
      </Sheet>
    </>
  );
}
