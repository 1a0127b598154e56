import { MAX_COPIES, type CopiesChange } from '@sticker-trade/core/inventory/copies';
import {
  choicesOf,
  isInferred,
  reviewRows,
  UNTOUCHED,
  withAll,
  withCount,
  withTyped,
  withVerdict,
} from '@sticker-trade/core/scan/review';
import type { Choice } from '@sticker-trade/core/scan/scan';
import { router, useLocalSearchParams } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { OpenAlbum } from '@/features/inventory/use-albums';
import { useCollection, useInventory } from '@/features/inventory/use-inventory';
import { UploadList } from '@/features/photos/upload-list';
import type { UploadQueue } from '@/features/photos/use-upload-queue';
import { Banner, OfflineBanner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Section } from '@/ui/card';
import { confirm } from '@/ui/confirm';
import { Row } from '@/ui/layout';
import { goBack, Screen } from '@/ui/screen';
import { Sheet } from '@/ui/sheet';
import { Stepper } from '@/ui/stepper';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { CodeField } from './code-field';
import { OutlinedPhoto } from './outlined-photo';
import { ResultRow } from './result-row';
import { ScanProgress } from './scan-progress';
import { useQuota } from './use-quota';
import { useConfirmScan, type ShownScan } from './use-scan';

type ScanReviewProps = OpenAlbum & { scan: ShownScan; queue: UploadQueue };

export function ScanReview({ album, catalog, scan, queue }: ScanReviewProps): ReactElement {
  const { t } = useTranslation(['scan', 'common']);
  const { stickerId: retaking } = useLocalSearchParams<{ stickerId?: string }>();
  const inventory = useInventory();
  const confirmScan = useConfirmScan(album.id, scan);
  const [review, setReview] = useState(UNTOUCHED);
  const [editingId, setEditingId] = useState<string>();
  const [adding, setAdding] = useState(false);

  const byId = useMemo(() => new Map(catalog.stickers.map((one) => [one.id, one])), [catalog]);
  const found = scan.results.filter(({ stickerId }) => byId.has(stickerId));
  const rows = reviewRows(found, review, useCollection(album.id), retaking);
  const choices = choicesOf(rows, review);
  const allKept = choices.length === rows.length;
  const editing = rows.find(({ stickerId }) => stickerId === editingId);
  const photo = scan.local ? { ...scan.local, url: scan.local.uri } : scan.photo;
  const emptySlots = scan.emptySlots.flatMap((id) => byId.get(id)?.number ?? []);
  const share = queue.uploads[0]?.progress ?? null;

  /** Gives nothing when it failed, which the person has then been told. */
  async function settle(chosen: Choice[]): Promise<CopiesChange[] | undefined> {
    const changes = await confirmScan.mutateAsync(chosen).catch(() => undefined);
    if (changes && scan.fromDevice) queue.uploads.forEach(queue.discard);
    return changes;
  }

  async function keep(): Promise<void> {
    const changes = await settle(choices);
    if (!changes) return;
    const undo = { label: t('common:undo'), onPress: () => void inventory.undo(album.id, changes) };
    toast(t('saved', { count: choices.length }), changes.length > 0 ? undo : undefined);
    if (retaking) goBack();
    else router.dismissTo('/');
  }

  async function discard(): Promise<void> {
    const question = { title: t('discard.title'), message: t('discard.message'), danger: true };
    if (await confirm({ ...question, confirmLabel: t('discard.action') })) await settle([]);
  }

  return (
    <Screen
      title={t('title')}
      subtitle={useQuota().text}
      actions={[
        share === null && {
          icon: Trash,
          label: t('discard.action'),
          onPress: () => void discard(),
        },
      ]}
      footer={
        choices.length > 0 ? (
          <Button
            label={t('confirm', { count: choices.length })}
            loading={confirmScan.isPending || share !== null}
            onPress={() => void keep()}
          />
        ) : (
          <Button
            kind="secondary"
            icon={ListChecks}
            label={t('select', { count: rows.length })}
            onPress={() => setReview(withAll(review, rows, true))}
          />
        )
      }
    >
      <OfflineBanner />
      {photo && <OutlinedPhoto photo={photo} rows={rows} />}
      {share === null ? <UploadList queue={queue} /> : <ScanProgress share={share} />}
      <Section
        title={t('found', { count: found.length })}
        right={
          <Button
            compact
            kind="text"
            label={t(allKept ? 'selectNone' : 'selectAll')}
            onPress={() => setReview(withAll(review, rows, !allKept))}
          />
        }
      >
        {found.some(isInferred) && (
          <Text variant="small" color="quiet">
            {t('inferred')}
          </Text>
        )}
        {rows.map((row) => {
          const sticker = byId.get(row.stickerId);
          return (
            sticker && (
              <ResultRow
                key={sticker.id}
                row={row}
                sticker={sticker}
                photo={photo}
                onVerdict={(verdict) => setReview(withVerdict(review, sticker.id, verdict))}
                onEdit={() => setEditingId(sticker.id)}
              />
            )
          );
        })}
      </Section>
      <Button kind="secondary" icon={Plus} label={t('add')} onPress={() => setAdding(true)} />
      {emptySlots.length > 0 && (
        <Banner
          tone="neutral"
          message={t('emptySlots', { count: emptySlots.length, numbers: emptySlots.join(', ') })}
        />
      )}

      <Sheet visible={adding} title={t('add')} onDismiss={() => setAdding(false)}>
        <CodeField
          autoFocus
          catalog={catalog}
          label={t('code')}
          onPick={(stickerId) => {
            setReview(withTyped(review, stickerId));
            setAdding(false);
          }}
        />
      </Sheet>
      {editing && (
        <Sheet
          visible
          title={byId.get(editing.stickerId)?.number ?? ''}
          onDismiss={() => setEditingId(undefined)}
        >
          <Row justify="space-between" wrap>
            <Text variant="strong">{t('copiesAfter')}</Text>
            <Stepper
              label={t('copiesAfter')}
              value={editing.after}
              min={1}
              max={MAX_COPIES}
              onChange={(copies) => setReview(withCount(review, editing.stickerId, copies))}
            />
          </Row>
          <CodeField
            catalog={catalog}
            label={t('wrongSticker')}
            onPick={(stickerId) => {
              setReview(withTyped(review, stickerId, editing));
              setEditingId(undefined);
            }}
          >
            <Button label={t('common:done')} onPress={() => setEditingId(undefined)} />
          </CodeField>
        </Sheet>
      )}
    </Screen>
  );
}
