import type { SampleRoutes } from '@sticker-trade/server/features/demo/sample-routes';
import { useMutation, useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import Image from 'lucide-react-native/icons/image';
import LibraryBig from 'lucide-react-native/icons/library-big';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSampleAccounts } from '@/features/demo/use-sample-accounts';
import { apiClient, json } from '@/platform/api';
import type { LocalPhoto } from '@/platform/local-photo';
import { shrinkPhoto } from '@/platform/shrink-photo';
import { Button } from '@/ui/button';
import { Menu } from '@/ui/menu';
import { useQuota } from './use-quota';

const api = apiClient<SampleRoutes>().demo.samples[':id'];

interface SampleButtonProps {
  catalogId: string;
  onPick: (photo: LocalPhoto) => void;
}

/** Only the demo has sample photos. Anywhere else this draws nothing. */
export function SampleButton({ catalogId: id, onPick }: SampleButtonProps): ReactElement | null {
  const { t } = useTranslation('scan');
  const { mayScan } = useQuota();
  const [choosing, setChoosing] = useState(false);
  const { data: samples = [] } = useQuery({
    queryKey: ['demo-samples', id],
    queryFn: async () => (await json(api.$get({ param: { id } }))).samples,
    enabled: useSampleAccounts().length > 0,
    staleTime: Infinity,
  });
  const draw = useMutation({
    mutationFn: async (name: (typeof samples)[number]) =>
      shrinkPhoto((await json(api[':name'].$get({ param: { id, name } }))).uri),
    onSuccess: (photo) => onPick(photo),
  });
  if (samples.length === 0) return null;
  return (
    <>
      <Button
        kind="secondary"
        icon={Image}
        label={t('samples.try')}
        loading={draw.isPending}
        onPress={() => setChoosing(mayScan())}
      />
      <Menu
        visible={choosing}
        title={t('samples.try')}
        onDismiss={() => setChoosing(false)}
        items={[
          ...samples.map((name) => ({
            icon: Image,
            label: t(`samples.${name}`),
            onPress: () => draw.mutate(name),
          })),
          !samples.includes('fronts') && {
            icon: LibraryBig,
            label: t('samples.byName'),
            subtitle: t('samples.byNameHint'),
            onPress: () => router.push('/albums'),
          },
        ]}
      />
    </>
  );
}
