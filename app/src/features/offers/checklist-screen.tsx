import { FlashList } from '@shopify/flash-list';
import { correctedSwap } from '@sticker-trade/core/offers/corrected-swap';
import type { OfferSticker, TradeOffer } from '@sticker-trade/core/offers/offer';
import { AGREED_STATUSES } from '@sticker-trade/core/offers/transitions';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useMe } from '@/features/accounts/use-me';
import { haptics } from '@/platform/haptics';
import { savedStates } from '@/platform/saved-state';
import { useSession } from '@/platform/session';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { ProgressBar } from '@/ui/progress-bar';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { SPACE } from '@/ui/theme';
import { ChecklistRow, type Mark } from './checklist-row';
import { confirmCompletion } from './offer-actions';
import { OfferFailure } from './offer-failure';
import { SIDES, useSides, type Side } from './offer-sides';
import { backToChat, useOfferStep, useProposal } from './use-offer';
import { WithOffer } from './with-offer';

/** By sticker id. */
const savedMarks = savedStates<Record<string, Mark | undefined>>('checklist/', {});

export function ChecklistScreen(): ReactElement {
  return (
    <WithOffer title={useTranslation('offers').t('checklist.title')} statuses={AGREED_STATUSES}>
      {(offer) => <Checklist offer={offer} />}
    </WithOffer>
  );
}

function Checklist({ offer }: { offer: TradeOffer }): ReactElement {
  const { t } = useTranslation('offers');
  const session = useSession();
  const store = savedMarks(session, offer.id);
  const marks = useStore(store);
  const sides = useSides(offer);
  const marked = offer.completedBy.includes(useMe().id);
  const proposal = useProposal(offer.chatId);
  const step = useOfferStep(offer.id, ({ id, status }) =>
    status === 'completed' ? router.replace(`/offers/${id}/rate`) : backToChat(offer),
  );

  const having = (mark: Mark): Set<string> =>
    new Set(offer.stickers.map(({ id }) => id).filter((id) => marks[id] === mark));
  const absent = having('absent');
  const handed = having('handed');
  const corrected = correctedSwap(sides.give, sides.get, { absent, handed });
  const kept = new Set([...corrected.give, ...corrected.receive]);
  const progress = t('checklist.progress', { done: handed.size, total: kept.size });
  const rows = SIDES.flatMap((side): (Side | OfferSticker)[] =>
    sides[side].length > 0 ? [side, ...sides[side]] : [],
  );

  function toggle(id: string, mark: Mark): void {
    haptics.tap();
    store.setState({ [id]: marks[id] === mark ? undefined : mark });
  }

  async function proposeCorrection(): Promise<void> {
    const correction = await proposal
      .mutateAsync({ ...corrected, replacesId: offer.id })
      .catch(() => undefined);
    if (correction) savedMarks(session, correction.id).setState(marks);
  }

  function mainAction(): ReactElement | null {
    if (kept.size === 0) return <Banner tone="neutral" message={t('checklist.nothingLeft')} />;
    if (absent.size > 0) {
      const label = t('checklist.propose', {
        give: corrected.give.length,
        get: corrected.receive.length,
      });
      return (
        <Button
          label={label}
          loading={proposal.isPending}
          onPress={() => void proposeCorrection()}
        />
      );
    }
    const complete = (): void =>
      void confirmCompletion().then((done) => done && step.mutate('complete'));
    return (
      <Button
        label={t('action.complete')}
        disabled={marked}
        loading={step.isPending}
        onPress={complete}
      />
    );
  }

  return (
    <Screen
      title={t('checklist.title')}
      subtitle={progress}
      scroll={false}
      band={
        <ProgressBar
          label={progress}
          value={handed.size}
          max={kept.size}
          color="onBand"
          track="bandControl"
        />
      }
      footer={
        <>
          <OfferFailure error={absent.size > 0 ? proposal.error : step.error} />
          {mainAction()}
        </>
      }
    >
      <FlashList
        data={rows}
        extraData={marks}
        keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
        getItemType={(row) => typeof row}
        ListHeaderComponent={
          <Text variant="small" color="quiet" style={{ padding: SPACE.lg, paddingBottom: 0 }}>
            {t('checklist.hint')}
          </Text>
        }
        renderItem={({ item }) =>
          typeof item === 'string' ? (
            <Text
              variant="heading"
              role="heading"
              aria-level={2}
              style={{ padding: SPACE.lg, paddingBottom: SPACE.sm }}
            >
              {`${t(item)} ${sides[item].length}`}
            </Text>
          ) : (
            <ChecklistRow
              sticker={item}
              mark={marks[item.id]}
              leftOut={!kept.has(item.id)}
              onToggle={(mark) => toggle(item.id, mark)}
            />
          )
        }
      />
    </Screen>
  );
}
