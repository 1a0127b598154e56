import type { ChatDetail } from '@sticker-trade/core/chats/chat';
import { evenSwapOf, type Swap } from '@sticker-trade/core/offers/even-swap';
import type { ChatSpares, Spare } from '@sticker-trade/core/offers/offer';
import Eraser from 'lucide-react-native/icons/eraser';
import Scale from 'lucide-react-native/icons/scale';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { haptics } from '@/platform/haptics';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Chip } from '@/ui/chip';
import { Column, Row } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Segmented } from '@/ui/segmented';
import { SPACE } from '@/ui/theme';
import { OfferFailure } from './offer-failure';
import { SIDES, type Side } from './offer-sides';
import { SparePicker } from './spare-picker';
import { useProposal } from './use-offer';

interface ComposerProps {
  chat: ChatDetail;
  spares: ChatSpares;
  /** Left out, it starts from an even swap. */
  start?: Swap;
  /** Null for a new offer, so that it cancels no trade if it crosses the partner's correction. */
  replacesId: string | null;
}

type Selection = Record<Side, ReadonlySet<string>>;

function selectionOf({ give, receive }: Swap): Selection {
  return { give: new Set(give), get: new Set(receive) };
}

function suggestion({ mine, theirs }: ChatSpares): Swap {
  const useful = ({ state, wanted }: Spare): boolean => state === 'free' && wanted;
  return evenSwapOf(mine.filter(useful), theirs.filter(useful));
}

export function Composer({ chat, spares, start, replacesId }: ComposerProps): ReactElement {
  const { t } = useTranslation('offers');
  const name = chat.partner.displayName;
  const proposal = useProposal(chat.id);
  const [first] = useState(() => selectionOf(start ?? suggestion(spares)));
  const [selection, setSelection] = useState(first);
  const [side, setSide] = useState<Side>('give');
  const [showAll, setShowAll] = useState(false);

  const choices = { give: spares.mine, get: spares.theirs };
  const chosen = (of: Side): string[] =>
    choices[of]
      .filter(({ id, state }) => selection[of].has(id) && state !== 'reserved')
      .map(({ id }) => id);
  const swap = { give: chosen('give'), get: chosen('get') };
  const dropped = selection.give.size + selection.get.size - swap.give.length - swap.get.length;
  const shown = choices[side].filter(
    ({ id, wanted }) => showAll || wanted || first[side].has(id) || selection[side].has(id),
  );

  function toggle(id: string): void {
    haptics.tap();
    const next = new Set(selection[side]);
    if (!next.delete(id)) next.add(id);
    setSelection({ ...selection, [side]: next });
  }

  return (
    <Screen
      title={t(chat.prompt === 'answer' ? 'compose.counter' : 'compose.title')}
      subtitle={t('compose.with', { name })}
      scroll={false}
      footer={
        <>
          <OfferFailure error={proposal.error} />
          <Button
            label={t('compose.send')}
            disabled={swap.give.length + swap.get.length === 0}
            loading={proposal.isPending}
            onPress={() => proposal.mutate({ give: swap.give, receive: swap.get, replacesId })}
          />
        </>
      }
    >
      <Column gap="xs" style={{ paddingHorizontal: SPACE.lg, paddingTop: SPACE.md }}>
        <Segmented
          label={t('compose.side')}
          value={side}
          options={SIDES.map((value) => ({ value, label: `${t(value)} ${swap[value].length}` }))}
          onChange={setSide}
        />
        <Row gap="xs" wrap style={{ rowGap: 0 }}>
          <Chip
            icon={Scale}
            label={t('compose.even')}
            onPress={() => setSelection(selectionOf(suggestion(spares)))}
          />
          <Chip
            icon={Eraser}
            label={t('compose.clear')}
            onPress={() => setSelection({ ...selection, [side]: new Set() })}
          />
          <Chip
            label={t('compose.showAll')}
            selected={showAll}
            onPress={() => setShowAll(!showAll)}
          />
        </Row>
        {dropped > 0 && <Banner tone="spare" message={t('compose.dropped', { count: dropped })} />}
      </Column>
      <SparePicker
        key={side}
        spares={shown}
        selected={new Set(swap[side])}
        emptyTitle={t(side === 'give' ? 'compose.noneToGive' : 'compose.noneToGet', { name })}
        onToggle={toggle}
      />
    </Screen>
  );
}
