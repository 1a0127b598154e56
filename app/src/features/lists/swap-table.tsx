import type { Collection, CopiesChange } from '@sticker-trade/core/inventory/copies';
import { afterSwap, sidesOf } from '@sticker-trade/core/lists/swap-in-person';
import { collectionFrom } from '@sticker-trade/core/lists/preview';
import { evenSwapOf } from '@sticker-trade/core/offers/even-swap';
import ListChecks from 'lucide-react-native/icons/list-checks';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { OpenAlbum } from '@/features/inventory/use-albums';
import { useInventory } from '@/features/inventory/use-inventory';
import { Button } from '@/ui/button';
import { confirm } from '@/ui/confirm';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { AlbumUpdated } from './album-updated';
import { ListQuestions } from './list-questions';
import { QrSheet } from './qr-sheet';
import { ReadOnlyNotice } from './read-only-notice';
import { SwapSides, type Sides } from './swap-sides';
import { useReading } from './use-reading';
import { useSpokenFor } from './use-spoken-for';

interface SwapTableProps extends OpenAlbum {
  collection: Collection;
  list: string;
  onBack: () => void;
}

export function SwapTable({
  album,
  catalog,
  collection,
  list,
  onBack,
}: SwapTableProps): ReactElement {
  const { t } = useTranslation('lists');
  const { apply } = useInventory();
  // The album as it was at the start: the other person may scan my code after I have applied the swap.
  const [mine] = useState(collection);
  const read = useReading(list, catalog);
  const possible = useMemo(
    () =>
      sidesOf(
        catalog.stickers,
        { copies: mine },
        { copies: collectionFrom(read.reading, catalog) },
      ),
    [catalog, mine, read.reading],
  );
  const spokenFor = useSpokenFor(mine);
  const even = useMemo(() => {
    const free = possible.give.filter(({ id }) => !spokenFor.has(id));
    const { give, receive } = evenSwapOf(free, possible.receive);
    return new Set([...give, ...receive]);
  }, [possible, spokenFor]);
  const [chosen, setChosen] = useState<ReadonlySet<string>>();
  const [handedOver, setHandedOver] = useState<ReadonlySet<string>>();
  const [applied, setApplied] = useState<CopiesChange[]>();
  const [showsQr, setShowsQr] = useState(false);

  const only = (ids: ReadonlySet<string>): Sides => ({
    give: possible.give.filter(({ id }) => ids.has(id)),
    receive: possible.receive.filter(({ id }) => ids.has(id)),
  });
  const selected = handedOver ?? chosen ?? even;
  const swap = only(selected);
  const isEmpty = swap.give.length + swap.receive.length === 0;
  const toggle = (id: string): void => {
    const next = new Set(selected);
    if (!next.delete(id)) next.add(id);
    (handedOver ? setHandedOver : setChosen)(next);
  };
  const back = async (): Promise<void> => {
    const hasTicks = handedOver ? handedOver.size > 0 : chosen !== undefined;
    if (
      hasTicks &&
      !(await confirm({ title: t('swap.leaveTitle'), confirmLabel: t('swap.leave'), danger: true }))
    )
      return;
    if (handedOver) setHandedOver(undefined);
    else onBack();
  };
  const showQr = { icon: QrCode, label: t('qr.show'), onPress: () => setShowsQr(true) };

  return (
    <>
      {applied ? (
        <AlbumUpdated
          {...{ album, catalog }}
          title={t('swap.title')}
          changes={applied}
          onUndone={() => setApplied(undefined)}
          next={<Button {...showQr} label={t('swap.codeBefore')} />}
        />
      ) : (
        <Screen
          title={t(handedOver ? 'swap.tickOff' : 'swap.title')}
          scroll={false}
          back={() => void back()}
          actions={[showQr]}
          band={
            <Text variant="title" color="onBand" aria-live="polite">
              {t('swap.balance', { receive: swap.receive.length, give: swap.give.length })}
            </Text>
          }
          footer={
            <>
              {!handedOver && !isEmpty && (
                <Button
                  kind="outline"
                  icon={ListChecks}
                  label={t('swap.tickOff')}
                  onPress={() => setHandedOver(new Set())}
                />
              )}
              <Button
                label={t('swap.apply')}
                disabled={isEmpty || album.readOnly}
                onPress={() =>
                  void apply(album.id, (now) => afterSwap(now, mine, swap)).then(setApplied)
                }
              />
            </>
          }
        >
          <SwapSides
            {...{ catalog, selected }}
            sides={handedOver ? only(chosen ?? even) : possible}
            onToggle={toggle}
            labels={
              handedOver ? undefined : { receive: t('swap.theyHave'), give: t('swap.theyNeed') }
            }
            noteOf={({ id }) => (spokenFor.has(id) ? t('swap.promised') : undefined)}
            header={
              <>
                {album.readOnly && <ReadOnlyNotice />}
                {!handedOver && <ListQuestions {...read} />}
                <Text variant="small" color="quiet">
                  {t(
                    handedOver
                      ? 'swap.tickHint'
                      : even.size > 0
                        ? 'swap.evenHint'
                        : 'swap.noEvenSwap',
                  )}
                </Text>
              </>
            }
          />
        </Screen>
      )}
      <QrSheet
        catalog={catalog}
        collection={mine}
        visible={showsQr}
        onDismiss={() => setShowsQr(false)}
      />
    </>
  );
}
