import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import type { LocalPhoto } from '@/platform/local-photo';
import { Column, Row } from '@/ui/layout';
import { ProgressBar } from '@/ui/progress-bar';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { OutlinedPhoto } from './outlined-photo';

/** The upload's progress, and then the wait for the reading. */
export function ScanProgress({
  photo,
  share,
}: {
  photo?: LocalPhoto;
  share: number;
}): ReactElement {
  const { t } = useTranslation(['scan', 'photos']);
  const colors = useColors();
  const percent = Math.round(100 * share);
  return (
    <Column>
      {photo && <OutlinedPhoto photo={{ ...photo, url: photo.uri }} rows={[]} />}
      <ProgressBar label={t('photos:sending')} value={percent} max={100} />
      <Row justify="center">
        <ActivityIndicator aria-hidden color={colors.primary} />
        <Text variant="strong">
          {share < 1 ? t('photos:sendingShare', { percent }) : t('reading')}
        </Text>
      </Row>
    </Column>
  );
}
