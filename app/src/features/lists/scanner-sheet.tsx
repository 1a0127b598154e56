import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { QrCamera } from '@/platform/qr-camera';
import { Banner } from '@/ui/banner';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { makeStyles, RADIUS } from '@/ui/theme';

interface ScannerSheetProps {
  onCode: (text: string) => void;
  /** The way on when the camera cannot be used. */
  onUsePicture: () => void;
  onDismiss: () => void;
}

/** The camera runs for as long as this is mounted. */
export function ScannerSheet({ onCode, onUsePicture, onDismiss }: ScannerSheetProps): ReactElement {
  const { t } = useTranslation('lists');
  const styles = useStyles();
  const [unavailable, setUnavailable] = useState(false);
  return (
    <Sheet visible title={t('source.scan')} onDismiss={onDismiss}>
      {unavailable ? (
        <Banner
          tone="error"
          message={t('source.noCamera')}
          action={{ label: t('source.picture'), onPress: onUsePicture }}
        />
      ) : (
        <>
          <View style={styles.view}>
            <QrCamera onCode={onCode} onUnavailable={() => setUnavailable(true)} />
          </View>
          <Text color="quiet" center>
            {t('source.scanHint')}
          </Text>
        </>
      )}
    </Sheet>
  );
}

const useStyles = makeStyles((colors) => ({
  view: {
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: colors.black,
  },
}));
