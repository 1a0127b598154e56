import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { OpenAlbum } from '@/features/inventory/use-albums';
import { WithAlbum } from '@/features/inventory/with-album';
import { NetworkFailure } from '@/platform/api';
import { ScanReview } from './scan-review';
import { ScanStart } from './scan-start';
import { usePaywallOnArrival } from './use-quota';
import { useScanQueue, useShownScan } from './use-scan';

export function ScanScreen(): ReactElement {
  const { t } = useTranslation('scan');
  return <WithAlbum title={t('title')}>{(open) => <Scanner {...open} />}</WithAlbum>;
}

function Scanner(open: OpenAlbum): ReactElement {
  const { data: scan, error, isFetchedAfterMount, refetch } = useShownScan(open.album.id);
  const queue = useScanQueue(open);
  usePaywallOnArrival(isFetchedAfterMount && !error, Boolean(scan) || queue.uploads.length > 0);
  if (scan?.results.length) return <ScanReview key={scan.id} {...open} scan={scan} queue={queue} />;
  const reconnect = error instanceof NetworkFailure ? () => void refetch() : undefined;
  return <ScanStart {...open} queue={queue} missed={scan} reconnect={reconnect} />;
}
