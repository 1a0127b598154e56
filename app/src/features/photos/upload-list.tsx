import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { failureMessage } from '@/i18n/failure-message';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Column, Row } from '@/ui/layout';
import { ProgressBar } from '@/ui/progress-bar';
import { Text } from '@/ui/text';
import { RADIUS, SPACE } from '@/ui/theme';
import { Photo } from './photo';
import type { Upload, UploadQueue } from './use-upload-queue';

/** Each waiting photo with its progress, or with why it failed, Retry and Discard. */
export function UploadList({ queue }: { queue: UploadQueue }): ReactElement | null {
  if (queue.uploads.length === 0) return null;
  return (
    <Column gap="sm">
      {queue.uploads.map((upload) => (
        <UploadCard key={upload.id} upload={upload} queue={queue} />
      ))}
    </Column>
  );
}

function UploadCard({ upload, queue }: { upload: Upload; queue: UploadQueue }): ReactElement {
  const { t } = useTranslation(['photos', 'common']);
  const { progress, error, photo } = upload;
  const percent = Math.round(100 * (progress ?? 0));
  return (
    <Card style={styles.card}>
      <Row gap="md">
        <Photo url={photo.uri} style={styles.thumbnail} />
        {progress === null ? (
          <Column gap="none" grow role="alert">
            <Text variant="strong">{t('notSent')}</Text>
            <Text variant="small" color={error ? 'error' : 'quiet'}>
              {error ? failureMessage(error) : t('kept')}
            </Text>
          </Column>
        ) : (
          <Column gap="sm" grow>
            <Text variant="label">{t('sendingShare', { percent })}</Text>
            <ProgressBar label={t('sending')} value={percent} max={100} />
          </Column>
        )}
      </Row>
      {progress === null && (
        <Row justify="flex-end" wrap>
          <Button
            compact
            kind="dangerText"
            icon={Trash}
            label={t('discard')}
            onPress={() => queue.discard(upload)}
          />
          <Button
            compact
            icon={RotateCw}
            label={t('common:retry')}
            onPress={() => queue.retry(upload)}
          />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACE.md, gap: SPACE.xs },
  thumbnail: { width: 56, height: 56, borderRadius: RADIUS.tile },
});
