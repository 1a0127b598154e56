import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '@/platform/online';
import { OfflineBanner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Card, Section } from '@/ui/card';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { DeleteSection } from './delete-section';
import { useExport } from './use-export';

export function MyDataScreen(): ReactElement {
  const { t } = useTranslation('myData');
  const online = useOnline();
  const download = useExport();
  return (
    <Screen title={t('title')}>
      <OfflineBanner />
      <Section title={t('export.title')}>
        <Card>
          <Text>{t('export.holds')}</Text>
          <Button
            icon={Download}
            label={t(download.isPending ? 'export.running' : 'export.action')}
            disabled={!online}
            loading={download.isPending}
            onPress={() => download.mutate()}
          />
        </Card>
      </Section>
      <DeleteSection disabled={!online || download.isPending} />
    </Screen>
  );
}
