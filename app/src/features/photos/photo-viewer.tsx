import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Overlay } from '@/platform/overlay';
import { IconButton } from '@/ui/icon-button';
import { makeStyles, SPACE } from '@/ui/theme';
import { Photo } from './photo';

interface PhotoViewerProps {
  /** Without one, nothing is shown. */
  url: string | null | undefined;
  label?: string;
  onDismiss: () => void;
}

/** One photo, over the whole screen. */
export function PhotoViewer({ url, label, onDismiss }: PhotoViewerProps): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation(['photos', 'common']);
  const { top, bottom } = useSafeAreaInsets();
  if (!url) return null;
  return (
    <Overlay label={label ?? t('photo')} onDismiss={onDismiss}>
      <View style={[styles.stage, { paddingTop: top, paddingBottom: bottom }]}>
        <IconButton
          icon={X}
          color="white"
          label={t('common:close')}
          style={styles.close}
          onPress={onDismiss}
        />
        <Photo url={url} label={label ?? t('photo')} fit="contain" style={styles.stage} />
      </View>
    </Overlay>
  );
}

const useStyles = makeStyles((colors) => ({
  stage: { flex: 1, backgroundColor: colors.black },
  close: { alignSelf: 'flex-end', margin: SPACE.sm },
}));
